import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, StatusView } from "@/components/ui";

interface NoSearchResultsProps {
  query: string;
  /** Says what can be searched for. The default is for products. */
  message?: string;
  onClear: () => void;
}

export function NoSearchResults({
  query,
  message,
  onClear,
}: NoSearchResultsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusView
      size="compact"
      pose="thinking"
      title={t("shop.noResults.title", { query })}
      message={message ?? t("shop.noResults.message")}
    >
      <Button
        variant="secondary"
        size="compact"
        label={t("shop.showAll")}
        onPress={onClear}
      />
    </StatusView>
  );
}
