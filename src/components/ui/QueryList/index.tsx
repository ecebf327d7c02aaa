import { useScrollToTop } from "@react-navigation/native";
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { type ReactNode, type RefObject, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { getErrorMessage } from "@/helpers/errors/getErrorMessage";
import { useScrollReset } from "@/hooks/ui/useScrollReset";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectIsOnline } from "@/store/device/deviceSlice";
import { usePalette } from "@/theme";

import { LIST_PROPS } from "../listProps";
import { Notice } from "../Notice";
import { OfflineNotice } from "../OfflineNotice";
import { PullToRefresh } from "../PullToRefresh";
import { QueryFallback, type QueryStatus } from "../QueryFallback";

import { styles } from "./styles";

export interface PagingStatus {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

interface QueryListProps<Item> extends Pick<
  FlashListProps<Item>,
  "renderItem" | "keyExtractor" | "getItemType"
> {
  /** The result of a query hook or an infinite query hook. */
  query: QueryStatus & Partial<PagingStatus>;
  /** Undefined until the query has data. */
  items: Item[] | undefined;
  skeleton: ReactNode;
  emptyState: ReactNode;
  header?: ReactNode;
  /** The list returns to its top whenever this changes. */
  scrollResetKey?: unknown;
  /** For a screen that scrolls the list itself. */
  ref?: RefObject<FlashListRef<Item> | null>;
}

function ItemSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

/** A list of server data, with paging, pull to refresh and every state. */
export function QueryList<Item>({
  query,
  items,
  skeleton,
  emptyState,
  header,
  scrollResetKey,
  ref,
  ...listProps
}: QueryListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const isOnline = useAppSelector(selectIsOnline);
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  useScrollToTop(listRef);
  useScrollReset(listRef, scrollResetKey);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage?.();
  }

  /** A small screen is scrolled to reach Retry; the items start at the top. */
  function retryFirstLoad(): Promise<unknown> {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    return query.refetch();
  }

  function renderError(onRetry: () => void): ReactNode {
    return (
      <Notice
        tone="error"
        message={getErrorMessage(t, query.error)}
        action={{ label: t("common.retry"), onPress: onRetry }}
      />
    );
  }

  const hasRefreshFailed =
    Boolean(query.error) && !query.isFetching && !query.isFetchNextPageError;
  const isStale = items !== undefined && (!isOnline || hasRefreshFailed);

  return (
    <FlashList
      {...LIST_PROPS}
      {...listProps}
      ref={listRef}
      data={items}
      ItemSeparatorComponent={ItemSeparator}
      onEndReached={loadNextPage}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      ListHeaderComponent={
        header || isStale ? (
          <View style={styles.header}>
            {isStale &&
              (isOnline ? renderError(query.refetch) : <OfflineNotice />)}
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={
        <>
          {items ? (
            emptyState
          ) : (
            <QueryFallback
              query={{ ...query, refetch: retryFirstLoad }}
              skeleton={skeleton}
            />
          )}
        </>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && (
            <ActivityIndicator
              aria-label={t("common.loading")}
              color={palette.primary}
            />
          )}
          {query.isFetchNextPageError && renderError(loadNextPage)}
        </View>
      }
    />
  );
}
