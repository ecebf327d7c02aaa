import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TopBar } from "@/components/navigation/TopBar";
import type { MainScreenProps } from "@/components/navigation/types";
import { Button, Screen, SegmentedControl } from "@/components/ui";
import { useBottomInset } from "@/hooks/ui/useBottomInset";
import { useGetDeliveryCitiesQuery } from "@/store/shop/shopApi";
import type { Currency } from "@gharsa/domain";

import { CityList } from "./CityList";
import { OrderList } from "./OrderList";
import { ProductList } from "./ProductList";
import { useStyles } from "./styles";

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
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("orders");
  const { data: cities } = useGetDeliveryCitiesQuery();
  const currency =
    cities?.find(({ active }) => active)?.currency ?? DEFAULT_CURRENCY;

  return (
    <Screen>
      <TopBar title={t("shop.console.title")} />
      <View style={styles.control}>
        <SegmentedControl
          role="tab"
          options={SECTIONS.map((value) => ({
            value,
            label: t(`shop.console.sections.${value}`),
          }))}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === "orders" && <OrderList />}
      {section === "products" && <ProductList />}
      {section === "cities" && <CityList />}
      {section !== "orders" && (
        <View style={[styles.footer, { marginBottom: bottomInset }]}>
          <Button
            icon="add"
            label={t(`shop.console.${section}.add`)}
            onPress={() =>
              navigation.navigate(EDITOR_ROUTES[section], { currency })
            }
          />
        </View>
      )}
    </Screen>
  );
}
