import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, IconButton } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCartUnitCount } from "@/store/shop/cartSlice";

import { useStyles } from "./styles";

export function CartButton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const unitCount = useAppSelector(selectCartUnitCount);
  const units = t("shop.unitCount", { count: unitCount });

  return (
    <View>
      <IconButton
        icon="cart-outline"
        label={t("shop.cart.open", { units })}
        onPress={() => navigation.navigate("Cart", {})}
      />
      {unitCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="micro" color="onPrimary" allowFontScaling={false}>
            {unitCount}
          </AppText>
        </View>
      )}
    </View>
  );
}
