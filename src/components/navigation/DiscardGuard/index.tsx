import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { BottomSheet, Confirmation } from "@/components/ui";

interface DiscardGuardProps {
  hasUnsavedEdits: boolean;
}

/** Asks before its screen is left with unsaved edits. */
export function DiscardGuard({
  hasUnsavedEdits,
}: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );

  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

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
          onConfirm={() => {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
          }}
          onCancel={() => setBlockedAction(null)}
        />
      </BottomSheet>
    )
  );
}
