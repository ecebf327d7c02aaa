import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText, ChipGroup, IconButton } from "@/components/ui";
import type { AssistantMessage } from "@gharsa/domain";

import { Bubble } from "../Bubble";
import { DiagnosisDetails } from "../DiagnosisDetails";
import { MessageText } from "../MessageText";

import { IdentifyActions } from "./IdentifyActions";
import { PlantLinks } from "./PlantLinks";
import { RelatedQuestions } from "./RelatedQuestions";

interface ReplyBubbleProps {
  message: AssistantMessage;
  isNewest: boolean;
  canSend: boolean;
  onAsk: (question: string) => void;
  onReport: () => void;
}

export function ReplyBubble({
  message,
  isNewest,
  canSend,
  onAsk,
  onReport,
}: ReplyBubbleProps): ReactNode {
  const { t } = useTranslation();
  const { mode, links, relatedQuestions, matches, diagnoses } = message;
  const isHeadline = matches.length > 0 || diagnoses.length > 0;
  // A reply that is not an answer refers to its related questions.
  const offersQuestions = isNewest || message.responseType !== "answer";

  return (
    <Bubble
      action={
        <IconButton
          icon="flag-outline"
          iconSize={16}
          variant="plain"
          label={t("community.assistantAnswer.report")}
          onPress={onReport}
        />
      }
    >
      <MessageText variant={isHeadline ? "subheading" : "body"} selectable>
        {message.text}
      </MessageText>
      {mode === "ask" && message.source === "model" && (
        <AppText variant="caption" color="textSecondary">
          {t("assistant.modelAnswer")}
        </AppText>
      )}
      {mode === "identify" && <IdentifyActions message={message} />}
      <DiagnosisDetails key={message.id} diagnoses={diagnoses} />
      {links.length > 0 && (
        <ChipGroup>
          {links.map(({ catalogPlantId }, index) => (
            <PlantLinks
              key={catalogPlantId}
              catalogPlantId={catalogPlantId}
              isCompact={index > 0}
            />
          ))}
        </ChipGroup>
      )}
      {offersQuestions && relatedQuestions.length > 0 && (
        <RelatedQuestions
          questions={relatedQuestions}
          isDisabled={!canSend}
          onAsk={onAsk}
        />
      )}
    </Bubble>
  );
}
