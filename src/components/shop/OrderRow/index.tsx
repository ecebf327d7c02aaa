import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppPressable, AppText, Card, Tag } from "@/components/ui";
import { formatMoney, formatOrderNumber } from "@/helpers/shop/formatShop";
import { useInstantFormatter } from "@/hooks/shop/useInstantFormatter";
import type { Order } from "@gharsa/domain";

import { ORDER_STATUS_STYLES } from "../orderStatusStyles";
import { ProductPicture } from "../ProductPicture";

import { styles } from "./styles";

interface OrderRowProps {
  order: Order;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function OrderRow({
  order,
  title,
  subtitle,
  onPress,
}: OrderRowProps): ReactNode {
  const { t } = useTranslation();
  const formatInstant = useInstantFormatter();
  const [firstItem] = order.items;

  return (
    <AppPressable onPress={() => onPress()}>
      <Card style={styles.card}>
        <View style={styles.line}>
          <AppText variant="subheading">
            {formatOrderNumber(order.number)}
          </AppText>
          <View>
            <Tag
              {...ORDER_STATUS_STYLES[order.status]}
              label={t(`shop.statuses.${order.status}`)}
            />
          </View>
        </View>
        <View style={styles.body}>
          {firstItem && (
            <ProductPicture product={firstItem} photoUrl={firstItem.photoUrl} />
          )}
          <View style={styles.texts}>
            <AppText variant="label" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          </View>
        </View>
        <View style={styles.line}>
          <AppText variant="caption" color="textSecondary">
            {formatInstant(order.createdAt)}
          </AppText>
          <AppText variant="labelStrong" color="primary">
            {formatMoney(t, order.totalMinor, order.currency)}
          </AppText>
        </View>
      </Card>
    </AppPressable>
  );
}
