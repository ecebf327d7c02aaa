import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProductPicture } from "@/components/shop/ProductPicture";
import { AppText, Card, IconButton, ListRow, Stepper } from "@/components/ui";
import { formatCartLimit, formatMoney } from "@/helpers/shop/formatShop";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useUndoableAction } from "@/hooks/ui/useUndoableAction";
import { useAppDispatch } from "@/hooks/useAppStore";
import {
  addToCart,
  removeFromCart,
  setCartQuantity,
} from "@/store/shop/cartThunks";
import {
  type CartLine,
  getLocalizedField,
  getMaxQuantity,
  getQuantityLimit,
} from "@gharsa/domain";

import { styles } from "./styles";

export function CartLineCard({ line }: { line: CartLine }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runUndoable = useUndoableAction();
  const { product, qty } = line;
  const name = getLocalizedField(product, "name", useLanguage());
  const maxQuantity = getMaxQuantity(product);

  function removeLine(): Promise<void> {
    return runUndoable({
      applyChange: () => dispatch(removeFromCart(product.id)),
      revertChange: () => dispatch(addToCart(line)),
      message: t("shop.cart.removed", { name }),
    });
  }

  return (
    <Card isList>
      <ListRow
        leading={
          <ProductPicture product={product} photoUrl={product.photos[0]} />
        }
        title={name}
        subtitle={t("shop.cart.unitPrice", {
          price: formatMoney(t, product.priceMinor, product.currency),
        })}
        trailing={
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={t("shop.cart.remove", { name })}
            onPress={removeLine}
          />
        }
      />
      <View style={styles.quantityRow}>
        <Stepper
          value={qty}
          valueText={String(qty)}
          minimum={1}
          maximum={maxQuantity}
          onChange={(value) => dispatch(setCartQuantity(product.id, value))}
        />
        <AppText variant="subheading" color="primary">
          {formatMoney(t, product.priceMinor * qty, product.currency)}
        </AppText>
        {qty >= maxQuantity && (
          <AppText variant="caption" color="warning" style={styles.limit}>
            {formatCartLimit(t, getQuantityLimit(product), product)}
          </AppText>
        )}
      </View>
    </Card>
  );
}
