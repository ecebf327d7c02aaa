import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NoResultsView } from "@/components/ui";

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
    <NoResultsView
      title={t(`catalog.noResults.${cause}.title`, { query })}
      message={t(`catalog.noResults.${cause}.message`)}
      clearLabel={t(`catalog.noResults.${cause}.action`)}
      onClear={onClear}
    />
  );
}
