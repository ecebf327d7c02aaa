import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { EMPTY_CART, type StoredCart } from "@/helpers/shop/cartStorage";
import { countUnits } from "@gharsa/domain";

export const cartSlice = createSlice({
  name: "cart",
  initialState: EMPTY_CART,
  reducers: {
    setCart: (_state, { payload }: PayloadAction<StoredCart>) => payload,
  },
  selectors: {
    selectCart: (state) => state,
    selectCartLines: (state) => state.lines,
    selectCartUnitCount: (state) => countUnits(state.lines),
    selectCartQuantity: ({ lines }, productId: string) =>
      lines.find(({ product }) => product.id === productId)?.qty ?? 0,
    selectDeliveryDetails: (state) => state.deliveryDetails,
    selectPendingOrderId: (state) => state.pendingOrderId,
  },
});

export const { setCart } = cartSlice.actions;

export const {
  selectCart,
  selectCartLines,
  selectCartUnitCount,
  selectCartQuantity,
  selectDeliveryDetails,
  selectPendingOrderId,
} = cartSlice.selectors;
