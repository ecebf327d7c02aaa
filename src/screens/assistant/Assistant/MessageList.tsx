import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Keyboard, View } from "react-native";

import { LIST_PROPS, Notice } from "@/components/ui";
import type { OutgoingMessage } from "@/helpers/assistant/types";
import { getErrorMessage } from "@/helpers/errors/getErrorMessage";
import { usePalette } from "@/theme";

import { ChatRow, type ChatRowProps } from "./ChatRow";
import { useStyles } from "./styles";

const CHAT_SCROLL_POSITION = { startRenderingFromBottom: true };

export function MessageList(rowProps: Omit<ChatRowProps, "item">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { items, outgoingMessages, historyQuery } = rowProps.chat;
  const listRef = useRef<FlashListRef<ChatRowProps["item"]>>(null);
  const newestOutgoing = outgoingMessages.at(-1);

  // A tall row shows its end for a failure's buttons or a photo's progress.
  // `scrollToEnd` is delayed, so it could skip the start of a quick text answer.
  const scrollToNewestRow = useEffectEvent(
    async ({ status, draft }: OutgoingMessage) => {
      const list = listRef.current;
      if (status === "failed" || (status === "sending" && draft.photo)) {
        list?.scrollToEnd({ animated: true });
      } else {
        await list?.scrollToIndex({ index: items.length - 1, animated: true });
      }
    }
  );

  useEffect(() => {
    if (newestOutgoing) void scrollToNewestRow(newestOutgoing);
  }, [newestOutgoing]);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      listRef.current?.scrollToEnd({ animated: true })
    );
    return () => subscription.remove();
  }, []);

  function loadOlderMessages(): void {
    if (historyQuery.hasNextPage && !historyQuery.isFetching)
      historyQuery.fetchNextPage();
  }

  return (
    <FlashList
      {...LIST_PROPS}
      ref={listRef}
      aria-label={t("assistant.conversation")}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ChatRow {...rowProps} item={item} />}
      contentContainerStyle={undefined}
      maintainVisibleContentPosition={CHAT_SCROLL_POSITION}
      onStartReached={loadOlderMessages}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          {historyQuery.isFetchingNextPage && (
            <ActivityIndicator
              aria-label={t("common.loading")}
              color={palette.primary}
            />
          )}
          {Boolean(historyQuery.error) && !historyQuery.isFetching && (
            <Notice
              tone="error"
              message={getErrorMessage(t, historyQuery.error)}
              action={{
                label: t("common.retry"),
                onPress: historyQuery.isFetchNextPageError
                  ? loadOlderMessages
                  : historyQuery.refetch,
              }}
            />
          )}
        </View>
      }
    />
  );
}
