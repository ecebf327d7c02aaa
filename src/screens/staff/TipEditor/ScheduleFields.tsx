import { type ReactNode, useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MultipleChoiceField } from "@/components/editor/MultipleChoiceField";
import { DateField, Field, SegmentedControl } from "@/components/ui";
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
      <Field
        label={t("editor.tips.schedule")}
        hint={t(`editor.tips.scheduleHints.${schedule}`)}
      >
        <SegmentedControl
          options={SCHEDULES.map((value) => ({
            value,
            label: t(`editor.tips.schedules.${value}`),
          }))}
          value={schedule}
          onChange={changeSchedule}
        />
      </Field>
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
          />
          <MultipleChoiceField
            name="weatherConditions"
            label={t("editor.fields.weatherConditions")}
            options={WEATHER_CONDITIONS}
            formatOption={(condition) => t(`editor.tips.weather.${condition}`)}
          />
          <MultipleChoiceField
            name="categories"
            label={t("editor.fields.categories")}
            options={PLANT_CATEGORIES}
            formatOption={(category) => t(`catalog.categories.${category}`)}
          />
          <TipPlantsField />
        </>
      )}
    </>
  );
}
