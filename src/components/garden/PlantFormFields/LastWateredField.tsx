import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Chip, ChipGroup, DateField, Field } from "@/components/ui";
import type { PlantFormControl } from "@/hooks/garden/usePlantForm";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import { addDays } from "@gharsa/domain";

interface LastWateredFieldProps {
  control: PlantFormControl;
}

export function LastWateredField({
  control,
}: LastWateredFieldProps): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const { field } = useController({ control, name: "initialWateredDate" });
  const presets = [
    { label: t("plant.lastWatered.never"), date: null },
    { label: t("calendar.today"), date: today },
    { label: t("calendar.yesterday"), date: addDays(today, -1) },
    { label: t("plant.lastWatered.twoDaysAgo"), date: addDays(today, -2) },
  ];
  const isEarlier = presets.every(({ date }) => date !== field.value);

  return (
    <>
      <Field label={t("plant.lastWatered.label")}>
        <ChipGroup>
          {presets.map(({ label, date }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={date === field.value}
              onPress={() => field.onChange(date)}
            />
          ))}
          <Chip
            role="radio"
            icon="calendar-outline"
            label={t("plant.lastWatered.earlier")}
            isSelected={isEarlier}
            onPress={() => field.onChange(addDays(today, -3))}
          />
        </ChipGroup>
      </Field>
      {isEarlier && (
        <DateField
          control={control}
          name="initialWateredDate"
          label={t("plant.lastWatered.date")}
          maximumDate={today}
        />
      )}
    </>
  );
}
