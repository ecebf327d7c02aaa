import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { SearchableList } from "@/components/staff/SearchableList";
import { type QueryStatus } from "@/components/ui";
import { listEditableTips } from "@/helpers/editor/listEditableTips";
import { useSearchQuery } from "@/hooks/ui/useSearchQuery";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectDailyTips } from "@/store/catalog/catalogSlice";
import { selectToday } from "@/store/device/deviceSlice";

import { TipRow } from "./TipRow";

export function TipList({
  catalogQuery,
}: {
  catalogQuery: QueryStatus;
}): ReactNode {
  const { t } = useTranslation();
  const search = useSearchQuery();
  const { query } = search;
  const today = useAppSelector(selectToday);
  const allTips = useAppSelector(selectDailyTips);
  const tips = useMemo(
    () => listEditableTips(allTips, query, today),
    [allTips, query, today]
  );

  return (
    <SearchableList
      search={search}
      searchLabel={t("editor.tips.search")}
      noResultsMessage={t("editor.tips.noResultsMessage")}
      query={catalogQuery}
      items={tips}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <TipRow tip={item} />}
      skeleton={null}
      emptyState={null}
    />
  );
}
