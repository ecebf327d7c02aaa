import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { TopBar } from "@/components/navigation/TopBar";
import type { TabStackScreenProps } from "@/components/navigation/types";
import { CashCard } from "@/components/shop/CashCard";
import { Button, Screen, ScreenContent, StatusView } from "@/components/ui";

/** On a shorter window the large picture would push the message out of view. */
const MIN_LARGE_PICTURE_WINDOW_HEIGHT = 760;

export function OrderConfirmationScreen({
  navigation,
  route: { params },
}: TabStackScreenProps<"OrderConfirmation">): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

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
        <CashCard order={params.order} label={t("shop.confirmation.cash")} />
        <StatusView
          pose="happy"
          size={height < MIN_LARGE_PICTURE_WINDOW_HEIGHT ? "compact" : "large"}
          title={t("shop.confirmation.thanks")}
          message={t("shop.confirmation.message")}
        />
      </ScreenContent>
    </Screen>
  );
}
