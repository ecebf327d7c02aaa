import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MatchList } from "@/components/assistant/MatchList";
import { SendFailure } from "@/components/assistant/SendFailure";
import { ThinkingIndicator } from "@/components/assistant/ThinkingIndicator";
import { AppText, Card } from "@/components/ui";
import type { MessageDraft, OutgoingMessage } from "@/helpers/assistant/types";

interface PhotoIdentificationProps {
  identification: OutgoingMessage;
  onResend: (draft: MessageDraft) => void;
  onChoose: (catalogPlantId: string) => void;
}

export function PhotoIdentification({
  identification,
  onResend,
  onChoose,
}: PhotoIdentificationProps): ReactNode {
  const { t } = useTranslation();
  const searchHint = (
    <AppText variant="bodySmall" color="textSecondary">
      {t("assistant.newPlantPhoto.searchInstead")}
    </AppText>
  );

  return (
    <Card>
      {identification.status === "sending" && <ThinkingIndicator />}
      {identification.status === "failed" && (
        <SendFailure
          draft={identification.draft}
          error={identification.error}
          alternatives={searchHint}
          onResend={onResend}
        />
      )}
      {identification.status === "answered" && (
        <>
          <AppText variant="subheading">{identification.message.text}</AppText>
          <MatchList
            matches={identification.message.matches}
            onOpen={onChoose}
            onAdd={onChoose}
          />
          {searchHint}
        </>
      )}
    </Card>
  );
}
