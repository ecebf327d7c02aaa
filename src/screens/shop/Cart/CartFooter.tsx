import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AmountRow } from "@/components/shop/AmountRow";
import { Button, OfflineNotice } from "@/components/ui";
import { formatMoney } from "@/helpers/shop/formatShop";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectIsOnline } from "@/store/device/deviceSlice";
import { updateCart } from "@/store/shop/cartThunks";
import { type CartReview, getSubtotalMinor } from "@gharsa/domain";

export function CartFooter({ lines, changes }: CartReview): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const currency = lines[0]?.product.currency;

  return (
    <>
      <OfflineNotice message={t("shop.cart.offline")} />
      {currency && (
        <AmountRow
          isTotal
          label={t("shop.receipt.subtotal")}
          amountText={formatMoney(t, getSubtotalMinor(lines), currency)}
        />
      )}
      {changes.length > 0 || !currency ? (
        <Button
          label={t("shop.cart.changes.accept")}
          onPress={() => dispatch(updateCart({ lines }))}
        />
      ) : (
        <Button
          label={t("shop.cart.checkout")}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate("Checkout", { currency })}
        />
      )}
    </>
  );
}
