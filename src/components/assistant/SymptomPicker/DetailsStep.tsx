import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Field } from "@/components/ui";
import { getPlantIllustration } from "@/helpers/catalog/getPlantIllustration";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { SYMPTOM_PICTURES } from "@assets/symptoms";
import {
  type CatalogPlant,
  getLocalizedField,
  SOIL_STATES,
  type SoilState,
} from "@gharsa/domain";

import { PictureGrid } from "../PictureGrid";

export interface SymptomDetails {
  soil: SoilState | null;
  catalogPlantId: string | undefined;
}

interface DetailsStepProps {
  plants: CatalogPlant[];
  value: SymptomDetails;
  onChange: (value: SymptomDetails) => void;
}

/** Both choices are optional, so a second tap clears one. */
export function DetailsStep({
  plants,
  value,
  onChange,
}: DetailsStepProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <>
      <Field
        label={t("assistant.picker.soilLabel")}
        annotation={t("common.optional")}
      >
        <PictureGrid
          role="radio"
          options={SOIL_STATES.map((soil) => ({
            id: soil,
            picture: SYMPTOM_PICTURES[`soil-${soil}`],
            label: t(`assistant.soil.${soil}`),
            isSelected: soil === value.soil,
            onPress: () =>
              onChange({ ...value, soil: soil === value.soil ? null : soil }),
          }))}
        />
      </Field>
      {plants.length > 0 && (
        <Field
          label={t("assistant.picker.plantLabel")}
          annotation={t("common.optional")}
        >
          <PictureGrid
            role="radio"
            options={plants.map((plant) => {
              const isSelected = plant.id === value.catalogPlantId;
              return {
                id: plant.id,
                picture: getPlantIllustration(plant).source,
                label: getLocalizedField(plant, "name", language),
                isSelected,
                onPress: () =>
                  onChange({
                    ...value,
                    catalogPlantId: isSelected ? undefined : plant.id,
                  }),
              };
            })}
          />
        </Field>
      )}
    </>
  );
}
