import type { ReactNode } from "react";
import { View } from "react-native";

import { AppPressable, DirectionalText, Icon } from "@/components/ui";
import type { AssistantMessage } from "@gharsa/domain";

import { useStyles } from "./styles";

const MAX_FOLLOW_UP_COUNT = 2;

interface RelatedQuestionsProps {
  message: AssistantMessage;
  isNewest: boolean;
  canSend: boolean;
  onAsk: (question: string) => void;
}

/** The questions under a reply, which one tap sends. */
export function RelatedQuestions({
  message: { responseType, relatedQuestions },
  isNewest,
  canSend,
  onAsk,
}: RelatedQuestionsProps): ReactNode {
  const styles = useStyles();
  const color = canSend ? "primary" : "textSecondary";
  const followUps =
    isNewest && canSend ? relatedQuestions.slice(0, MAX_FOLLOW_UP_COUNT) : [];
  // The text of a reply that is not an answer refers to its questions.
  const questions = responseType === "answer" ? followUps : relatedQuestions;
  if (questions.length === 0) return null;

  return (
    <View style={styles.questions}>
      {questions.map((question) => (
        <AppPressable
          key={question}
          disabled={!canSend}
          onPress={() => onAsk(question)}
          style={[styles.question, !canSend && styles.disabledQuestion]}
        >
          <DirectionalText variant="label" color={color} style={styles.text}>
            {question}
          </DirectionalText>
          <Icon name="arrow-up" size={16} color={color} />
        </AppPressable>
      ))}
    </View>
  );
}
