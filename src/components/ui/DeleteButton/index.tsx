import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "../BottomSheet";
import { Button } from "../Button";
import { Confirmation } from "../Confirmation";

interface DeleteButtonProps {
  label: string;
  confirmationTitle: string;
  /** Names what will be lost. */
  confirmationMessage: string;
  onDelete: () => Promise<unknown>;
}

export function DeleteButton({
  label,
  confirmationTitle,
  confirmationMessage,
  onDelete,
}: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet(): void {
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        variant="destructiveText"
        size="compact"
        icon="trash-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <BottomSheet title={confirmationTitle} onClose={closeSheet}>
          <Confirmation
            message={confirmationMessage}
            confirmLabel={t("common.delete")}
            onConfirm={() => onDelete().then(closeSheet)}
            onCancel={closeSheet}
          />
        </BottomSheet>
      )}
    </>
  );
}
