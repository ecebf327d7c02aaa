import { useState } from "react";
import { AccessibilityInfo } from "react-native";

import { useServices } from "@/context/ServicesContext";
import type {
  MessageContent,
  MessageDraft,
  OutgoingMessage,
} from "@/helpers/assistant/types";
import { sendAssistantMessage } from "@/store/assistant/assistantApi";

import { useLanguage } from "../ui/useLanguage";
import { useAppDispatch } from "../useAppStore";

export interface OutgoingMessages {
  /** The messages that this screen has sent, in the order of sending. */
  outgoingMessages: OutgoingMessage[];
  sendMessage: (content: MessageContent, previousMessageId?: string) => void;
  /** Keeps the draft's id, so the server counts and answers it once. */
  resendMessage: (draft: MessageDraft) => void;
  discardMessage: (draft: MessageDraft) => void;
}

function omitDraft(
  messages: OutgoingMessage[],
  { messageId }: MessageDraft
): OutgoingMessage[] {
  return messages.filter(({ draft }) => draft.messageId !== messageId);
}

export function useOutgoingMessages(): OutgoingMessages {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const { createUuid } = useServices();
  const [outgoingMessages, setMessages] = useState<OutgoingMessage[]>([]);

  function settleMessage(result: OutgoingMessage): void {
    setMessages((messages) =>
      messages.map((message) =>
        message.draft === result.draft ? result : message
      )
    );
  }

  async function submitDraft(draft: MessageDraft): Promise<void> {
    setMessages((messages) => [
      ...omitDraft(messages, draft),
      { draft, status: "sending" },
    ]);
    try {
      const message = await dispatch(sendAssistantMessage(draft));
      settleMessage({ draft, status: "answered", message });
      AccessibilityInfo.announceForAccessibility(message.text);
    } catch (error) {
      settleMessage({ draft, status: "failed", error });
    }
  }

  return {
    outgoingMessages,
    sendMessage: (content, previousMessageId) =>
      submitDraft({
        ...content,
        messageId: createUuid(),
        language,
        previousMessageId,
      }),
    resendMessage: submitDraft,
    discardMessage: (draft) =>
      setMessages((messages) => omitDraft(messages, draft)),
  };
}
