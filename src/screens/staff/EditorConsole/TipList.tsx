import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { NoSearchResults } from "@/components/shop/NoSearchResults";
import { ConsoleSearchField } from "@/components/staff/ConsoleScreen";
import { QueryList, type QueryStatus } from "@/components/ui";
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
  const { text, query, setText } = useSearchQuery();
  const today = useAppSelector(selectToday);
  const allTips = useAppSelector(selectDailyTips);
  const tips = useMemo(
    () => listEditableTips(allTips, query, today),
    [allTips, query, today]
  );

  return (
    <>
      <ConsoleSearchField
        label={t("editor.tips.search")}
        value={text}
        onChangeText={setText}
      />
      <QueryList
        key={query}
        query={catalogQuery}
        items={tips}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TipRow tip={item} />}
        skeleton={null}
        emptyState={
          <NoSearchResults
            query={query}
            message={t("editor.tips.noResultsMessage")}
            onClear={() => setText("")}
          />
        }
      />
    </>
  );
}
