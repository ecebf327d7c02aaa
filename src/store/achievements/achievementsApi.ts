import { api } from "../api";

/**
 * The cache with this area's tags. Each sibling module adds endpoints.
 * `Achievements` marks what the server's scoring can change.
 */
export const achievementsApi = api.enhanceEndpoints({
  addTagTypes: ["Achievements", "ChallengeEntries", "Challenges"],
});
