import { useMemo } from "react";

import type { PagingStatus, QueryStatus } from "@/components/ui";
import {
  buildChatItems,
  type ChatItem,
} from "@/helpers/assistant/buildChatItems";
import type { MessageContent } from "@/helpers/assistant/types";
import {
  type OutgoingMessages,
  useOutgoingMessages,
} from "@/hooks/assistant/useOutgoingMessages";
import { useAppSelector } from "@/hooks/useAppStore";
import {
  useGetAssistantMessagesInfiniteQuery,
  useGetAssistantStatusQuery,
} from "@/store/assistant/assistantApi";
import {
  selectIsOnline,
  selectNow,
  selectTimeZone,
  selectToday,
} from "@/store/device/deviceSlice";
import { type AssistantStatus, getRemainingMessageCount } from "@gharsa/domain";

export interface Chat extends Omit<OutgoingMessages, "sendMessage"> {
  items: ChatItem[];
  /** The history has loaded, and there is no message. */
  isNew: boolean;
  historyQuery: QueryStatus & PagingStatus & { data?: unknown };
  /** Both are undefined until the server has answered. */
  status: AssistantStatus | undefined;
  remainingCount: number | undefined;
  /** The server has no model, so it cannot read photos. */
  isModelUnavailable: boolean;
  /** False while offline, and once the daily limit is reached. */
  canCompose: boolean;
  /** Also false while a message waits for its answer. */
  canSend: boolean;
  sendMessage: (content: MessageContent) => void;
}

export function useChat(): Chat {
  const isOnline = useAppSelector(selectIsOnline);
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const historyQuery = useGetAssistantMessagesInfiniteQuery();
  const { data: status } = useGetAssistantStatusQuery();
  const remainingCount = useAppSelector(
    (state) =>
      status && getRemainingMessageCount(status.quota, selectNow(state))
  );
  const { outgoingMessages, sendMessage, ...outgoingActions } =
    useOutgoingMessages();

  const pages = historyQuery.data?.pages;
  const items = useMemo(
    () =>
      buildChatItems({
        history: pages?.flat() ?? [],
        outgoingMessages,
        today,
        timeZone,
      }),
    [pages, outgoingMessages, today, timeZone]
  );
  const lastAnswer = items.findLast((item) => item.status === "answered");
  const canCompose = isOnline && remainingCount !== 0;

  return {
    ...outgoingActions,
    outgoingMessages,
    items,
    isNew: pages !== undefined && items.length === 0,
    historyQuery,
    status,
    remainingCount,
    isModelUnavailable: status?.modelStatus === "unavailable",
    canCompose,
    canSend: canCompose && !items.some((item) => item.status === "sending"),
    sendMessage: (content) => sendMessage(content, lastAnswer?.id),
  };
}
