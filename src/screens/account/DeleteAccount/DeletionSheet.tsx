import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { MainScreenProps } from "@/components/navigation/types";
import {
  BottomSheet,
  Button,
  Confirmation,
  Notice,
  showToast,
} from "@/components/ui";
import { hasErrorCode } from "@/helpers/errors/hasErrorCode";
import { useAppDispatch } from "@/hooks/useAppStore";
import { requestAccountDeletion } from "@/store/account/accountThunks";

export function DeletionSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation =
    useNavigation<MainScreenProps<"DeleteAccount">["navigation"]>();
  const dispatch = useAppDispatch();
  const [hasDispatchedOrder, setHasDispatchedOrder] = useState(false);

  async function confirmDeletion(): Promise<void> {
    try {
      await dispatch(requestAccountDeletion());
      await showToast({
        icon: "checkmark-circle",
        message: t("account.deletion.done"),
      });
    } catch (error) {
      if (!hasErrorCode(error, "orderOutForDelivery")) throw error;
      setHasDispatchedOrder(true);
    }
  }

  function openOrders(): void {
    onClose();
    navigation.popTo("Tabs", {
      screen: "ShopTab",
      params: { screen: "MyOrders", initial: false },
    });
  }

  return hasDispatchedOrder ? (
    <BottomSheet title={t("account.deletion.blockedTitle")} onClose={onClose}>
      <Notice
        tone="error"
        icon="bicycle-outline"
        message={t("errors.orderOutForDelivery")}
      />
      <Button label={t("account.deletion.viewOrders")} onPress={openOrders} />
    </BottomSheet>
  ) : (
    <BottomSheet title={t("account.deletion.confirmTitle")} onClose={onClose}>
      <Confirmation
        message={t("account.deletion.confirmMessage")}
        confirmLabel={t("account.deletion.confirm")}
        onConfirm={confirmDeletion}
        onCancel={onClose}
      />
    </BottomSheet>
  );
}
