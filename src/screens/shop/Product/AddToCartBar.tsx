import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Button, Notice, Stepper } from "@/components/ui";
import { formatCartLimit } from "@/helpers/shop/formatShop";
import { useAddToCart } from "@/hooks/shop/useAddToCart";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectCartQuantity } from "@/store/shop/cartSlice";
import { getMaxQuantity, getQuantityLimit, type Product } from "@gharsa/domain";

import { useStyles } from "./styles";

export function AddToCartBar({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const addProduct = useAddToCart();
  const cartQuantity = useAppSelector((state) =>
    selectCartQuantity(state, product.id)
  );
  const [chosenQuantity, setChosenQuantity] = useState(1);
  const maxQuantity = getMaxQuantity(product);
  const maxAddedQuantity = Math.max(1, maxQuantity - cartQuantity);
  const qty = Math.min(chosenQuantity, maxAddedQuantity);

  if (maxQuantity === 0) {
    const reason = product.active ? "soldOut" : "unavailable";
    return <Notice message={t(`shop.product.${reason}`)} />;
  }
  return (
    <>
      {cartQuantity > 0 && (
        <Notice
          tone="primary"
          icon="cart"
          message={t("shop.product.inCart", { qty: cartQuantity })}
          action={{
            label: t("shop.product.viewCart"),
            onPress: () => navigation.navigate("Cart", {}),
          }}
        />
      )}
      {qty === maxAddedQuantity && (
        <AppText variant="caption" color="warning">
          {formatCartLimit(t, getQuantityLimit(product), product)}
        </AppText>
      )}
      <View style={styles.addRow}>
        <Stepper
          value={qty}
          valueText={String(qty)}
          minimum={1}
          maximum={maxAddedQuantity}
          onChange={setChosenQuantity}
        />
        <Button
          label={t("shop.product.add")}
          isDisabled={cartQuantity >= maxQuantity}
          onPress={() => addProduct({ product, qty })}
          style={styles.addButton}
        />
      </View>
    </>
  );
}
