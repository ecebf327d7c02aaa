import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, StatusView } from "@/components/ui";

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
    <StatusView
      size="compact"
      pose={query === "" ? "happy" : "thinking"}
      title={
        query === ""
          ? t("garden.noResults.dueTitle")
          : t("garden.noResults.title", { query })
      }
    >
      <Button
        variant="secondary"
        size="compact"
        label={t("garden.noResults.action")}
        onPress={onClear}
      />
    </StatusView>
  );
}
