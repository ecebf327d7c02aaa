import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet, Button, Confirmation } from "@/components/ui";
import { getGardenerName } from "@/helpers/community/getGardenerName";
import type { Gardener } from "@/helpers/community/types";

import { useSuspension } from "./useSuspension";

export function SuspendButton({ author }: { author: Gardener }): ReactNode {
  const { t } = useTranslation();
  const setSuspended = useSuspension(author);
  const [isConfirming, setIsConfirming] = useState(false);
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
        label={t("community.moderation.suspend")}
        accessibleName={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <BottomSheet title={label} onClose={closeSheet}>
          <Confirmation
            message={t("community.moderation.suspendMessage")}
            confirmLabel={t("community.moderation.suspendConfirm")}
            onConfirm={() => setSuspended(true).then(closeSheet)}
            onCancel={closeSheet}
          />
        </BottomSheet>
      )}
    </>
  );
}
