import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Chip, ChipRow, SearchField } from "@/components/ui";
import { useCatalogSearch } from "@/hooks/catalog/useCatalogSearch";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useSearchQuery } from "@/hooks/ui/useSearchQuery";
import { getLocalizedField } from "@gharsa/domain";

const MAX_SUGGESTIONS = 6;

interface PlantSearchProps {
  label: string;
  excludedIds?: string[];
  onSelect: (plantId: string) => void;
}

/** A search field that suggests published plants as chips. */
export function PlantSearch({
  label,
  excludedIds = [],
  onSelect,
}: PlantSearchProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { text, query, setText } = useSearchQuery();
  const matches = useCatalogSearch(query)
    .filter(({ id }) => !excludedIds.includes(id))
    .slice(0, MAX_SUGGESTIONS);

  return (
    <>
      <SearchField label={label} value={text} onChangeText={setText} />
      {query !== "" && matches.length === 0 && (
        <AppText variant="caption" color="textSecondary">
          {t("catalog.noResults.query.message")}
        </AppText>
      )}
      {query !== "" && matches.length > 0 && (
        <ChipRow>
          {matches.map((plant) => (
            <Chip
              key={plant.id}
              role="radio"
              label={getLocalizedField(plant, "name", language)}
              isSelected={false}
              onPress={() => {
                setText("");
                onSelect(plant.id);
              }}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
