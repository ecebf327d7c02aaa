import type { ShopRemote } from "@/helpers/firebase/createShopRemote";
import { SHOP_PAGE_SIZE } from "@/helpers/shop/filters";
import {
  buildOrderSearchKeys,
  buildProductSearchTerms,
  type DeliveryCity,
  isOrderOpen,
  LOW_STOCK_THRESHOLD,
  type Order,
  type Product,
} from "@gharsa/domain";

function slicePage<Item>(items: Item[], cursor: Item | null): Item[] {
  const startIndex = cursor ? items.indexOf(cursor) + 1 : 0;
  return items.slice(startIndex, startIndex + SHOP_PAGE_SIZE);
}

/** Filters the arrays that a test assigns to `data`, and keeps their order. */
export function createTestShopRemote() {
  const data = {
    products: [] as Product[],
    cities: [] as DeliveryCity[],
    orders: [] as Order[],
  };

  const remote: ShopRemote = {
    async fetchProductPage(filter, cursor) {
      const { active, category, catalogPlantId, searchTerms = [] } = filter;
      const products = data.products.filter((product) => {
        const terms = buildProductSearchTerms([product.nameAr, product.nameEn]);
        return (
          (!active || product.active) &&
          (!category || product.category === category) &&
          (!catalogPlantId || product.catalogPlantId === catalogPlantId) &&
          (!filter.isLowStock || product.stock <= LOW_STOCK_THRESHOLD) &&
          searchTerms.every((term) => terms[term])
        );
      });
      return slicePage(products, cursor);
    },
    async fetchOrderPage(filter, cursor) {
      const orders = data.orders.filter((order) => {
        if ("status" in filter) return order.status === filter.status;
        if ("userId" in filter) return order.userId === filter.userId;
        return buildOrderSearchKeys(order).includes(filter.searchKey);
      });
      return slicePage(orders, cursor);
    },
    fetchProductsById: async (productIds) =>
      data.products.filter(({ id }) => productIds.includes(id)),
    fetchDeliveryCities: async () => data.cities,
    fetchOrder: async (orderId) =>
      data.orders.find(({ id }) => id === orderId) ?? null,
    fetchOpenOrders: async () =>
      data.orders.filter(({ status }) => isOrderOpen(status)),
    fetchDeliveryAttempts: async ({ start, end }) =>
      data.orders.filter(
        ({ statusChangedAt }) =>
          statusChangedAt >= start && statusChangedAt < end
      ),
    countOrders: async (status) =>
      data.orders.filter((order) => order.status === status).length,
  };
  return { ...remote, data };
}
