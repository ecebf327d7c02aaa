import { compareNewestFirst } from "@/helpers/community/fetchPostPage";
import type {
  CommunityRemote,
  PageRequest,
  TimeCursor,
} from "@/helpers/community/types";
import type {
  ModerationCase,
  Post,
  PostComment,
  PublicProfile,
  Suspension,
} from "@gharsa/domain";

function getPage<Item extends TimeCursor>(
  items: Item[],
  { cursor, pageSize }: PageRequest
): Item[] {
  return items
    .filter((item) => !cursor || compareNewestFirst(cursor, item) < 0)
    .sort(compareNewestFirst)
    .slice(0, pageSize);
}

function setListed(ids: string[], id: string, isListed: boolean): string[] {
  return [
    ...ids.filter((otherId) => otherId !== id),
    ...(isListed ? [id] : []),
  ];
}

/** The community as one user sees it. A test reads and changes `data`. */
export function createTestCommunityRemote() {
  const data = {
    posts: [] as Post[],
    comments: [] as PostComment[],
    profiles: [] as PublicProfile[],
    cases: [] as ModerationCase[],
    suspensions: [] as Suspension[],
    likedPostIds: [] as string[],
    followedIds: [] as string[],
    followerIds: [] as string[],
    blockedIds: [] as string[],
    membership: { hasAcceptedRules: true, isSuspended: false },
  };

  const remote: CommunityRemote = {
    async fetchPosts({ authorIds, challengeId, includesHidden }, page) {
      const posts = data.posts.filter(
        (post) =>
          (includesHidden || !post.hidden) &&
          (!authorIds || authorIds.includes(post.userId)) &&
          (!challengeId || post.challengeId === challengeId)
      );
      return getPage(posts, page);
    },
    fetchPost: async (postId) =>
      data.posts.find(({ id }) => id === postId) ?? null,
    fetchComments: async (postId, _viewerId, page) =>
      getPage(
        data.comments.filter((comment) => comment.postId === postId),
        page
      ),
    fetchProfiles: async (uids) =>
      data.profiles.filter(({ id }) => uids.includes(id)),
    fetchActiveProfiles: async () =>
      data.profiles.filter(({ postCount }) => postCount > 0),
    fetchLikedPostIds: async () => [...data.likedPostIds],
    fetchFollowIds: async (_uid, relation) => [
      ...(relation === "followers" ? data.followerIds : data.followedIds),
    ],
    fetchBlockedIds: async () => [...data.blockedIds],
    fetchMembership: async () => ({ ...data.membership }),
    fetchCases: async (status, page) =>
      getPage(
        data.cases.filter((moderationCase) => moderationCase.status === status),
        page
      ),
    fetchSuspensions: async (page) => getPage(data.suspensions, page),
    fetchSuspendedIds: async () => data.suspensions.map(({ id }) => id),
    async setLike(_uid, postId, isLiked) {
      data.likedPostIds = setListed(data.likedPostIds, postId, isLiked);
    },
    async setFollow(_uid, followeeId, isFollowed) {
      data.followedIds = setListed(data.followedIds, followeeId, isFollowed);
    },
    async setBlock(_uid, blockedUserId, isBlocked) {
      data.blockedIds = setListed(data.blockedIds, blockedUserId, isBlocked);
    },
  };
  return { ...remote, data };
}
