import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Icon } from "@/components/ui";
import { formatMoney, formatOrderNumber } from "@/helpers/shop/formatShop";
import type { Order } from "@gharsa/domain";

import { useStyles } from "./styles";

interface CashCardProps {
  order: Order;
  /** Says what to do with the order's total. */
  label: string;
}

export function CashCard({ order, label }: CashCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible style={styles.card}>
      <View style={styles.labelRow}>
        <Icon name="cash-outline" color="heroHighlight" />
        <AppText variant="bodySmall" color="onHero" style={styles.label}>
          {label}
        </AppText>
      </View>
      <AppText variant="title" color="onHero">
        {formatMoney(t, order.totalMinor, order.currency)}
      </AppText>
      <AppText variant="label" color="heroHighlight">
        {t("shop.order.title", { number: formatOrderNumber(order.number) })}
      </AppText>
    </View>
  );
}
