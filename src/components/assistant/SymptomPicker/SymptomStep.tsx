import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Field } from "@/components/ui";
import { SYMPTOM_PICTURES } from "@assets/symptoms";
import {
  type PlantPart,
  SYMPTOM_PARTS,
  SYMPTOMS,
  type SymptomSelection,
} from "@gharsa/domain";

import { PictureGrid } from "../PictureGrid";

interface SymptomStepProps {
  part: PlantPart;
  /** The chosen signs of every part. */
  signs: SymptomSelection["signs"];
  onChange: (signs: SymptomSelection["signs"]) => void;
}

export function SymptomStep({
  part,
  signs,
  onChange,
}: SymptomStepProps): ReactNode {
  const { t } = useTranslation();
  const symptoms = SYMPTOMS.filter((symptom) =>
    SYMPTOM_PARTS[symptom].includes(part)
  );

  return (
    <Field
      label={t("assistant.picker.symptomHint", {
        part: t(`assistant.parts.${part}`),
      })}
    >
      <PictureGrid
        role="checkbox"
        options={symptoms.map((symptom) => {
          const otherSigns = signs.filter(
            (sign) => sign.part !== part || sign.symptom !== symptom
          );
          const isSelected = otherSigns.length < signs.length;
          return {
            id: symptom,
            picture: SYMPTOM_PICTURES[`${part}-${symptom}`],
            label: t(`assistant.symptoms.${symptom}`),
            isSelected,
            onPress: () =>
              onChange(isSelected ? otherSigns : [...signs, { part, symptom }]),
          };
        })}
      />
    </Field>
  );
}
