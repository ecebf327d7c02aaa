import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui";

/** Opens the product grid from a screen in any tab. */
export function BrowseShopButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="bag-handle-outline"
      label={t("shop.browse")}
      onPress={() =>
        navigation.navigate("Tabs", {
          screen: "ShopTab",
          params: { screen: "Shop", pop: true },
        })
      }
    />
  );
}
