import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ChipGroup, Notice } from "@/components/ui";
import type { MessageDraft } from "@/helpers/assistant/types";
import { BackendError } from "@/helpers/errors/BackendError";
import { getErrorMessage } from "@/helpers/errors/getErrorMessage";

import { ConsentRequest } from "../ConsentRequest";

interface SendFailureProps {
  draft: MessageDraft;
  error: unknown;
  /** Shown if there is no model, or the gardener has declined it. */
  alternatives: ReactNode;
  onResend: (draft: MessageDraft) => void;
  onDiscard?: (draft: MessageDraft) => void;
}

/** Why a message has no answer, and what the gardener can do about it. */
export function SendFailure({
  draft,
  error,
  alternatives,
  onResend,
  onDiscard,
}: SendFailureProps): ReactNode {
  const { t } = useTranslation();
  const [isPhotoDeclined, setIsPhotoDeclined] = useState(false);
  const code = error instanceof BackendError ? error.details.code : null;

  function handleDecision(isGranted: boolean): void {
    // Without consent, a text still gets the built-in answer.
    if (isGranted || !draft.photo) onResend(draft);
    else setIsPhotoDeclined(true);
  }

  if (code === "assistantConsentRequired" && !isPhotoDeclined) {
    return <ConsentRequest onDecided={handleDecision} />;
  }

  const isUnavailable = code === "photoRecognitionUnavailable";
  const isPhotoRefused = isPhotoDeclined || isUnavailable;
  const canOmitPhoto =
    draft.mode === "diagnose" && draft.photo && draft.text !== "";
  const buttons = [
    !isUnavailable && (
      <Button
        key="retry"
        size="compact"
        icon="refresh"
        label={t("common.retry")}
        onPress={() => onResend(draft)}
      />
    ),
    canOmitPhoto && (
      <Button
        key="omitPhoto"
        size="compact"
        variant="secondary"
        label={t("assistant.sendWithoutPhoto")}
        onPress={() => onResend({ ...draft, photo: undefined })}
      />
    ),
    onDiscard && (
      <Button
        key="discard"
        size="compact"
        variant="neutral"
        label={t("common.delete")}
        onPress={() => onDiscard(draft)}
      />
    ),
  ].filter(Boolean);

  return (
    <>
      <Notice
        tone={isPhotoRefused ? "neutral" : "error"}
        message={getErrorMessage(t, error)}
      />
      {isPhotoRefused && alternatives}
      {buttons.length > 0 && <ChipGroup>{buttons}</ChipGroup>}
    </>
  );
}
