import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TopBar } from "@/components/navigation/TopBar";
import type { MainScreenProps } from "@/components/navigation/types";
import {
  QueryFallback,
  Screen,
  ScreenContent,
  SkeletonList,
} from "@/components/ui";
import { useDeliveryCities } from "@/hooks/shop/useDeliveryCities";
import type { Order } from "@gharsa/domain";

import { CheckoutForm } from "./CheckoutForm";

export function CheckoutScreen({
  navigation,
  route: {
    params: { currency },
  },
}: MainScreenProps<"Checkout">): ReactNode {
  const { t } = useTranslation();
  const { query, cities, homeCity, homeCityName } = useDeliveryCities();

  /** Replaces the Store tab's stack, so that Back does not open the empty cart. */
  function showConfirmation(order: Order): void {
    const routes = [
      { name: "Shop" },
      { name: "OrderConfirmation", params: { order } },
    ];
    navigation.popTo("Tabs", {
      screen: "ShopTab",
      params: { state: { routes } },
    });
  }

  return (
    <Screen>
      <TopBar title={t("shop.checkout.title")} />
      {cities ? (
        <CheckoutForm
          currency={currency}
          servedCities={cities.filter(
            (city) => city.active && city.currency === currency
          )}
          homeCityId={homeCity?.id}
          homeCityName={homeCityName}
          onPlaced={showConfirmation}
        />
      ) : (
        <ScreenContent>
          <QueryFallback
            query={query}
            skeleton={<SkeletonList heights={[208, 284, 200]} />}
          />
        </ScreenContent>
      )}
    </Screen>
  );
}
