import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TopBar } from "@/components/navigation/TopBar";
import type { TabStackScreenProps } from "@/components/navigation/types";
import { BrowseShopButton } from "@/components/shop/BrowseShopButton";
import { CartChanges } from "@/components/shop/CartChanges";
import { DeliveryCard } from "@/components/shop/DeliveryCard";
import { Notice, Screen, ScreenContent, StatusView } from "@/components/ui";
import { useCartReview } from "@/hooks/shop/useCartReview";
import { useRefetchOnReturn } from "@/hooks/shop/useRefetchOnReturn";

import { CartFooter } from "./CartFooter";
import { CartLineCard } from "./CartLineCard";
import { PendingOrderNotice } from "./PendingOrderNotice";
import { styles } from "./styles";

export function CartScreen({
  route: { params },
}: TabStackScreenProps<"Cart">): ReactNode {
  const { t } = useTranslation();
  const { lines, changes, refreshProducts } = useCartReview();
  const isEmpty = lines.length === 0 && changes.length === 0;
  const currency = lines[0]?.product.currency;
  useRefetchOnReturn(refreshProducts);

  return (
    <Screen>
      <TopBar title={t("shop.cart.title")} />
      <ScreenContent
        onRefresh={refreshProducts}
        footer={!isEmpty && <CartFooter lines={lines} changes={changes} />}
      >
        <View style={styles.cards}>
          <PendingOrderNotice />
          {params.isReorderIncomplete && (
            <Notice tone="warning" message={t("shop.cart.incompleteReorder")} />
          )}
          {changes.length > 0 && <CartChanges changes={changes} />}
          {lines.map((line) => (
            <CartLineCard key={line.product.id} line={line} />
          ))}
          {currency && <DeliveryCard currency={currency} />}
        </View>
        {isEmpty && (
          <StatusView
            title={t("shop.cart.emptyTitle")}
            message={t("shop.cart.emptyMessage")}
          >
            <BrowseShopButton />
          </StatusView>
        )}
      </ScreenContent>
    </Screen>
  );
}
