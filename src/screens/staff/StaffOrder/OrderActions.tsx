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
  type OrderStatus,
} from "@gharsa/domain";

import { styles } from "./styles";

interface StatusChange<Status = NextOrderStatus> {
  /** The status that was on screen when the operator chose the change. */
  expectedStatus: OrderStatus;
  status: Status;
}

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
  const [changeToConfirm, setChangeToConfirm] =
    useState<StatusChange<AbortedOrderStatus>>();
  const [nextStep, ...otherStatuses] = NEXT_ORDER_STATUSES[order.status];

  async function changeStatus(change: StatusChange): Promise<void> {
    setError(null);
    const request = { orderId: order.id, ...change };
    onChanged(
      await dispatch(callOperatorFunction("updateOrderStatus", request))
    );
  }

  const { runAction: advanceOrder, isRunning } = useAsyncAction(
    (status: NextOrderStatus) =>
      status === "delivered"
        ? navigation.navigate("CashCollection", { order })
        : changeStatus({ expectedStatus: order.status, status }).catch(setError)
  );

  function closeSheet(): void {
    setChangeToConfirm(undefined);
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
            onPress={() =>
              setChangeToConfirm({ expectedStatus: order.status, status })
            }
            style={styles.rowButton}
          />
        ))}
      </View>
      {changeToConfirm && (
        <BottomSheet
          title={t(`shop.console.order.${changeToConfirm.status}.title`, {
            number: formatOrderNumber(order.number),
          })}
          onClose={closeSheet}
        >
          <Confirmation
            message={t(`shop.console.order.${changeToConfirm.status}.message`)}
            confirmLabel={t(
              `shop.console.order.${changeToConfirm.status}.confirm`
            )}
            cancelLabel={t("shop.order.keep")}
            onConfirm={() => changeStatus(changeToConfirm).then(closeSheet)}
            onCancel={closeSheet}
          />
        </BottomSheet>
      )}
    </>
  );
}
