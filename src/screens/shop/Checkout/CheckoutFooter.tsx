import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { type UseFormReturn, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { AppText, Button, Notice, OfflineNotice } from "@/components/ui";
import { hasErrorCode } from "@/helpers/errors/hasErrorCode";
import { formatMoney, getShopErrorMessage } from "@/helpers/shop/formatShop";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectIsOnline } from "@/store/device/deviceSlice";
import { submitOrder } from "@/store/shop/cartThunks";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";
import {
  type CartReview,
  type Currency,
  type DeliveryCity,
  type DeliveryDetails,
  getSubtotalMinor,
  type Order,
} from "@gharsa/domain";

import { useStyles } from "./styles";

interface CheckoutFooterProps {
  form: UseFormReturn<DeliveryDetails>;
  cart: CartReview;
  currency: Currency;
  /** Undefined until a served city is chosen. */
  city: DeliveryCity | undefined;
  onPlaced: (order: Order) => void;
}

export function CheckoutFooter({
  form,
  cart: { lines, changes },
  currency,
  city,
  onPlaced,
}: CheckoutFooterProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const language = useLanguage();
  const isOnline = useAppSelector(selectIsOnline);
  const { errors } = useFormState({ control: form.control });
  const [error, setError] = useState<unknown>(null);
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

  function getFailureMessage(): string | undefined {
    // The city field cannot take the focus, so its error can be out of view.
    if (errors.cityId) return t("shop.checkout.cityMissing");
    if (error === null) return undefined;
    return hasErrorCode(error, "timeout") || hasErrorCode(error, "unreachable")
      ? t("shop.checkout.noResponse")
      : getShopErrorMessage(t, language, error);
  }
  const failureMessage = getFailureMessage();
  const totalLabel = t(city ? "shop.receipt.total" : "shop.receipt.subtotal");
  const totalText = formatMoney(t, totalMinor, currency);

  return (
    <>
      <OfflineNotice message={t("shop.cart.offline")} />
      {isOnline && failureMessage && (
        <Notice tone="error" message={failureMessage} />
      )}
      <View style={styles.submitRow}>
        <View accessible aria-label={`${totalLabel}: ${totalText}`}>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {totalLabel}
          </AppText>
          <AppText
            variant="heading"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {totalText}
          </AppText>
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
          style={styles.submitButton}
        />
      </View>
    </>
  );
}
