import type { Currency, DeliveryCity, Order, Product } from "@gharsa/domain";

// A screen draws the record in its parameters at once, and then refetches it.
export type ShopTabRoutes = {
  Shop: undefined;
  Product: { product: Product };
  Cart: { isReorderIncomplete?: boolean };
  OrderConfirmation: { order: Order };
  MyOrders: undefined;
  Order: { order: Order };
};

export type ShopMainRoutes = {
  Checkout: { currency: Currency };
  ShopConsole: undefined;
  StaffOrder: { order: Order };
  CashCollection: { order: Order };
  ProductEditor: { product?: Product; currency: Currency };
  StockAdjustment: { product: Product };
  DeliveryCityEditor: { city?: DeliveryCity; currency: Currency };
};
