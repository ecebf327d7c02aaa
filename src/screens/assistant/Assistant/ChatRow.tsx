import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Bubble } from "@/components/assistant/Bubble";
import { PhotoAlternatives } from "@/components/assistant/PhotoAlternatives";
import { QuestionBubble } from "@/components/assistant/QuestionBubble";
import { RelatedQuestions } from "@/components/assistant/RelatedQuestions";
import { ReplyBubble } from "@/components/assistant/ReplyBubble";
import { SendFailure } from "@/components/assistant/SendFailure";
import { ThinkingIndicator } from "@/components/assistant/ThinkingIndicator";
import { AppText } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import type { ChatItem } from "@/helpers/assistant/buildChatItems";
import { formatDayHeading } from "@/helpers/calendar/formatDate";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";

import { useStyles } from "./styles";
import type { Chat } from "./useChat";

export interface ChatRowProps {
  item: ChatItem;
  chat: Chat;
  onAsk: (question: string) => void;
  onReport: (messageId: string) => void;
  onPickSymptoms: () => void;
}

/** One question, with its answer, its failure or Rayhan thinking. */
export function ChatRow({
  item,
  chat,
  onAsk,
  onReport,
  onPickSymptoms,
}: ChatRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { media } = useServices();
  const today = useAppSelector(selectToday);

  const { questionText, photoUrl, symptoms, catalogPlantId } =
    item.status === "answered"
      ? item.message
      : { ...item.draft, questionText: item.draft.text, photoUrl: null };
  const storedPhotoUri = photoUrl
    ? media.resolveUri(photoUrl, "thumbnail")
    : undefined;

  return (
    <View style={styles.row}>
      {item.headingDate !== null && (
        <AppText
          role="heading"
          variant="caption"
          color="textSecondary"
          isCentered
        >
          {formatDayHeading(t, item.headingDate, today)}
        </AppText>
      )}
      <QuestionBubble
        text={questionText}
        photoUri={item.draft?.photo?.uri ?? storedPhotoUri}
        symptoms={symptoms}
        catalogPlantId={catalogPlantId}
      />
      {item.status === "answered" && (
        <>
          <ReplyBubble
            key={item.id}
            message={item.message}
            onReport={() => onReport(item.id)}
          />
          <RelatedQuestions
            message={item.message}
            canSend={chat.canSend}
            isNewest={item === chat.items.at(-1)}
            onAsk={onAsk}
          />
        </>
      )}
      {item.status === "sending" && (
        <Bubble>
          <ThinkingIndicator />
        </Bubble>
      )}
      {item.status === "failed" && (
        <Bubble key={item.id}>
          <SendFailure
            draft={item.draft}
            error={item.error}
            alternatives={<PhotoAlternatives onPickSymptoms={onPickSymptoms} />}
            onResend={chat.resendMessage}
            onDiscard={chat.discardMessage}
          />
        </Bubble>
      )}
    </View>
  );
}
