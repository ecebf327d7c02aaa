import { api } from "../api";

export const COMMUNITY_PAGE_SIZE = 20;

/** The cache with the community's tags. Each sibling module adds endpoints. */
export const communityApi = api.enhanceEndpoints({
  addTagTypes: ["Comments", "Moderation", "Posts"],
});
