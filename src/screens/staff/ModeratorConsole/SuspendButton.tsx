import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet, Button, Confirmation, Notice } from "@/components/ui";
import { getGardenerName } from "@/helpers/community/getGardenerName";
import type { Gardener } from "@/helpers/community/types";

import { useSuspension } from "./useSuspension";

interface SuspendButtonProps {
  author: Gardener;
  isSuspended: boolean;
}

export function SuspendButton({
  author,
  isSuspended,
}: SuspendButtonProps): ReactNode {
  const { t } = useTranslation();
  const setSuspended = useSuspension(author);
  const [isConfirming, setIsConfirming] = useState(false);
  if (isSuspended) {
    return (
      <Notice icon="ban" message={t("community.moderation.suspendedTag")} />
    );
  }

  const label = t("community.moderation.suspendName", {
    name: getGardenerName(t, author),
  });
  const closeSheet = (): void => setIsConfirming(false);

  return (
    <>
      <Button
        size="compact"
        variant="destructiveText"
        icon="ban-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <BottomSheet title={label} onClose={closeSheet}>
          <Confirmation
            message={t("community.moderation.suspendMessage")}
            confirmLabel={t("community.moderation.suspend")}
            onConfirm={() => setSuspended(true).then(closeSheet)}
            onCancel={closeSheet}
          />
        </BottomSheet>
      )}
    </>
  );
}
