import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NoResultsView } from "@/components/ui";

interface NoMatchingPlantsProps {
  /** Empty if only the due filter is on. */
  query: string;
  onClear: () => void;
}

export function NoMatchingPlants({
  query,
  onClear,
}: NoMatchingPlantsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <NoResultsView
      pose={query === "" ? "happy" : "thinking"}
      title={
        query === ""
          ? t("garden.noResults.dueTitle")
          : t("garden.noResults.title", { query })
      }
      clearLabel={t("garden.noResults.action")}
      onClear={onClear}
    />
  );
}
