import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";

import { ScreenContent } from "@/components/ui";
import { useCartReview } from "@/hooks/shop/useCartReview";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectProfile } from "@/store/profile/profileSlice";
import { selectDeliveryDetails } from "@/store/shop/cartSlice";
import { updateCart } from "@/store/shop/cartThunks";
import {
  createCheckoutFormSchema,
  type Currency,
  type DeliveryCity,
  type Order,
} from "@gharsa/domain";
import { zodResolver } from "@gharsa/libraries/zodResolver";

import { CheckoutFooter } from "./CheckoutFooter";
import { DeliveryFields } from "./DeliveryFields";
import { OrderSummary } from "./OrderSummary";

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
  const cityId = useWatch({ control: form.control, name: "cityId" });
  const city = servedCities.find(({ id }) => id === cityId);
  const cart = useCartReview();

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
          cart={cart}
          currency={currency}
          city={city}
          onPlaced={onPlaced}
        />
      }
    >
      <OrderSummary lines={cart.lines} currency={currency} city={city} />
      <DeliveryFields
        form={form}
        servedCities={servedCities}
        homeCityName={homeCityName}
      />
    </ScreenContent>
  );
}
