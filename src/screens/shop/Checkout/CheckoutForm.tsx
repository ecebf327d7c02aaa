import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card, Icon, ListRow, ScreenContent, TextField } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectProfile } from "@/store/profile/profileSlice";
import { selectDeliveryDetails } from "@/store/shop/cartSlice";
import { updateCart } from "@/store/shop/cartThunks";
import {
  createCheckoutFormSchema,
  type Currency,
  type DeliveryCity,
  MAX_ADDRESS_LENGTH,
  MAX_ORDER_NOTES_LENGTH,
  MAX_SHOP_NAME_LENGTH,
  type Order,
} from "@gharsa/domain";

import { CheckoutFooter } from "./CheckoutFooter";
import { CityField } from "./CityField";

interface CheckoutFormProps {
  currency: Currency;
  servedCities: DeliveryCity[];
  homeCityId: string | undefined;
  homeCityName: string;
  onPlaced: (order: Order) => void;
}

export function CheckoutForm({
  currency,
  servedCities,
  homeCityId = "",
  homeCityName,
  onPlaced,
}: CheckoutFormProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const savedDetails = useAppSelector(selectDeliveryDetails);
  const { displayName = "" } = useAppSelector(selectProfile);
  const form = useForm({
    resolver: zodResolver(
      createCheckoutFormSchema(servedCities.map(({ id }) => id))
    ),
    defaultValues: {
      ...savedDetails,
      name: savedDetails.name || displayName,
      cityId: homeCityId,
    },
  });
  const { control } = form;

  // Leaving keeps the draft, so there is nothing to ask about discarding.
  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        void dispatch(updateCart({ deliveryDetails: form.getValues() }));
      }),
    [dispatch, form, navigation]
  );

  return (
    <ScreenContent
      footer={
        <CheckoutFooter
          form={form}
          currency={currency}
          servedCities={servedCities}
          onPlaced={onPlaced}
        />
      }
    >
      <Card isList>
        <ListRow
          icon="cash-outline"
          title={t("shop.cashOnDelivery")}
          subtitle={t("shop.checkout.paymentHint")}
          trailing={<Icon name="checkmark-circle" size={26} color="primary" />}
        />
      </Card>
      <CityField
        control={control}
        servedCities={servedCities}
        homeCityName={homeCityName}
      />
      <TextField
        control={control}
        name="name"
        label={t("shop.checkout.name")}
        lengthLimit={MAX_SHOP_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("phone")}
      />
      <TextField
        control={control}
        name="phone"
        label={t("shop.checkout.phone")}
        hint={t("shop.checkout.phoneHint")}
        isLeftToRight
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("address")}
      />
      <TextField
        control={control}
        name="address"
        label={t("shop.checkout.address")}
        placeholder={t("shop.checkout.addressPlaceholder")}
        lengthLimit={MAX_ADDRESS_LENGTH}
        autoComplete="street-address"
        multiline
      />
      <TextField
        control={control}
        name="notes"
        label={t("shop.checkout.notes")}
        lengthLimit={MAX_ORDER_NOTES_LENGTH}
        isOptional
        multiline
      />
    </ScreenContent>
  );
}
