import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Button, ChipGroup, Notice } from "@/components/ui";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useSetAssistantConsentMutation } from "@/store/assistant/assistantApi";

interface ConsentRequestProps {
  /** Called once the server has stored the decision. */
  onDecided: (isGranted: boolean) => void;
}

export function ConsentRequest({ onDecided }: ConsentRequestProps): ReactNode {
  const { t } = useTranslation();
  const [setConsent, { originalArgs: isGranting }] =
    useSetAssistantConsentMutation();
  const { runAction, isRunning, errorMessage } = useAsyncAction(
    async (isGranted: boolean) => {
      await setConsent(isGranted).unwrap();
      onDecided(isGranted);
    }
  );
  useAnnouncement(t("assistant.consent.title"));

  return (
    <>
      <AppText role="heading" variant="subheading">
        {t("assistant.consent.title")}
      </AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {t("assistant.consent.message")}
      </AppText>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <ChipGroup>
        <Button
          size="compact"
          label={t("assistant.consent.allow")}
          isLoading={isRunning && isGranting}
          onPress={() => runAction(true)}
        />
        <Button
          size="compact"
          variant="neutral"
          label={t("assistant.consent.deny")}
          isLoading={isRunning && !isGranting}
          onPress={() => runAction(false)}
        />
      </ChipGroup>
    </>
  );
}
