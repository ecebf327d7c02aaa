import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Button } from "@/components/ui";
import { formatSowingContext } from "@/helpers/catalog/formatSowing";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectSowingContext } from "@/store/catalog/sowingSelectors";
import type { CatalogFilters, SowingContext } from "@gharsa/domain";

import { styles } from "./styles";
import type { FilterControlProps } from "./types";

function formatActiveFilters(
  t: TFunction,
  { category, sun, sowNow, petSafe, lowWater }: CatalogFilters,
  sowingContext: SowingContext
): string {
  return [
    sowNow && formatSowingContext(t, sowingContext),
    category && t(`catalog.categories.${category}`),
    sun && t(`plant.sun.${sun}`),
    petSafe && t("catalog.filters.petSafe"),
    lowWater && t("catalog.filters.lowWater"),
  ]
    .filter(Boolean)
    .join(" · ");
}

interface ResultSummaryProps extends FilterControlProps {
  resultCount: number;
}

/** Names the active filters, because their chips can be scrolled out of view. */
export function ResultSummary({
  resultCount,
  filters,
  onChange,
}: ResultSummaryProps): ReactNode {
  const { t } = useTranslation();
  const sowingContext = useAppSelector(selectSowingContext);
  const countText = t("catalog.plantCount", { count: resultCount });
  const filtersText = formatActiveFilters(t, filters, sowingContext);
  useAnnouncement(countText);

  return (
    <View style={styles.summary}>
      <View style={styles.summaryTexts}>
        <AppText variant="subheading">{countText}</AppText>
        {filtersText !== "" && (
          <AppText variant="caption" color="textSecondary">
            {filtersText}
          </AppText>
        )}
      </View>
      {filtersText !== "" && (
        <Button
          variant="text"
          size="compact"
          label={t("catalog.filters.clear")}
          onPress={() => onChange({})}
        />
      )}
    </View>
  );
}
