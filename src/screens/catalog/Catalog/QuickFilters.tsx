import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "@/components/ui";

import { CategoryChips } from "./CategoryChips";
import { TOGGLE_FILTER_ICONS, type ToggleFilter } from "./toggleFilters";
import type { FilterControlProps } from "./types";

export function QuickFilters({
  filters,
  onChange,
}: FilterControlProps): ReactNode {
  const { t } = useTranslation();

  function renderToggleChip(name: ToggleFilter): ReactNode {
    return (
      <Chip
        icon={TOGGLE_FILTER_ICONS[name]}
        label={t(`catalog.filters.${name}`)}
        isSelected={filters[name] ?? false}
        onPress={() => onChange({ ...filters, [name]: !filters[name] })}
      />
    );
  }

  return (
    <ChipRow>
      {renderToggleChip("sowNow")}
      <CategoryChips filters={filters} onChange={onChange} />
      {renderToggleChip("petSafe")}
      {renderToggleChip("lowWater")}
    </ChipRow>
  );
}
