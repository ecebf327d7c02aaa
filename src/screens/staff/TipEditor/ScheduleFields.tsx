import { type ReactNode, useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PlantPicture } from "@/components/catalog/PlantPicture";
import { MultipleChoiceField } from "@/components/editor/MultipleChoiceField";
import { TIP_CONDITION_ICONS } from "@/components/editor/tipIcons";
import {
  AppText,
  DateField,
  FieldCard,
  Icon,
  SegmentedControl,
} from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import {
  PLANT_CATEGORIES,
  SEASONS,
  type TipFormInput,
  WEATHER_CONDITIONS,
} from "@gharsa/domain";

import { TipPlantsField } from "./TipPlantsField";

const SCHEDULES = ["rotation", "dated"] as const;

function renderConditionIcon(
  condition: keyof typeof TIP_CONDITION_ICONS
): ReactNode {
  return (
    <Icon name={TIP_CONDITION_ICONS[condition]} size={26} color="primary" />
  );
}

export function ScheduleFields(): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const { control, setValue } = useFormContext<TipFormInput>();
  const date = useWatch({ control, name: "date" });
  const schedule = date === null ? "rotation" : "dated";
  const [lastDate, setLastDate] = useState(today);

  function changeSchedule(nextSchedule: (typeof SCHEDULES)[number]): void {
    const chosenDate = date ?? lastDate;
    setLastDate(chosenDate);
    setValue("date", nextSchedule === "dated" ? chosenDate : null, {
      shouldDirty: true,
    });
  }

  return (
    <>
      <FieldCard icon="calendar-outline" title={t("editor.tips.schedule")}>
        <SegmentedControl
          options={SCHEDULES.map((value) => ({
            value,
            label: t(`editor.tips.schedules.${value}`),
          }))}
          value={schedule}
          onChange={changeSchedule}
        />
        <AppText variant="caption" color="textSecondary">
          {t(`editor.tips.scheduleHints.${schedule}`)}
        </AppText>
        {schedule === "dated" ? (
          <DateField
            control={control}
            name="date"
            label={t("editor.fields.date")}
          />
        ) : (
          <>
            <MultipleChoiceField
              name="seasons"
              label={t("editor.fields.seasons")}
              options={SEASONS}
              formatOption={(season) => t(`editor.tips.seasons.${season}`)}
              renderPicture={renderConditionIcon}
            />
            <MultipleChoiceField
              name="weatherConditions"
              label={t("editor.fields.weatherConditions")}
              options={WEATHER_CONDITIONS}
              formatOption={(condition) =>
                t(`editor.tips.weather.${condition}`)
              }
              renderPicture={renderConditionIcon}
            />
          </>
        )}
      </FieldCard>
      {schedule === "rotation" && (
        <FieldCard icon="people-outline" title={t("editor.tips.audience")}>
          <MultipleChoiceField
            name="categories"
            label={t("editor.fields.categories")}
            options={PLANT_CATEGORIES}
            formatOption={(category) => t(`catalog.categories.${category}`)}
            renderPicture={(category) => (
              <PlantPicture
                catalogPlant={{ id: category, category }}
                size={56}
              />
            )}
          />
          <TipPlantsField />
        </FieldCard>
      )}
    </>
  );
}
