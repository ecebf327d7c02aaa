import { joinAuthors, joinCaseDetails } from "@/helpers/community/joinDetails";
import type {
  QueueCase,
  TimeCursor,
  WithAuthor,
} from "@/helpers/community/types";
import type { ReportStatus, Suspension } from "@gharsa/domain";

import { createPagingOptions, createQueryFunction } from "../api";

import { COMMUNITY_PAGE_SIZE, communityApi } from "./communityApi";

export const moderationApi = communityApi.injectEndpoints({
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
  }),
});

export const {
  useGetModerationCasesInfiniteQuery,
  useGetSuspensionsInfiniteQuery,
} = moderationApi;
