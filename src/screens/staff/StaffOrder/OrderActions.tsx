import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BottomSheet, Button, Confirmation, Notice } from "@/components/ui";
import {
  formatOrderNumber,
  getShopErrorMessage,
} from "@/helpers/shop/formatShop";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectIsOnline } from "@/store/device/deviceSlice";
import { callOperatorFunction } from "@/store/shop/operatorThunks";
import {
  isOrderAborted,
  NEXT_ORDER_STATUSES,
  type AbortedOrderStatus,
  type NextOrderStatus,
  type Order,
} from "@gharsa/domain";

import { styles } from "./styles";

interface OrderActionsProps {
  order: Order;
  onChanged: (order: Order) => void;
}

export function OrderActions({
  order,
  onChanged,
}: OrderActionsProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const language = useLanguage();
  const isOnline = useAppSelector(selectIsOnline);
  const [error, setError] = useState<unknown>(null);
  const [statusToConfirm, setStatusToConfirm] = useState<AbortedOrderStatus>();
  const [nextStep, ...otherStatuses] = NEXT_ORDER_STATUSES[order.status];

  async function changeStatus(status: NextOrderStatus): Promise<void> {
    setError(null);
    const request = { orderId: order.id, expectedStatus: order.status, status };
    onChanged(
      await dispatch(callOperatorFunction("updateOrderStatus", request))
    );
  }

  const { runAction: advanceOrder, isRunning } = useAsyncAction(
    (status: NextOrderStatus) =>
      status === "delivered"
        ? navigation.navigate("CashCollection", { order })
        : changeStatus(status).catch(setError)
  );

  function closeSheet(): void {
    setStatusToConfirm(undefined);
  }

  return (
    <>
      {error !== null && (
        <Notice
          tone="error"
          message={getShopErrorMessage(t, language, error)}
        />
      )}
      {nextStep && (
        <Button
          label={t(`shop.console.order.actions.${nextStep}`)}
          isLoading={isRunning}
          isDisabled={!isOnline}
          onPress={() => advanceOrder(nextStep)}
        />
      )}
      <View style={styles.buttonRow}>
        {otherStatuses.filter(isOrderAborted).map((status) => (
          <Button
            key={status}
            variant="destructiveText"
            size="compact"
            label={t(`shop.console.order.actions.${status}`)}
            isDisabled={!isOnline || isRunning}
            onPress={() => setStatusToConfirm(status)}
            style={styles.rowButton}
          />
        ))}
      </View>
      {statusToConfirm && (
        <BottomSheet
          title={t(`shop.console.order.${statusToConfirm}.title`, {
            number: formatOrderNumber(order.number),
          })}
          onClose={closeSheet}
        >
          <Confirmation
            message={t(`shop.console.order.${statusToConfirm}.message`)}
            confirmLabel={t(`shop.console.order.${statusToConfirm}.confirm`)}
            cancelLabel={t("shop.order.keep")}
            onConfirm={() => changeStatus(statusToConfirm).then(closeSheet)}
            onCancel={closeSheet}
          />
        </BottomSheet>
      )}
    </>
  );
}
