import {
  type OrderFilter,
  type ProductFilter,
  SHOP_PAGE_SIZE,
} from "@/helpers/shop/filters";
import type {
  CallableInput,
  DeliveryCity,
  Order,
  Product,
} from "@gharsa/domain";

import { api, createPagingOptions, createQueryFunction } from "../api";

export const shopApi = api
  .enhanceEndpoints({ addTagTypes: ["Product", "DeliveryCity", "Order"] })
  .injectEndpoints({
    endpoints: (builder) => ({
      getProducts: builder.infiniteQuery<
        Product[],
        ProductFilter,
        Product | null
      >({
        queryFn: createQueryFunction(({ queryArg, pageParam }, { services }) =>
          services.backend.shopRemote.fetchProductPage(queryArg, pageParam)
        ),
        infiniteQueryOptions: createPagingOptions(SHOP_PAGE_SIZE),
        providesTags: ["Product"],
      }),

      getProductsById: builder.query<Product[], string[]>({
        queryFn: createQueryFunction((productIds, { services }) =>
          services.backend.shopRemote.fetchProductsById(productIds)
        ),
        providesTags: ["Product"],
        // An older result could report a price change that never happened.
        keepUnusedDataFor: 0,
      }),

      getDeliveryCities: builder.query<DeliveryCity[], void>({
        queryFn: createQueryFunction((_argument, { services }) =>
          services.backend.shopRemote.fetchDeliveryCities()
        ),
        providesTags: ["DeliveryCity"],
      }),

      getOrders: builder.infiniteQuery<Order[], OrderFilter, Order | null>({
        queryFn: createQueryFunction(({ queryArg, pageParam }, { services }) =>
          services.backend.shopRemote.fetchOrderPage(queryArg, pageParam)
        ),
        infiniteQueryOptions: createPagingOptions(SHOP_PAGE_SIZE),
        providesTags: ["Order"],
      }),

      getOrder: builder.query<Order | null, string>({
        queryFn: createQueryFunction((orderId, { services }) =>
          services.backend.shopRemote.fetchOrder(orderId)
        ),
        providesTags: ["Order"],
      }),

      getOpenOrders: builder.query<Order[], void>({
        queryFn: createQueryFunction((_argument, { account, services }) =>
          services.backend.shopRemote.fetchOpenOrders(account.uid)
        ),
        providesTags: ["Order"],
      }),

      placeOrder: builder.mutation<Order, CallableInput<"placeOrder">>({
        queryFn: createQueryFunction((request, { services }) =>
          services.backend.callFunction("placeOrder", request)
        ),
        // A refusal usually means that a price, a stock or a fee has changed.
        invalidatesTags: (_order, error) =>
          error ? ["Order", "Product", "DeliveryCity"] : ["Order"],
      }),

      cancelOrder: builder.mutation<Order, string>({
        queryFn: createQueryFunction((orderId, { services }) =>
          services.backend.callFunction("cancelOrder", {
            orderId,
            expectedStatus: "placed",
          })
        ),
        invalidatesTags: ["Order"],
      }),
    }),
  });

export const {
  useGetProductsInfiniteQuery,
  useGetProductsByIdQuery,
  useGetDeliveryCitiesQuery,
  useGetOrdersInfiniteQuery,
  useGetOrderQuery,
  useGetOpenOrdersQuery,
  useCancelOrderMutation,
} = shopApi;
