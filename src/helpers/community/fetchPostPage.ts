import type { Post } from "@gharsa/domain";

import { splitForInQueries } from "./inQueries";
import type {
  CommunityRemote,
  PageRequest,
  PostFilter,
  TimeCursor,
} from "./types";

/** The first round reads about this many pages, spread over all the groups. */
const FIRST_ROUND_PAGE_COUNT = 3;

/** Firestore's order. `localeCompare` would ignore the hyphens of an id. */
export function compareNewestFirst(
  first: TimeCursor,
  second: TimeCursor
): number {
  if (first.createdAt !== second.createdAt) {
    return second.createdAt - first.createdAt;
  }
  if (first.id === second.id) return 0;
  return first.id < second.id ? 1 : -1;
}

function takeNewest(posts: Post[], count: number): Post[] {
  return [...posts].sort(compareNewestFirst).slice(0, count);
}

/**
 * Accepts any number of `authorIds`, by merging one query per 30. The first
 * round reads a few posts of each group. The second reads on only in the groups
 * whose last post made the page, because only they can have more that belong.
 */
export async function fetchPostPage(
  remote: Pick<CommunityRemote, "fetchPosts">,
  filter: PostFilter,
  { cursor, pageSize }: PageRequest
): Promise<Post[]> {
  if (!filter.authorIds) return remote.fetchPosts(filter, { cursor, pageSize });

  const groupFilters = splitForInQueries(filter.authorIds).map((authorIds) => ({
    ...filter,
    authorIds,
  }));
  const firstRoundSize = Math.min(
    pageSize,
    Math.ceil((FIRST_ROUND_PAGE_COUNT * pageSize) / groupFilters.length)
  );
  const firstRound = await Promise.all(
    groupFilters.map((groupFilter) =>
      remote.fetchPosts(groupFilter, { cursor, pageSize: firstRoundSize })
    )
  );
  const candidates = takeNewest(firstRound.flat(), pageSize);

  const secondRound = await Promise.all(
    groupFilters.map(async (groupFilter, groupIndex) => {
      const lastPost = firstRound[groupIndex]?.[firstRoundSize - 1];
      if (!lastPost || !candidates.includes(lastPost)) return [];

      const remainingCount = pageSize - candidates.indexOf(lastPost) - 1;
      if (remainingCount === 0) return [];

      return remote.fetchPosts(groupFilter, {
        cursor: lastPost,
        pageSize: remainingCount,
      });
    })
  );
  return takeNewest([...candidates, ...secondRound.flat()], pageSize);
}
