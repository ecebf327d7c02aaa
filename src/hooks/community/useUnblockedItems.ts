import { useEffect, useMemo } from "react";

import type { QueryStatus } from "@/components/ui";

import { combineStatuses } from "./combineStatuses";
import { useBlockedIds } from "./useRelations";

interface PagedQuery<Item> extends QueryStatus {
  data?: { pages: Item[][] };
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** The props of the same names of `QueryList`. */
export interface ListResult<Item> {
  query: QueryStatus;
  items: Item[] | undefined;
}

/** The items of `query`, without those of the users that the viewer blocked. */
export function useUnblockedItems<Item extends { userId: string }>(
  query: PagedQuery<Item>
): ListResult<Item> {
  const blockedIdsQuery = useBlockedIds();
  const blockedIds = blockedIdsQuery.data;
  const { data, error, hasNextPage, isFetching, fetchNextPage } = query;

  const visiblePages = useMemo(
    () =>
      blockedIds &&
      data?.pages.map((page) =>
        page.filter(({ userId }) => !blockedIds.includes(userId))
      ),
    [blockedIds, data]
  );
  const items = useMemo(() => visiblePages?.flat(), [visiblePages]);

  // A page that adds no row causes no `onEndReached` event.
  const shouldSkipPage =
    visiblePages?.at(-1)?.length === 0 && hasNextPage && !isFetching && !error;
  const pageCount = visiblePages?.length;
  useEffect(() => {
    if (shouldSkipPage) fetchNextPage();
  }, [shouldSkipPage, pageCount, fetchNextPage]);

  return {
    query: blockedIds ? query : combineStatuses(blockedIdsQuery, query),
    items,
  };
}
