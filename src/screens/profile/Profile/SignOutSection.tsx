import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet, Card, Confirmation, ListRow } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { isolateLeftToRight } from "@/helpers/text/isolateLeftToRight";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectAccount } from "@/store/profile/profileSlice";
import {
  selectPendingCount,
  selectRejectedCount,
} from "@/store/sync/syncSlice";

export function SignOutSection(): ReactNode {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { email } = useAppSelector(selectAccount);
  const unsyncedCount = useAppSelector(
    (state) => selectPendingCount(state) + selectRejectedCount(state)
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const message =
    unsyncedCount > 0
      ? t("profile.signOut.unsyncedMessage", {
          count: unsyncedCount,
          email: isolateLeftToRight(email),
        })
      : t("profile.signOut.message");

  return (
    <Card isList>
      <ListRow
        icon="log-out-outline"
        tone="error"
        title={t("profile.signOut.action")}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <BottomSheet
          title={t("profile.signOut.title")}
          onClose={() => setIsConfirming(false)}
        >
          <Confirmation
            message={message}
            confirmLabel={t("profile.signOut.confirm")}
            onConfirm={() => backend.auth.signOut()}
            onCancel={() => setIsConfirming(false)}
          />
        </BottomSheet>
      )}
    </Card>
  );
}
