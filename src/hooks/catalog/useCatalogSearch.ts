import { useMemo } from "react";

import { sortForBrowsing } from "@/helpers/catalog/sortForBrowsing";
import { selectCatalogSearchResults } from "@/store/catalog/searchSelectors";
import type { CatalogPlant } from "@gharsa/domain";

import { useLanguage } from "../ui/useLanguage";
import { useAppSelector } from "../useAppStore";

/** Published plants by relevance, or in browsing order for an empty `query`. */
export function useCatalogSearch(query: string): CatalogPlant[] {
  const language = useLanguage();
  const plants = useAppSelector((state) =>
    selectCatalogSearchResults(state, query)
  );

  return useMemo(
    () => (query === "" ? sortForBrowsing(plants, language) : plants),
    [plants, query, language]
  );
}
