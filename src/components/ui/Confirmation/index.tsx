import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "@/hooks/ui/useAsyncAction";

import { AppText } from "../AppText";
import { Button } from "../Button";
import { Notice } from "../Notice";

interface ConfirmationProps {
  /** Names what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => Promise<unknown> | void;
  onCancel: () => void;
}

/** The body of a `BottomSheet` that asks before a destructive action. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const { runAction, isRunning, errorMessage } = useAsyncAction(onConfirm);

  return (
    <>
      <AppText color="textSecondary">{message}</AppText>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button
        variant="destructive"
        label={confirmLabel}
        isLoading={isRunning}
        onPress={runAction}
      />
      <Button
        variant="neutral"
        label={cancelLabel ?? t("common.cancel")}
        onPress={onCancel}
      />
    </>
  );
}
