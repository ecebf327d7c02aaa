import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet, Confirmation } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";

interface DiscardGuardProps {
  hasUnsavedEdits: boolean;
}

/** Asks before its screen is left with unsaved edits. */
export function DiscardGuard({
  hasUnsavedEdits,
}: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { waitForModalDismissal } = useServices();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );

  usePreventRemove(hasUnsavedEdits, ({ data }) =>
    setBlockedAction(data.action)
  );

  async function discardEdits(action: NavigationAction): Promise<void> {
    setBlockedAction(null);
    await waitForModalDismissal();
    if (navigation.isFocused()) navigation.dispatch(action);
  }

  return (
    blockedAction && (
      <BottomSheet
        title={t("common.discard.title")}
        onClose={() => setBlockedAction(null)}
      >
        <Confirmation
          message={t("common.discard.message")}
          confirmLabel={t("common.discard.confirm")}
          cancelLabel={t("common.discard.cancel")}
          onConfirm={() => discardEdits(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      </BottomSheet>
    )
  );
}
