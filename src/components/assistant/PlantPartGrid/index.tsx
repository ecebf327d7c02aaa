import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SYMPTOM_PICTURES } from "@assets/symptoms";
import { PLANT_PARTS, type PlantPart } from "@gharsa/domain";

import { PictureGrid } from "../PictureGrid";

interface PlantPartGridProps {
  /** The parts that already have a symptom. */
  markedParts?: PlantPart[];
  onSelect: (part: PlantPart) => void;
}

export function PlantPartGrid({
  markedParts = [],
  onSelect,
}: PlantPartGridProps): ReactNode {
  const { t } = useTranslation();

  return (
    <PictureGrid
      role="button"
      options={PLANT_PARTS.map((part) => ({
        id: part,
        picture: SYMPTOM_PICTURES[`part-${part}`],
        label: t(`assistant.parts.${part}`),
        isSelected: markedParts.includes(part),
        onPress: () => onSelect(part),
      }))}
    />
  );
}
