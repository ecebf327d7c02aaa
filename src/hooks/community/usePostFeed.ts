import { skipToken } from "@reduxjs/toolkit/query";

import type { FeedPost, PostFilter } from "@/helpers/community/types";
import { useGetPostsInfiniteQuery } from "@/store/community/postApi";
import { selectAccount } from "@/store/profile/profileSlice";

import { useAppSelector } from "../useAppStore";

import { combineStatuses } from "./combineStatuses";
import { useFollowedIds } from "./useRelations";
import { type ListResult, useUnblockedItems } from "./useUnblockedItems";

export type FeedSource =
  | { type: "all" }
  | { type: "following" }
  | { type: "challenge"; challengeId: string }
  | { type: "gardener"; uid: string };

function getPostFilter(
  source: FeedSource,
  viewerId: string,
  followedIds: string[] | undefined
): PostFilter | typeof skipToken {
  switch (source.type) {
    case "all":
      return {};
    case "following":
      return followedIds
        ? { authorIds: [viewerId, ...followedIds] }
        : skipToken;
    case "challenge":
      return { challengeId: source.challengeId };
    case "gardener":
      return {
        authorIds: [source.uid],
        includesHidden: source.uid === viewerId,
      };
  }
}

export function usePostFeed(source: FeedSource): ListResult<FeedPost> {
  const { uid } = useAppSelector(selectAccount);
  const followedIdsQuery = useFollowedIds({
    skip: source.type !== "following",
  });
  const filter = getPostFilter(source, uid, followedIdsQuery.data);
  const { query, items } = useUnblockedItems(useGetPostsInfiniteQuery(filter));

  return {
    query:
      filter === skipToken ? combineStatuses(followedIdsQuery, query) : query,
    items,
  };
}
