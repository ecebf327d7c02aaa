import { fetchGardeners, joinAuthors } from "@/helpers/community/joinDetails";
import type {
  FollowListItem,
  FollowRelation,
  Gardener,
  Membership,
} from "@/helpers/community/types";
import type { PublicProfile } from "@gharsa/domain";

import { createPagingOptions, createQueryFunction } from "../api";
import type { AppThunk } from "../types";

import { COMMUNITY_PAGE_SIZE, communityApi } from "./communityApi";

export const gardenerApi = communityApi.injectEndpoints({
  endpoints: (builder) => ({
    getGardenerProfile: builder.query<PublicProfile | null, string>({
      queryFn: createQueryFunction(async (uid, { services }) => {
        const [profile] = await services.backend.communityRemote.fetchProfiles([
          uid,
        ]);
        return profile ?? null;
      }),
    }),
    getActiveGardeners: builder.query<PublicProfile[], void>({
      queryFn: createQueryFunction((_argument, { services }) =>
        services.backend.communityRemote.fetchActiveProfiles(
          COMMUNITY_PAGE_SIZE
        )
      ),
    }),
    getFollowList: builder.infiniteQuery<
      FollowListItem[],
      { uid: string; relation: FollowRelation },
      FollowListItem | null
    >({
      queryFn: createQueryFunction(
        async ({ queryArg, pageParam }, { services }) => {
          const remote = services.backend.communityRemote;
          const uids = await remote.fetchFollowIds(
            queryArg.uid,
            queryArg.relation,
            {
              cursor: pageParam?.userId ?? null,
              pageSize: COMMUNITY_PAGE_SIZE,
            }
          );
          return joinAuthors(
            remote,
            uids.map((userId) => ({ userId }))
          );
        }
      ),
      infiniteQueryOptions: createPagingOptions(COMMUNITY_PAGE_SIZE),
    }),
    getFollowedIds: builder.query<string[], void>({
      queryFn: createQueryFunction((_argument, { account, services }) =>
        services.backend.communityRemote.fetchFollowIds(
          account.uid,
          "following"
        )
      ),
      keepUnusedDataFor: Infinity,
    }),
    getBlockedIds: builder.query<string[], void>({
      queryFn: createQueryFunction((_argument, { account, services }) =>
        services.backend.communityRemote.fetchBlockedIds(account.uid)
      ),
      keepUnusedDataFor: Infinity,
    }),
    getBlockedGardeners: builder.query<Gardener[], void>({
      queryFn: createQueryFunction(async (_argument, { account, services }) => {
        const remote = services.backend.communityRemote;
        return fetchGardeners(
          remote,
          await remote.fetchBlockedIds(account.uid)
        );
      }),
    }),
    getMembership: builder.query<Membership, void>({
      queryFn: createQueryFunction((_argument, { account, services }) =>
        services.backend.communityRemote.fetchMembership(account.uid)
      ),
      keepUnusedDataFor: Infinity,
    }),
  }),
});

/** Triggers write the counts after a delay, so a refetch could miss a change. */
export function adjustProfileCount(
  uid: string,
  field: "postCount" | "followerCount" | "followingCount",
  delta: number
): AppThunk<unknown> {
  return gardenerApi.util.updateQueryData(
    "getGardenerProfile",
    uid,
    (profile) => {
      if (profile) profile[field] = Math.max(0, profile[field] + delta);
    }
  );
}

export function acceptCommunityRules(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await services.backend.callFunction("acceptCommunityRules", {});
    dispatch(
      gardenerApi.util.updateQueryData(
        "getMembership",
        undefined,
        (membership) => {
          membership.hasAcceptedRules = true;
        }
      )
    );
  };
}

export const {
  useGetActiveGardenersQuery,
  useGetBlockedGardenersQuery,
  useGetBlockedIdsQuery,
  useGetFollowedIdsQuery,
  useGetFollowListInfiniteQuery,
  useGetGardenerProfileQuery,
  useGetMembershipQuery,
} = gardenerApi;
