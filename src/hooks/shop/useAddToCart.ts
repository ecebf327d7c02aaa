import * as Haptics from "expo-haptics";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { showToast } from "@/components/ui";
import { formatCartLimit } from "@/helpers/shop/formatShop";
import { addToCart } from "@/store/shop/cartThunks";
import type { CartLine } from "@gharsa/domain";

import { useAppDispatch } from "../useAppStore";

/** Adds a line to the cart, and says why in a toast if a limit applied. */
export function useAddToCart(): (line: CartLine) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return async (line) => {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    const limit = await dispatch(addToCart(line));
    if (limit) {
      await showToast({
        icon: "information-circle",
        message: formatCartLimit(t, limit, line.product),
      });
    } else {
      AccessibilityInfo.announceForAccessibility(t("shop.product.added"));
    }
  };
}
