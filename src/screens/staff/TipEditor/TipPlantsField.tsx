import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PlantSearch } from "@/components/staff/PlantSearch";
import { Chip, ChipGroup, Field } from "@/components/ui";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCatalogPlants } from "@/store/catalog/catalogSlice";
import {
  getLocalizedField,
  MAX_LINKED_PLANTS,
  type TipFormInput,
} from "@gharsa/domain";

export function TipPlantsField(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const {
    field: { value: plantIds, onChange },
  } = useController<TipFormInput, "plantIds">({ name: "plantIds" });
  const plants = useAppSelector(selectCatalogPlants).filter(({ id }) =>
    plantIds.includes(id)
  );
  const isFull = plantIds.length >= MAX_LINKED_PLANTS;

  return (
    <Field
      label={t("editor.fields.plantIds")}
      hint={isFull ? t("editor.listFull") : undefined}
    >
      {plants.length > 0 && (
        <ChipGroup>
          {plants.map((plant) => (
            <Chip
              key={plant.id}
              icon="close"
              label={getLocalizedField(plant, "name", language)}
              isSelected
              onPress={() => onChange(plantIds.filter((id) => id !== plant.id))}
            />
          ))}
        </ChipGroup>
      )}
      {!isFull && (
        <PlantSearch
          label={t("editor.findPlant")}
          excludedIds={plantIds}
          onSelect={(plantId) => onChange([...plantIds, plantId])}
        />
      )}
    </Field>
  );
}
