import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Notice } from "@/components/ui";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useAppDispatch } from "@/hooks/useAppStore";
import { addOrderToCart } from "@/store/shop/cartThunks";
import type { Order } from "@gharsa/domain";

export function ReorderButton({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { runAction, isRunning, errorMessage } = useAsyncAction(async () => {
    const isComplete = await dispatch(addOrderToCart(order));
    navigation.navigate("Cart", { isReorderIncomplete: !isComplete });
  });

  return (
    <>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button
        icon="repeat"
        label={t("shop.order.reorder")}
        isLoading={isRunning}
        onPress={runAction}
      />
    </>
  );
}
