import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DirectionalText, AppText, IconButton } from "@/components/ui";
import type { AssistantMessage } from "@gharsa/domain";

import { Bubble } from "../Bubble";
import { DiagnosisDetails } from "../DiagnosisDetails";

import { IdentifyActions } from "./IdentifyActions";
import { PlantLinks } from "./PlantLinks";

interface ReplyBubbleProps {
  message: AssistantMessage;
  onReport: () => void;
}

/** In a list, key it by the message, to collapse what was expanded. */
export function ReplyBubble({
  message,
  onReport,
}: ReplyBubbleProps): ReactNode {
  const { t } = useTranslation();
  const { mode, links, matches, diagnoses } = message;
  const isHeadline = matches.length > 0 || diagnoses.length > 0;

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
      <DirectionalText variant={isHeadline ? "subheading" : "body"} selectable>
        {message.text}
      </DirectionalText>
      {mode === "ask" && message.source === "model" && (
        <AppText variant="caption" color="textSecondary">
          {t("assistant.modelAnswer")}
        </AppText>
      )}
      {mode === "identify" && <IdentifyActions message={message} />}
      <DiagnosisDetails diagnoses={diagnoses} />
      {links.length > 0 && <PlantLinks links={links} />}
    </Bubble>
  );
}
