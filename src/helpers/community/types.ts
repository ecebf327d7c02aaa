import type {
  ModerationCase,
  Post,
  PostComment,
  PublicProfile,
  ReportStatus,
  Suspension,
} from "@gharsa/domain";

/** A position in a list ordered by `createdAt` and then `id`, descending. */
export interface TimeCursor {
  createdAt: number;
  id: string;
}

export interface PageRequest<Cursor = TimeCursor> {
  /** The last item of the previous page. */
  cursor: Cursor | null;
  pageSize: number;
}

export interface PostFilter {
  /** At most 30, the limit of an `in` query. */
  authorIds?: string[];
  challengeId?: string;
  /** Rules allow it only where `authorIds` is the viewer alone. */
  includesHidden?: boolean;
}

export type FollowRelation = "followers" | "following";

export interface Membership {
  hasAcceptedRules: boolean;
  isSuspended: boolean;
}

export type Gardener = Pick<PublicProfile, "id" | "displayName" | "avatarUrl">;

export type WithAuthor<Item> = Item & { author: Gardener };

export type FeedPost = WithAuthor<Post> & { isLiked: boolean };

export type FollowListItem = WithAuthor<{ userId: string }>;

export type QueueCase = WithAuthor<ModerationCase> & {
  moderator: Gardener | null;
  isAuthorSuspended: boolean;
};

export interface CommunityRemote {
  fetchPosts(filter: PostFilter, page: PageRequest): Promise<Post[]>;
  /** Null if the post is deleted, or hidden from the viewer. */
  fetchPost(postId: string): Promise<Post | null>;
  /** Includes the hidden comments of `viewerId`. */
  fetchComments(
    postId: string,
    viewerId: string,
    page: PageRequest
  ): Promise<PostComment[]>;
  /** `uids` has 1 to 30 items. A user without a profile is omitted. */
  fetchProfiles(uids: string[]): Promise<PublicProfile[]>;
  /** The gardeners with the most posts. */
  fetchActiveProfiles(maxCount: number): Promise<PublicProfile[]>;
  /** `postIds` has 1 to 30 items. */
  fetchLikedPostIds(uid: string, postIds: string[]): Promise<string[]>;
  /** Uids in ascending order; all of them without `page`. */
  fetchFollowIds(
    uid: string,
    relation: FollowRelation,
    page?: PageRequest<string>
  ): Promise<string[]>;
  fetchBlockedIds(uid: string): Promise<string[]>;
  fetchMembership(uid: string): Promise<Membership>;
  fetchCases(
    status: ReportStatus,
    page: PageRequest
  ): Promise<ModerationCase[]>;
  fetchSuspensions(page: PageRequest): Promise<Suspension[]>;
  /** `uids` has 1 to 30 items. */
  fetchSuspendedIds(uids: string[]): Promise<string[]>;
  setLike(uid: string, postId: string, isLiked: boolean): Promise<void>;
  setFollow(
    uid: string,
    followeeId: string,
    isFollowed: boolean
  ): Promise<void>;
  setBlock(
    uid: string,
    blockedUserId: string,
    isBlocked: boolean
  ): Promise<void>;
}
