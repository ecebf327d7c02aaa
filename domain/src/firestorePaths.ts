/** The path of every shared collection that both the app and the server use. */
export const COLLECTION_PATHS = {
  badges: "badges",
  challengeEntries: "challengeEntries",
  challenges: "challenges",
  deletedUsers: "deletedUsers",
  deliveryCities: "deliveryCities",
  follows: "follows",
  orders: "orders",
  posts: "posts",
  products: "products",
  profiles: "profiles",
  reports: "reports",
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
  return `users/${uid}`;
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
  return `leaderboards/${weekStart}/scores`;
}
