import {
  type AssistantMessage,
  type CalendarDate,
  createLocalDateConverter,
} from "@gharsa/domain";

import type { OutgoingMessage } from "./types";

type ChatEntry =
  | OutgoingMessage
  | { status: "answered"; message: AssistantMessage; draft?: undefined };

export type ChatItem = ChatEntry & {
  id: string;
  /** Set on the first item of each day. */
  headingDate: CalendarDate | null;
};

interface ChatSources {
  /** Newest first. */
  history: AssistantMessage[];
  /** In the order of sending. */
  outgoingMessages: OutgoingMessage[];
  today: CalendarDate;
  timeZone: string;
}

function getEntryId(entry: ChatEntry): string {
  return entry.status === "answered" ? entry.message.id : entry.draft.messageId;
}

/**
 * Lists each message once, oldest first. A stored answer replaces a failure,
 * because the server may have answered a request that timed out.
 */
export function buildChatItems({
  history,
  outgoingMessages,
  today,
  timeZone,
}: ChatSources): ChatItem[] {
  const entriesById = new Map<string, ChatEntry>(
    [...history]
      .reverse()
      .map((message) => [message.id, { status: "answered", message }])
  );
  let followsUnstoredMessage = false;
  for (const outgoing of outgoingMessages) {
    const { draft } = outgoing;
    const storedEntry = entriesById.get(draft.messageId);
    followsUnstoredMessage ||= !storedEntry;
    // Reinsertion keeps a failed message above those that were sent after it.
    if (followsUnstoredMessage) entriesById.delete(draft.messageId);
    entriesById.set(draft.messageId, { ...(storedEntry ?? outgoing), draft });
  }

  const convertToDate = createLocalDateConverter(timeZone);
  const getEntryDate = (entry: ChatEntry): CalendarDate =>
    entry.status === "answered"
      ? convertToDate(entry.message.createdAt)
      : today;

  return [...entriesById.values()].map((entry, index, entries) => {
    const date = getEntryDate(entry);
    const previousEntry = entries[index - 1];
    const isSameDay = previousEntry && getEntryDate(previousEntry) === date;
    return {
      ...entry,
      id: getEntryId(entry),
      headingDate: isSameDay ? null : date,
    };
  });
}
