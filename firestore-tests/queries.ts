export interface QueryShape {
  collection: string;
  isCollectionGroup?: boolean;
  /** The fields filtered with `==` or `in`. */
  equals?: string[];
  arrayContains?: string;
  /** The sort field. A range filter without `orderBy` sorts ascending. */
  ascending?: string;
  descending?: string;
}

interface SourceQueries {
  /** The number of `where`, `orderBy` and `buildPageConstraints` calls. */
  clauseCount: number;
  queries: QueryShape[];
}

/**
 * Every query that needs an index, by source file. Each combination of optional
 * filters, and each branch of an `or`, is a query. Document ids need no index.
 */
export const QUERIES_BY_FILE: Record<string, SourceQueries> = {
  "functions/src/account/accountDeletion.ts": {
    clauseCount: 2,
    queries: [
      { collection: "orders", equals: ["userId", "status"] },
      { collection: "deletedUsers", ascending: "sweepAt" },
    ],
  },
  "functions/src/account/orders.ts": {
    clauseCount: 3,
    queries: [
      { collection: "orders", equals: ["userId"] },
      { collection: "orders", equals: ["userId", "status"] },
      { collection: "orders", arrayContains: "operatorIds" },
    ],
  },
  "functions/src/account/userDocuments.ts": {
    clauseCount: 9,
    queries: [
      { collection: "posts", equals: ["userId"] },
      { collection: "comments", isCollectionGroup: true, equals: ["userId"] },
      { collection: "likes", isCollectionGroup: true, equals: ["userId"] },
      { collection: "follows", equals: ["followerId"] },
      { collection: "follows", equals: ["followeeId"] },
      {
        collection: "blockedUsers",
        isCollectionGroup: true,
        equals: ["blockedUserId"],
      },
      { collection: "challengeEntries", equals: ["userId"] },
      { collection: "scores", isCollectionGroup: true, equals: ["userId"] },
      { collection: "reports", equals: ["reporterId"] },
      { collection: "moderationActions", equals: ["userId"] },
      { collection: "moderationActions", equals: ["moderatorId"] },
      { collection: "moderationCases", equals: ["moderatorId"] },
      { collection: "stockAdjustments", equals: ["operatorId"] },
    ],
  },
  "functions/src/achievements/challengeEditing.ts": {
    clauseCount: 2,
    queries: [
      { collection: "posts", equals: ["challengeId"] },
      { collection: "challengeEntries", equals: ["challengeId"] },
    ],
  },
  "functions/src/achievements/publicStreak.ts": {
    clauseCount: 1,
    queries: [
      {
        collection: "serverState",
        isCollectionGroup: true,
        ascending: "streakCheckDate",
      },
    ],
  },
  "functions/src/achievements/readEarliestDueDate.ts": {
    clauseCount: 4,
    queries: [
      {
        collection: "careLogs",
        equals: ["userPlantId", "type"],
        descending: "at",
      },
      { collection: "plants", equals: ["archived"] },
    ],
  },
  "functions/src/achievements/scoreCareLogs.ts": {
    clauseCount: 2,
    queries: [
      { collection: "careLogs", equals: ["updatedAt"] },
      { collection: "careLogs", equals: ["localDate"] },
    ],
  },
  "functions/src/achievements/scorePost.ts": {
    clauseCount: 3,
    queries: [
      { collection: "posts", equals: ["userId", "challengeId", "hidden"] },
    ],
  },
  "functions/src/assistant/createCatalogCache.ts": {
    clauseCount: 1,
    queries: [{ collection: "catalogPlants", ascending: "updatedAt" }],
  },
  "functions/src/callables/enforceRateLimit.ts": {
    clauseCount: 2,
    queries: [],
  },
  "functions/src/community/derivedFields.ts": {
    clauseCount: 5,
    queries: [
      { collection: "comments", equals: ["hidden"] },
      { collection: "posts", equals: ["userId", "hidden"] },
      { collection: "follows", equals: ["followerId"] },
      { collection: "follows", equals: ["followeeId"] },
    ],
  },
  "functions/src/community/moderationCases.ts": {
    clauseCount: 3,
    queries: [
      { collection: "reports", equals: ["caseId", "status"] },
      { collection: "moderationCases", equals: ["target.postId"] },
      { collection: "moderationCases", equals: ["userId"] },
    ],
  },
  "functions/src/editor/saveDailyTip.ts": {
    clauseCount: 1,
    queries: [{ collection: "dailyTips", equals: ["date"] }],
  },
  "functions/src/garden/cascade.ts": {
    clauseCount: 1,
    queries: [
      { collection: "plants", equals: ["spaceId"] },
      { collection: "careLogs", equals: ["userPlantId"] },
      { collection: "growthEntries", equals: ["userPlantId"] },
    ],
  },
  "functions/src/media/mediaStorage.ts": {
    clauseCount: 2,
    queries: [
      { collection: "media", equals: ["ownerUid"] },
      { collection: "media", ascending: "unreferencedSince" },
    ],
  },
  "functions/src/shop/placeOrder.ts": {
    clauseCount: 2,
    queries: [{ collection: "orders", equals: ["userId", "status"] }],
  },
  "functions/src/weather/weatherCells.ts": {
    clauseCount: 2,
    queries: [{ collection: "weatherCells", descending: "lastUsedAt" }],
  },
  "src/helpers/firebase/buildPageConstraints.ts": {
    clauseCount: 2,
    queries: [],
  },
  "src/helpers/firebase/createAchievementsRemote.ts": {
    clauseCount: 10,
    queries: [
      { collection: "badges", equals: ["isCelebrated"] },
      { collection: "profiles", descending: "points" },
      { collection: "profiles", ascending: "points" },
      { collection: "scores", descending: "points" },
      { collection: "scores", ascending: "points" },
      { collection: "challenges", ascending: "endsAt" },
      { collection: "challenges", descending: "endsAt" },
      { collection: "challengeEntries", equals: ["userId"] },
      { collection: "challengeEntries", equals: ["challengeId"] },
    ],
  },
  "src/helpers/firebase/createAssistantRemote.ts": {
    clauseCount: 1,
    queries: [{ collection: "assistantMessages", descending: "createdAt" }],
  },
  "src/helpers/firebase/createCommunityRemote.ts": {
    clauseCount: 15,
    queries: [
      { collection: "posts", equals: ["hidden"], descending: "createdAt" },
      { collection: "posts", equals: ["userId"], descending: "createdAt" },
      {
        collection: "posts",
        equals: ["hidden", "userId"],
        descending: "createdAt",
      },
      {
        collection: "posts",
        equals: ["hidden", "challengeId"],
        descending: "createdAt",
      },
      { collection: "comments", equals: ["hidden"], descending: "createdAt" },
      { collection: "comments", equals: ["userId"], descending: "createdAt" },
      { collection: "profiles", descending: "postCount" },
      {
        collection: "likes",
        isCollectionGroup: true,
        equals: ["userId", "postId"],
      },
      {
        collection: "follows",
        equals: ["followerId"],
        ascending: "followeeId",
      },
      {
        collection: "follows",
        equals: ["followeeId"],
        ascending: "followerId",
      },
      {
        collection: "moderationCases",
        equals: ["status"],
        descending: "createdAt",
      },
      { collection: "suspensions", descending: "createdAt" },
      { collection: "suspensions", equals: ["userId"] },
    ],
  },
  "src/helpers/firebase/createShopRemote.ts": {
    clauseCount: 19,
    queries: [
      { collection: "products", descending: "createdAt" },
      { collection: "products", equals: ["active"], descending: "createdAt" },
      {
        collection: "products",
        equals: ["active", "category"],
        descending: "createdAt",
      },
      {
        collection: "products",
        equals: ["active", "catalogPlantId"],
        descending: "createdAt",
      },
      { collection: "products", equals: ["active"], ascending: "stock" },
      {
        collection: "products",
        equals: ["active", "category", "searchTerms.basil"],
      },
      { collection: "orders", equals: ["status"] },
      { collection: "orders", equals: ["status"], ascending: "createdAt" },
      { collection: "orders", equals: ["status"], descending: "createdAt" },
      {
        collection: "orders",
        equals: ["status"],
        ascending: "statusChangedAt",
      },
      { collection: "orders", equals: ["userId"], descending: "createdAt" },
      {
        collection: "orders",
        equals: ["userId", "status"],
        descending: "createdAt",
      },
      {
        collection: "orders",
        arrayContains: "searchKeys",
        descending: "createdAt",
      },
    ],
  },
  "src/helpers/firebase/fetchDocumentPage.ts": {
    clauseCount: 3,
    queries: [
      { collection: "spaces", ascending: "updatedAt" },
      { collection: "plants", ascending: "updatedAt" },
      { collection: "careLogs", ascending: "updatedAt" },
      { collection: "growthEntries", ascending: "updatedAt" },
      { collection: "catalogPlants", ascending: "updatedAt" },
      { collection: "dailyTips", ascending: "updatedAt" },
    ],
  },
};
