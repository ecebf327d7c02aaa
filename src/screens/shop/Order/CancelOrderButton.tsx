import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet, Button, Confirmation } from "@/components/ui";
import { formatOrderNumber } from "@/helpers/shop/formatShop";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectIsOnline } from "@/store/device/deviceSlice";
import { useCancelOrderMutation } from "@/store/shop/shopApi";
import type { Order } from "@gharsa/domain";

interface CancelOrderButtonProps {
  order: Order;
  onCancelled: (order: Order) => void;
}

/** The sheet outlives the button, to show why a late cancellation failed. */
export function CancelOrderButton({
  order,
  onCancelled,
}: CancelOrderButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const [cancelOrder] = useCancelOrderMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet(): void {
    setIsConfirming(false);
  }

  async function confirmCancellation(): Promise<void> {
    onCancelled(await cancelOrder(order.id).unwrap());
    closeSheet();
  }

  return (
    <>
      {order.status === "placed" && (
        <Button
          variant="destructiveText"
          size="compact"
          label={t("shop.order.cancel")}
          isDisabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <BottomSheet
          title={t("shop.order.cancelTitle", {
            number: formatOrderNumber(order.number),
          })}
          onClose={closeSheet}
        >
          <Confirmation
            message={t("shop.order.cancelMessage")}
            confirmLabel={t("shop.order.confirmCancel")}
            cancelLabel={t("shop.order.keep")}
            onConfirm={confirmCancellation}
            onCancel={closeSheet}
          />
        </BottomSheet>
      )}
    </>
  );
}
