import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { MainScreenProps } from "@/components/navigation/types";
import { ConsoleScreen } from "@/components/staff/ConsoleScreen";
import { useGetDeliveryCitiesQuery } from "@/store/shop/shopApi";
import type { Currency } from "@gharsa/domain";

import { CityList } from "./CityList";
import { OrderList } from "./OrderList";
import { ProductList } from "./ProductList";

const SECTIONS = ["orders", "products", "cities"] as const;
const EDITOR_ROUTES = {
  products: "ProductEditor",
  cities: "DeliveryCityEditor",
} as const;
const DEFAULT_CURRENCY: Currency = "EGP";

export function ShopConsoleScreen({
  navigation,
}: MainScreenProps<"ShopConsole">): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("orders");
  const { data: cities } = useGetDeliveryCitiesQuery();
  const currency =
    cities?.find(({ active }) => active)?.currency ?? DEFAULT_CURRENCY;

  return (
    <ConsoleScreen
      title={t("shop.console.title")}
      sections={SECTIONS.map((value) => ({
        value,
        label: t(`shop.console.sections.${value}`),
      }))}
      section={section}
      onSectionChange={setSection}
      addAction={
        section === "orders"
          ? null
          : {
              label: t(`shop.console.${section}.add`),
              onPress: () =>
                navigation.navigate(EDITOR_ROUTES[section], { currency }),
            }
      }
    >
      {section === "orders" && <OrderList />}
      {section === "products" && <ProductList />}
      {section === "cities" && <CityList />}
    </ConsoleScreen>
  );
}
