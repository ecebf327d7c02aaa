import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TopBar } from "@/components/navigation/TopBar";
import type { TabStackScreenProps } from "@/components/navigation/types";
import { CashCard } from "@/components/shop/CashCard";
import { OrderRecipient } from "@/components/shop/OrderRecipient";
import { Button, Screen, ScreenContent, StatusView } from "@/components/ui";

export function OrderConfirmationScreen({
  navigation,
  route: { params },
}: TabStackScreenProps<"OrderConfirmation">): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <TopBar dismissType="close" title={t("shop.confirmation.title")} />
      <ScreenContent
        footer={
          <Button
            label={t("shop.confirmation.track")}
            onPress={() => navigation.replace("Order", params)}
          />
        }
      >
        <StatusView
          pose="happy"
          size="compact"
          title={t("shop.confirmation.thanks")}
          message={t("shop.confirmation.message")}
        />
        <CashCard order={params.order} label={t("shop.confirmation.cash")} />
        <OrderRecipient order={params.order} />
      </ScreenContent>
    </Screen>
  );
}
