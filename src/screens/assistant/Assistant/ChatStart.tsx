import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IntroCard } from "@/components/assistant/IntroCard";
import { PhotoAlternatives } from "@/components/assistant/PhotoAlternatives";
import { PlantPartGrid } from "@/components/assistant/PlantPartGrid";
import { SuggestedQuestions } from "@/components/assistant/SuggestedQuestions";
import { Viewfinder } from "@/components/assistant/Viewfinder";
import { AppText, Notice } from "@/components/ui";
import { useIsShortWindow } from "@/hooks/ui/useIsShortWindow";
import type { AssistantMode, PlantPart } from "@gharsa/domain";

import type { Chat } from "./useChat";

export interface ChatStartProps {
  chat: Chat;
  mode: AssistantMode;
  photoUri: string | undefined;
  onAsk: (question: string) => void;
  onRequestPhoto: () => void;
  onPickSymptoms: (part?: PlantPart) => void;
}

/** The first step of each mode, in a chat without messages. */
export function ChatStart({
  chat,
  mode,
  photoUri,
  onAsk,
  onRequestPhoto,
  onPickSymptoms,
}: ChatStartProps): ReactNode {
  const { t } = useTranslation();
  // In a short window, the introduction would push the actions out of view.
  const isShortWindow = useIsShortWindow();
  if (!chat.canSend) return <IntroCard mode={mode} />;

  return (
    <>
      {!isShortWindow && <IntroCard mode={mode} />}
      {mode === "ask" && (
        <>
          <AppText role="heading" variant="subheading">
            {t("assistant.suggestions.title")}
          </AppText>
          <SuggestedQuestions onAsk={onAsk} />
        </>
      )}
      {mode === "identify" && !chat.isModelUnavailable && (
        <Viewfinder photoUri={photoUri} onRequestPhoto={onRequestPhoto} />
      )}
      {mode === "identify" && chat.isModelUnavailable && (
        <>
          <Notice message={t("assistant.alternatives.message")} />
          <PhotoAlternatives size="large" onPickSymptoms={onPickSymptoms} />
        </>
      )}
      {mode === "diagnose" && (
        <>
          <AppText role="heading" variant="subheading">
            {t("assistant.picker.partTitle")}
          </AppText>
          <PlantPartGrid onSelect={onPickSymptoms} />
        </>
      )}
    </>
  );
}
