import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SuggestedQuestions } from "@/components/assistant/SuggestedQuestions";
import { BottomSheet, Card, Field, SwitchRow } from "@/components/ui";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useSetAssistantConsentMutation } from "@/store/assistant/assistantApi";

import { ComposerNotice } from "./ComposerNotice";
import type { Chat } from "./useChat";

interface ChatMenuProps {
  chat: Chat;
  onAsk: (question: string) => void;
  onClose: () => void;
}

/** The suggested questions, and the switch that withdraws or gives consent. */
export function ChatMenu({ chat, onAsk, onClose }: ChatMenuProps): ReactNode {
  const { t } = useTranslation();
  const modelStatus = chat.status?.modelStatus ?? "unavailable";
  const [setConsent] = useSetAssistantConsentMutation();
  const { runAction, errorMessage } = useAsyncAction((isGranted: boolean) =>
    setConsent(isGranted).unwrap()
  );

  return (
    <BottomSheet title={t("assistant.name")} onClose={onClose}>
      {chat.canCompose ? (
        <Field label={t("assistant.suggestions.title")}>
          <SuggestedQuestions onAsk={onAsk} />
        </Field>
      ) : (
        <ComposerNotice chat={chat} />
      )}
      {modelStatus !== "unavailable" && (
        <Field
          label={t("assistant.consent.settings")}
          hint={t("assistant.consent.message")}
          errorMessage={errorMessage}
        >
          <Card isList>
            <SwitchRow
              icon="sparkles-outline"
              title={t("assistant.consent.switchLabel")}
              value={modelStatus === "granted"}
              onChange={runAction}
            />
          </Card>
        </Field>
      )}
    </BottomSheet>
  );
}
