import type { CatalogFilters } from "@gharsa/domain";

export interface FilterControlProps {
  filters: CatalogFilters;
  onChange: (filters: CatalogFilters) => void;
}
