import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CatalogPlantRow } from "@/components/catalog/CatalogPlantRow";
import {
  Card,
  DateField,
  Field,
  PictureChoice,
  Stepper,
  TextField,
} from "@/components/ui";
import type { PlantFormControl } from "@/hooks/garden/usePlantForm";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import {
  type CatalogPlant,
  CONTAINERS,
  MAX_BASE_WATER_DAYS,
  MAX_NICKNAME_LENGTH,
  MIN_BASE_WATER_DAYS,
} from "@gharsa/domain";

import { LastWateredField } from "./LastWateredField";
import { SpaceField } from "./SpaceField";

interface PlantFormFieldsProps {
  control: PlantFormControl;
  catalogPlant: CatalogPlant;
  /** False once the plant has a logged watering. */
  asksLastWatering: boolean;
}

export function PlantFormFields({
  control,
  catalogPlant,
  asksLastWatering,
}: PlantFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const { field: container } = useController({ control, name: "container" });
  const { field: override } = useController({
    control,
    name: "baseWaterDaysOverride",
  });
  const baseWaterDays = override.value ?? catalogPlant.baseWaterDays;

  return (
    <>
      <Card isList>
        <CatalogPlantRow plant={catalogPlant} />
      </Card>
      <SpaceField control={control} catalogPlant={catalogPlant} />
      <PictureChoice
        label={t("plant.container")}
        hint={t(`plant.containerHints.${container.value}`)}
        options={CONTAINERS.map((value) => ({
          value,
          label: t(`plant.containerSizes.${value}`),
          artwork: `container-${value}`,
        }))}
        value={container.value}
        onChange={container.onChange}
      />
      {asksLastWatering && <LastWateredField control={control} />}
      <TextField
        control={control}
        name="nickname"
        label={t("plant.nickname")}
        isOptional
        lengthLimit={MAX_NICKNAME_LENGTH}
        enterKeyHint="done"
      />
      <DateField
        control={control}
        name="plantedAt"
        label={t("plant.plantedAt")}
        maximumDate={today}
      />
      <Field
        label={t("plant.baseDays.label")}
        hint={t("plant.baseDays.hint", {
          days: t("calendar.dayCount", { count: catalogPlant.baseWaterDays }),
        })}
      >
        <Stepper
          value={baseWaterDays}
          valueText={t("calendar.dayCount", { count: baseWaterDays })}
          minimum={MIN_BASE_WATER_DAYS}
          maximum={MAX_BASE_WATER_DAYS}
          onChange={(dayCount) =>
            override.onChange(
              dayCount === catalogPlant.baseWaterDays ? null : dayCount
            )
          }
        />
      </Field>
    </>
  );
}
