import { MAX_OPEN_ORDERS } from "@gharsa/domain";

export const shopErrors = {
  totalChanged: "The total has changed, so nothing was ordered yet.",
  stockInsufficient: "There is not enough stock for this order.",
  orderIdUsed: "An earlier attempt went through. Check your orders.",
  productUnavailable: "One of these products is no longer sold.",
  cityNotServed: "We no longer deliver to that city. Choose another.",
  currencyMismatch: "These products cannot be paid in that city’s currency.",
  tooManyOpenOrders: `You have ${MAX_OPEN_ORDERS} orders under way. Order again once one is delivered or cancelled.`,
  orderNotFound: "This order could not be found.",
  orderStatusChanged:
    "This order has just moved to another status, so nothing was changed.",
  productPhotoMissing:
    "One of the photos no longer exists. Remove it and add it again.",
  stockBelowZero: "You cannot remove more than is in stock.",
  adjustmentIdUsed:
    "Your earlier adjustment was saved. To make another, close this form and open it again.",
  cityNameTaken: "This city is already on the list. Edit that one instead.",
} as const;
