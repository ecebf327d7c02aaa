import type { FollowRelation } from "@/helpers/community/types";

export type CommunityTabRoutes = {
  Community: undefined;
  FollowList: { uid: string; relation: FollowRelation };
  GardenerProfile: { uid: string };
  PostDetail: { postId: string };
};

export type CommunityMainRoutes = {
  NewPost: { challengeId?: string };
  PostPhotoViewer: { photos: string[]; index: number };
  BlockedUsers: undefined;
  ModeratorConsole: undefined;
};
