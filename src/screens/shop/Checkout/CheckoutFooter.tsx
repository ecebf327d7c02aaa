import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { AmountRow } from "@/components/shop/AmountRow";
import { Button, Notice, OfflineNotice } from "@/components/ui";
import { hasErrorCode } from "@/helpers/errors/hasErrorCode";
import {
  formatDeliveryFee,
  formatMoney,
  getShopErrorMessage,
} from "@/helpers/shop/formatShop";
import { useCartReview } from "@/hooks/shop/useCartReview";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectIsOnline } from "@/store/device/deviceSlice";
import { submitOrder } from "@/store/shop/cartThunks";
import {
  type Currency,
  type DeliveryCity,
  type DeliveryDetails,
  getSubtotalMinor,
  type Order,
} from "@gharsa/domain";

interface CheckoutFooterProps {
  form: UseFormReturn<DeliveryDetails>;
  currency: Currency;
  servedCities: DeliveryCity[];
  onPlaced: (order: Order) => void;
}

export function CheckoutFooter({
  form,
  currency,
  servedCities,
  onPlaced,
}: CheckoutFooterProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const language = useLanguage();
  const isOnline = useAppSelector(selectIsOnline);
  const { lines, changes } = useCartReview();
  const [error, setError] = useState<unknown>(null);
  const cityId = useWatch({ control: form.control, name: "cityId" });
  const city = servedCities.find(({ id }) => id === cityId);
  const totalMinor = getSubtotalMinor(lines) + (city?.feeMinor ?? 0);

  const { runAction, isRunning } = useAsyncAction(
    form.handleSubmit((deliveryDetails) => {
      Keyboard.dismiss();
      setError(null);
      return dispatch(
        submitOrder(deliveryDetails, { totalMinor, currency })
      ).then(onPlaced, setError);
    })
  );

  if (changes.length > 0) {
    return (
      <>
        <Notice tone="error" message={t("shop.checkout.cartChanged")} />
        <Button
          label={t("shop.cart.changes.review")}
          onPress={navigation.goBack}
        />
      </>
    );
  }
  return (
    <>
      <OfflineNotice message={t("shop.cart.offline")} />
      {isOnline && error !== null && (
        <Notice
          tone="error"
          message={getShopErrorMessage(t, language, error)}
        />
      )}
      <View>
        <AmountRow
          label={t("shop.receipt.delivery")}
          amountText={
            city
              ? formatDeliveryFee(t, city.feeMinor, currency)
              : t("shop.checkout.chooseCity")
          }
        />
        <AmountRow
          isTotal
          label={t(city ? "shop.receipt.total" : "shop.receipt.subtotal")}
          amountText={formatMoney(t, totalMinor, currency)}
        />
      </View>
      <Button
        label={
          hasErrorCode(error, "totalChanged")
            ? t("shop.checkout.acceptTotal")
            : t("shop.checkout.submit")
        }
        isLoading={isRunning}
        isDisabled={!isOnline || lines.length === 0}
        onPress={runAction}
      />
    </>
  );
}
