import {
  type DeliverySummary,
  type InstantRange,
  type OrderStatus,
  summarizeDeliveries,
} from "@gharsa/domain";

import { createQueryFunction } from "../api";

import { shopApi } from "./shopApi";

/** New orders appear while the console stays open. */
export const CONSOLE_POLLING = { pollingInterval: 60_000 };

export const { useGetOrderCountQuery, useGetDeliverySummaryQuery } =
  shopApi.injectEndpoints({
    endpoints: (builder) => ({
      getOrderCount: builder.query<number, OrderStatus>({
        queryFn: createQueryFunction((status, { services }) =>
          services.backend.shopRemote.countOrders(status)
        ),
        providesTags: ["Order"],
      }),

      getDeliverySummary: builder.query<DeliverySummary, InstantRange>({
        queryFn: createQueryFunction(async (range, { services }) =>
          summarizeDeliveries(
            await services.backend.shopRemote.fetchDeliveryAttempts(range)
          )
        ),
        providesTags: ["Order"],
      }),
    }),
  });
