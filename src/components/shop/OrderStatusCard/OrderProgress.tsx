import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui";
import { listOrderSteps } from "@/helpers/shop/listOrderSteps";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";
import type { Order } from "@gharsa/domain";

import { OrderStepRow } from "../OrderStepRow";

import { useStyles } from "./styles";

export function OrderProgress({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const steps = listOrderSteps(order);

  return (
    <View
      accessible
      aria-label={t("shop.order.progress", {
        position: order.history.length,
        total: steps.length,
        status: t(`shop.statuses.${order.status}`),
      })}
      style={styles.progress}
    >
      <View style={styles.markers}>
        <OrderStepRow order={order} />
      </View>
      <View aria-hidden style={styles.labels}>
        {steps.map((step) => (
          <AppText
            key={step}
            variant="micro"
            color={step === order.status ? "text" : "textSecondary"}
            isCentered
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.label}
          >
            {t(`shop.statuses.${step}`)}
          </AppText>
        ))}
      </View>
    </View>
  );
}
