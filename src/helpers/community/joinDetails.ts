import type { ModerationCase, Post } from "@gharsa/domain";

import { fetchByIds } from "./inQueries";
import type {
  CommunityRemote,
  FeedPost,
  Gardener,
  QueueCase,
  WithAuthor,
} from "./types";

/** The lookup gives an unnamed gardener for a uid that has no profile. */
async function fetchGardenerLookup(
  remote: CommunityRemote,
  uids: string[]
): Promise<(uid: string) => Gardener> {
  const profiles = await fetchByIds(uids, remote.fetchProfiles);
  const profilesById = new Map(
    profiles.map((profile) => [profile.id, profile])
  );
  return (id) =>
    profilesById.get(id) ?? { id, displayName: "", avatarUrl: null };
}

export async function fetchGardeners(
  remote: CommunityRemote,
  uids: string[]
): Promise<Gardener[]> {
  return uids.map(await fetchGardenerLookup(remote, uids));
}

export async function joinAuthors<Item extends { userId: string }>(
  remote: CommunityRemote,
  items: Item[]
): Promise<WithAuthor<Item>[]> {
  const getGardener = await fetchGardenerLookup(
    remote,
    items.map(({ userId }) => userId)
  );
  return items.map((item) => ({ ...item, author: getGardener(item.userId) }));
}

export async function joinPostDetails(
  remote: CommunityRemote,
  viewerId: string,
  posts: Post[]
): Promise<FeedPost[]> {
  const [postsWithAuthors, likedPostIds] = await Promise.all([
    joinAuthors(remote, posts),
    fetchByIds(
      posts.map(({ id }) => id),
      (postIds) => remote.fetchLikedPostIds(viewerId, postIds)
    ),
  ]);
  return postsWithAuthors.map((post) => ({
    ...post,
    isLiked: likedPostIds.includes(post.id),
  }));
}

export async function joinCaseDetails(
  remote: CommunityRemote,
  cases: ModerationCase[]
): Promise<QueueCase[]> {
  const authorIds = cases.map(({ userId }) => userId);
  const moderatorIds = cases.flatMap(({ moderatorId }) => moderatorId ?? []);
  const [getGardener, suspendedIds] = await Promise.all([
    fetchGardenerLookup(remote, [...authorIds, ...moderatorIds]),
    fetchByIds(authorIds, remote.fetchSuspendedIds),
  ]);
  return cases.map((moderationCase) => {
    const { userId, moderatorId } = moderationCase;
    return {
      ...moderationCase,
      author: getGardener(userId),
      moderator: moderatorId === null ? null : getGardener(moderatorId),
      isAuthorSuspended: suspendedIds.includes(userId),
    };
  });
}
