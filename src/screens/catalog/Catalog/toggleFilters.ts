import type { IconName } from "@/components/ui";

/** The boolean fields of `CatalogFilters`, in display order. */
export const TOGGLE_FILTERS = ["sowNow", "petSafe", "lowWater"] as const;
export type ToggleFilter = (typeof TOGGLE_FILTERS)[number];

export const TOGGLE_FILTER_ICONS: Record<ToggleFilter, IconName> = {
  sowNow: "calendar-outline",
  petSafe: "paw-outline",
  lowWater: "water-outline",
};
