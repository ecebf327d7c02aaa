import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, StatusView } from "@/components/ui";

interface NoCatalogResultsProps {
  query: string;
  /** `filters` if `query` has matches and the filters exclude all of them. */
  cause: "query" | "filters";
  onClear: () => void;
}

export function NoCatalogResults({
  query,
  cause,
  onClear,
}: NoCatalogResultsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <StatusView
      size="compact"
      pose="thinking"
      title={t(`catalog.noResults.${cause}.title`, { query })}
      message={t(`catalog.noResults.${cause}.message`)}
    >
      <Button
        variant="secondary"
        size="compact"
        label={t(`catalog.noResults.${cause}.action`)}
        onPress={onClear}
      />
    </StatusView>
  );
}
