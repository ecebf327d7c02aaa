/** Every top-level collection. firestore.rules decides which a client reads. */
export const COLLECTION_PATHS = {
  authCodes: "authCodes",
  badges: "badges",
  catalogPlants: "catalogPlants",
  challengeEntries: "challengeEntries",
  challenges: "challenges",
  dailyTips: "dailyTips",
  deletedUsers: "deletedUsers",
  deliveryCities: "deliveryCities",
  follows: "follows",
  importedContent: "importedContent",
  importedPhotos: "importedPhotos",
  leaderboards: "leaderboards",
  media: "media",
  moderationActions: "moderationActions",
  moderationCases: "moderationCases",
  orderNumbers: "orderNumbers",
  orders: "orders",
  posts: "posts",
  products: "products",
  profiles: "profiles",
  rateLimits: "rateLimits",
  reports: "reports",
  stockAdjustments: "stockAdjustments",
  suspensions: "suspensions",
  users: "users",
  weatherCells: "weatherCells",
} as const;

type UserCollection =
  | "assistantMessages"
  | "badges"
  | "blockedUsers"
  | "careDays"
  | "careLogs"
  | "growthEntries"
  | "plants"
  | "pointEvents"
  | "serverState"
  | "spaces";

export function getUserPath(uid: string): string {
  return `${COLLECTION_PATHS.users}/${uid}`;
}

export function getUserCollectionPath(
  uid: string,
  collection: UserCollection
): string {
  return `${getUserPath(uid)}/${collection}`;
}

export function getPostCollectionPath(
  postId: string,
  collection: "comments" | "likes"
): string {
  return `${COLLECTION_PATHS.posts}/${postId}/${collection}`;
}

/** `weekStart` is the date of the week's Monday in UTC. */
export function getWeeklyScoresPath(weekStart: string): string {
  return `${COLLECTION_PATHS.leaderboards}/${weekStart}/scores`;
}

export function getPublicProfilePath(uid: string): string {
  return `${COLLECTION_PATHS.profiles}/${uid}`;
}

export function getCatalogPlantPath(catalogPlantId: string): string {
  return `${COLLECTION_PATHS.catalogPlants}/${catalogPlantId}`;
}

/** The marker exists from the moment at which a deletion is accepted. */
export function getDeletionMarkerPath(uid: string): string {
  return `${COLLECTION_PATHS.deletedUsers}/${uid}`;
}

export function getAchievementStatePath(uid: string): string {
  return `${getUserCollectionPath(uid, "serverState")}/achievements`;
}

export function getChallengePath(challengeId: string): string {
  return `${COLLECTION_PATHS.challenges}/${challengeId}`;
}

export function getChallengeEntryPath(
  challengeId: string,
  uid: string
): string {
  return `${COLLECTION_PATHS.challengeEntries}/${challengeId}_${uid}`;
}

export function getPostPath(postId: string): string {
  return `${COLLECTION_PATHS.posts}/${postId}`;
}

export function getCommentPath(postId: string, commentId: string): string {
  return `${getPostCollectionPath(postId, "comments")}/${commentId}`;
}

export function getLikePath(postId: string, uid: string): string {
  return `${getPostCollectionPath(postId, "likes")}/${uid}`;
}

export function getFollowPath(followerId: string, followeeId: string): string {
  return `${COLLECTION_PATHS.follows}/${followerId}_${followeeId}`;
}

export function getBlockPath(blockerId: string, blockedUserId: string): string {
  return `${getUserCollectionPath(blockerId, "blockedUsers")}/${blockedUserId}`;
}

export function getSuspensionPath(uid: string): string {
  return `${COLLECTION_PATHS.suspensions}/${uid}`;
}

/** Exists once the user has accepted the community rules. */
export function getMembershipPath(uid: string): string {
  return `${getUserCollectionPath(uid, "serverState")}/community`;
}
