import { api } from "../api";
import type { AppThunk } from "../types";

/**
 * The cache with this area's tags. Each sibling module adds endpoints.
 * `Achievements` marks what the server's scoring can change.
 */
export const achievementsApi = api.enhanceEndpoints({
  addTagTypes: ["Achievements", "ChallengeEntries", "Challenges"],
});

export function refreshScores(): AppThunk<void> {
  return (dispatch) => {
    dispatch(achievementsApi.util.invalidateTags(["Achievements"]));
  };
}
