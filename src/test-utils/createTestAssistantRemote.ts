import type { MessageCursor } from "@/helpers/firebase/createAssistantRemote";
import type { AssistantMessage } from "@gharsa/domain";

export function createTestAssistantRemote() {
  const messages: AssistantMessage[] = [];

  return {
    /** Newest first. */
    messages,
    fetchMessages: jest.fn(
      async (_uid: string, cursor: MessageCursor, pageSize: number) => {
        const startIndex =
          messages.findIndex(({ id }) => id === cursor?.id) + 1;
        return messages.slice(startIndex, startIndex + pageSize);
      }
    ),
  };
}
