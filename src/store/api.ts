import { createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";

import type { SessionContext } from "./types";

/** Each area adds its tags and endpoints to this one cache. */
export const api = createApi({
  baseQuery: fakeBaseQuery<unknown>(),
  // The default waits for every request, so a slow network would delay the
  // refresh of a list that is read from SQLite.
  invalidationBehavior: "immediately",
  refetchOnFocus: true,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

type QueryFunction<Argument, Result> = (
  argument: Argument,
  queryApi: { extra: unknown }
) => Promise<{ data: Result } | { error: unknown }>;

/** Adapts a request that resolves or rejects to RTK Query's `queryFn`. */
export function createQueryFunction<Argument, Result>(
  request: (argument: Argument, context: SessionContext) => Promise<Result>
): QueryFunction<Argument, Result> {
  return async (argument, { extra }) => {
    try {
      return { data: await request(argument, extra as SessionContext) };
    } catch (error) {
      return { error };
    }
  };
}

/** Paging for an infinite query whose cursor is the last item of a full page. */
export function createPagingOptions<Item>(pageSize: number): {
  initialPageParam: null;
  getNextPageParam: (page: Item[]) => Item | undefined;
} {
  return {
    initialPageParam: null,
    getNextPageParam: (page) => page[pageSize - 1],
  };
}
