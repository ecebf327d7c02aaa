import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui";
import { PLANT_CATEGORIES } from "@gharsa/domain";

import type { FilterControlProps } from "./types";

export function CategoryChips({
  filters,
  onChange,
}: FilterControlProps): ReactNode {
  const { t } = useTranslation();

  return PLANT_CATEGORIES.map((category) => {
    const isSelected = filters.category === category;
    return (
      <Chip
        key={category}
        label={t(`catalog.categories.${category}`)}
        isSelected={isSelected}
        onPress={() =>
          onChange({ ...filters, category: isSelected ? null : category })
        }
      />
    );
  });
}
