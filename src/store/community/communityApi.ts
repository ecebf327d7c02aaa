import { api } from "../api";

export const COMMUNITY_PAGE_SIZE = 20;

/** The cache with the community's tags. Each sibling module adds endpoints. */
export const communityApi = api.enhanceEndpoints({
  addTagTypes: ["Comments", "Moderation", "Posts"],
});

/** For `updateQueryData`: the item goes at once, even if its list's refetch fails. */
export function createItemRemover(
  itemId: string
): (list: { pages: { id: string }[][] }) => void {
  return (list) => {
    list.pages = list.pages.map((page) =>
      page.filter(({ id }) => id !== itemId)
    );
  };
}
