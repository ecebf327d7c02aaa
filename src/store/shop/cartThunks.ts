import { hasErrorCode } from "@/helpers/errors/hasErrorCode";
import {
  readCart,
  type StoredCart,
  writeCart,
} from "@/helpers/shop/cartStorage";
import {
  addCartLine,
  type CartLimit,
  type CartLine,
  type DeliveryDetails,
  type Order,
} from "@gharsa/domain";

import type { AppThunk } from "../types";

import { selectCart, selectCartLines, setCart } from "./cartSlice";
import { shopApi } from "./shopApi";

export function loadCart(): AppThunk {
  return async (dispatch, _getState, { account }) => {
    dispatch(setCart(await readCart(account.uid)));
  };
}

export function updateCart(fields: Partial<StoredCart>): AppThunk {
  return (dispatch, getState, { account }) => {
    const cart = { ...selectCart(getState()), ...fields };
    dispatch(setCart(cart));
    return writeCart(account.uid, cart);
  };
}

/** Resolves with the limit that kept units out of the cart, or null. */
export function addToCart(line: CartLine): AppThunk<Promise<CartLimit | null>> {
  return async (dispatch, getState) => {
    const { lines, limit } = addCartLine(selectCartLines(getState()), line);
    await dispatch(updateCart({ lines }));
    return limit;
  };
}

export function setCartQuantity(productId: string, qty: number): AppThunk {
  return (dispatch, getState) => {
    const lines = selectCartLines(getState()).map((line) =>
      line.product.id === productId ? { ...line, qty } : line
    );
    return dispatch(updateCart({ lines }));
  };
}

export function removeFromCart(productId: string): AppThunk {
  return (dispatch, getState) => {
    const lines = selectCartLines(getState()).filter(
      ({ product }) => product.id !== productId
    );
    return dispatch(updateCart({ lines }));
  };
}

/** Adds the items at today's prices. Resolves with whether all of them fit. */
export function addOrderToCart({ items }: Order): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const products = await services.backend.shopRemote.fetchProductsById(
      items.map(({ productId }) => productId)
    );
    let isComplete = true;
    for (const { productId, qty } of items) {
      const product = products.find(({ id }) => id === productId);
      const limit = product && (await dispatch(addToCart({ product, qty })));
      if (!product || limit) isComplete = false;
    }
    return isComplete;
  };
}

/**
 * Stores the order id before the request, and repeats it until the server has
 * answered for that id. After a timeout or a restart, the same cart gets the
 * same order back, and a changed cart is told of that order by `orderIdUsed`.
 */
export function submitOrder(
  deliveryDetails: DeliveryDetails,
  displayedTotal: Pick<Order, "totalMinor" | "currency">
): AppThunk<Promise<Order>> {
  return async (dispatch, getState, { services }) => {
    const cart = selectCart(getState());
    const orderId = cart.pendingOrderId ?? services.createUuid();
    const request = {
      ...deliveryDetails,
      orderId,
      items: cart.lines.map(({ product, qty }) => ({
        productId: product.id,
        qty,
      })),
      expectedTotalMinor: displayedTotal.totalMinor,
      expectedCurrency: displayedTotal.currency,
    };
    await dispatch(updateCart({ deliveryDetails, pendingOrderId: orderId }));
    try {
      const order = await dispatch(
        shopApi.endpoints.placeOrder.initiate(request)
      ).unwrap();
      // A line may have been added while the request was in flight.
      const lines = selectCartLines(getState()).filter(({ product }) =>
        order.items.every(({ productId }) => productId !== product.id)
      );
      await dispatch(updateCart({ lines, pendingOrderId: null }));
      return order;
    } catch (error) {
      if (hasErrorCode(error, "orderIdUsed")) {
        await dispatch(updateCart({ pendingOrderId: null }));
      }
      throw error;
    }
  };
}
