import type { CallableInput } from "@gharsa/domain";

import { communityApi, createCallableQuery } from "./communityApi";

export const { useCreateReportMutation } = communityApi.injectEndpoints({
  endpoints: (builder) => ({
    createReport: builder.mutation<null, CallableInput<"createReport">>({
      queryFn: createCallableQuery("createReport"),
    }),
  }),
});
