import { getUserPath, HOUR_MS, type ShopResponses } from "@gharsa/domain";

import { type Callable, defineCallable } from "../callables/defineCallable";
import type { FunctionDependencies } from "../dependencies";

import { adjustStock } from "./adjustStock";
import { changeOrderStatus } from "./changeOrderStatus";
import { placeOrder } from "./placeOrder";
import { saveDeliveryCity } from "./saveDeliveryCity";
import { saveProduct } from "./saveProduct";

const BUYER_ACCESS = {
  access: "signedIn",
  limit: { maxRequests: 60, windowMs: HOUR_MS },
} as const;

const OPERATOR_ACCESS = {
  access: "store",
  limit: { maxRequests: 2000, windowMs: HOUR_MS },
} as const;

type ShopFunctions = { [Name in keyof ShopResponses]: Callable<Name> };

export function createShopFunctions(
  dependencies: FunctionDependencies
): ShopFunctions {
  return {
    placeOrder: defineCallable(dependencies, {
      name: "placeOrder",
      ...BUYER_ACCESS,
      handleRequest: (request, uid) => placeOrder(dependencies, request, uid),
    }),

    cancelOrder: defineCallable(dependencies, {
      name: "cancelOrder",
      ...BUYER_ACCESS,
      handleRequest: (request, uid) =>
        changeOrderStatus(
          dependencies,
          { ...request, status: "cancelled", cashCollectedMinor: null },
          { role: "buyer", uid }
        ),
    }),

    updateOrderStatus: defineCallable(dependencies, {
      name: "updateOrderStatus",
      ...OPERATOR_ACCESS,
      async handleRequest(request, uid) {
        const user = await dependencies.firestore.doc(getUserPath(uid)).get();
        return changeOrderStatus(dependencies, request, {
          role: "operator",
          uid,
          name: user.get("displayName") ?? null,
        });
      },
    }),

    saveProduct: defineCallable(dependencies, {
      name: "saveProduct",
      ...OPERATOR_ACCESS,
      handleRequest: (request, uid) => saveProduct(dependencies, request, uid),
    }),

    adjustStock: defineCallable(dependencies, {
      name: "adjustStock",
      ...OPERATOR_ACCESS,
      handleRequest: (request, uid) => adjustStock(dependencies, request, uid),
    }),

    saveDeliveryCity: defineCallable(dependencies, {
      name: "saveDeliveryCity",
      ...OPERATOR_ACCESS,
      handleRequest: (city) => saveDeliveryCity(dependencies, city),
    }),
  };
}
