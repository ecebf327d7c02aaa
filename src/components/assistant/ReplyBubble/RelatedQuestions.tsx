import type { ReactNode } from "react";
import { View } from "react-native";

import { AppPressable, Icon } from "@/components/ui";

import { MessageText } from "../MessageText";

import { useStyles } from "./styles";

interface RelatedQuestionsProps {
  questions: string[];
  isDisabled: boolean;
  onAsk: (question: string) => void;
}

export function RelatedQuestions({
  questions,
  isDisabled,
  onAsk,
}: RelatedQuestionsProps): ReactNode {
  const styles = useStyles();
  const color = isDisabled ? "textSecondary" : "primary";

  return (
    <View style={styles.questions}>
      {questions.map((question) => (
        <AppPressable
          key={question}
          disabled={isDisabled}
          onPress={() => onAsk(question)}
          style={styles.question}
        >
          <MessageText
            variant="label"
            color={color}
            style={styles.questionText}
          >
            {question}
          </MessageText>
          <Icon name="arrow-up-circle-outline" color={color} />
        </AppPressable>
      ))}
    </View>
  );
}
