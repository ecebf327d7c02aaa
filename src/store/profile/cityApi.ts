import type { City } from "@gharsa/domain";

import { api, createQueryFunction } from "../api";

export const { useSearchCitiesQuery } = api.injectEndpoints({
  endpoints: (builder) => ({
    searchCities: builder.query<City[], string>({
      queryFn: createQueryFunction(async (query, { services: { backend } }) => {
        const { cities } = await backend.callFunction("searchCities", {
          query,
        });
        return cities;
      }),
    }),
  }),
});
