import { joinAuthors, joinCaseDetails } from "@/helpers/community/joinDetails";
import type {
  QueueCase,
  TimeCursor,
  WithAuthor,
} from "@/helpers/community/types";
import type {
  CallableInput,
  CommunityResponses,
  ReportStatus,
  Suspension,
} from "@gharsa/domain";

import { createPagingOptions, createQueryFunction } from "../api";

import { COMMUNITY_PAGE_SIZE, communityApi } from "./communityApi";

function createCallableQuery<Name extends keyof CommunityResponses>(
  name: Name
): ReturnType<typeof createQueryFunction<CallableInput<Name>, null>> {
  return createQueryFunction((input, { services }) =>
    services.backend.callFunction(name, input)
  );
}

/** For `invalidatesTags`: a refetch after a failure would fail too. */
function invalidateOnSuccess<const Tag>(
  ...tags: Tag[]
): (result: unknown, error: unknown) => Tag[] {
  return (_result, error) => (error ? [] : tags);
}

export const {
  useCreateReportMutation,
  useGetModerationCasesInfiniteQuery,
  useGetSuspensionsInfiniteQuery,
  useResolveReportsMutation,
  useSetSuspensionMutation,
} = communityApi.injectEndpoints({
  endpoints: (builder) => ({
    getModerationCases: builder.infiniteQuery<
      QueueCase[],
      ReportStatus,
      TimeCursor | null
    >({
      queryFn: createQueryFunction(
        async ({ queryArg: status, pageParam }, { services }) => {
          const remote = services.backend.communityRemote;
          const cases = await remote.fetchCases(status, {
            cursor: pageParam,
            pageSize: COMMUNITY_PAGE_SIZE,
          });
          return joinCaseDetails(remote, cases);
        }
      ),
      infiniteQueryOptions: createPagingOptions(COMMUNITY_PAGE_SIZE),
      providesTags: ["Moderation"],
    }),
    getSuspensions: builder.infiniteQuery<
      WithAuthor<Suspension>[],
      void,
      TimeCursor | null
    >({
      queryFn: createQueryFunction(async ({ pageParam }, { services }) => {
        const remote = services.backend.communityRemote;
        const suspensions = await remote.fetchSuspensions({
          cursor: pageParam,
          pageSize: COMMUNITY_PAGE_SIZE,
        });
        return joinAuthors(remote, suspensions);
      }),
      infiniteQueryOptions: createPagingOptions(COMMUNITY_PAGE_SIZE),
      providesTags: ["Moderation"],
    }),
    createReport: builder.mutation<null, CallableInput<"createReport">>({
      queryFn: createCallableQuery("createReport"),
    }),
    resolveReports: builder.mutation<null, CallableInput<"resolveReports">>({
      queryFn: createCallableQuery("resolveReports"),
      invalidatesTags: invalidateOnSuccess("Moderation", "Posts", "Comments"),
    }),
    setSuspension: builder.mutation<null, CallableInput<"setSuspension">>({
      queryFn: createCallableQuery("setSuspension"),
      invalidatesTags: invalidateOnSuccess("Moderation"),
    }),
  }),
});
