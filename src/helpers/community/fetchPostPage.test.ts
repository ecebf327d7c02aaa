import fc from "fast-check";

import { createTestCommunityRemote } from "@/test-utils/createTestCommunityRemote";

import { compareNewestFirst, fetchPostPage } from "./fetchPostPage";

const PAGE_SIZE = 20;
const authorIds = Array.from({ length: 301 }, (_, index) => `user-${index}`);

/** Many posts share an instant, and a few authors write half of them. */
const postsArbitrary = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    userId: fc.oneof(fc.nat(3), fc.nat(400)).map((index) => `user-${index}`),
    createdAt: fc.nat(30),
  }),
  { selector: ({ id }) => id, maxLength: 300, size: "max" }
);

it("pages through 300 follows with no post missing or repeated", async () => {
  const property = fc.asyncProperty(postsArbitrary, async (posts) => {
    const remote = createTestCommunityRemote();
    remote.data.posts = posts;

    const feed = [];
    let cursor = null;
    do {
      const page = await fetchPostPage(
        remote,
        { authorIds },
        { cursor, pageSize: PAGE_SIZE }
      );
      feed.push(...page);
      cursor = page[PAGE_SIZE - 1];
    } while (cursor);

    expect(feed).toEqual(
      posts
        .filter(({ userId }) => authorIds.includes(userId))
        .sort(compareNewestFirst)
    );
  });

  await fc.assert(property, { numRuns: 20 });
});

it("requests at most 100 posts for a page of 300 follows", async () => {
  const property = fc.asyncProperty(postsArbitrary, async (posts) => {
    const remote = createTestCommunityRemote();
    remote.data.posts = posts;
    const fetchPosts = jest.spyOn(remote, "fetchPosts");

    await fetchPostPage(
      remote,
      { authorIds },
      { cursor: null, pageSize: PAGE_SIZE }
    );

    const requestedCount = fetchPosts.mock.calls.reduce(
      (sum, [, { pageSize }]) => sum + pageSize,
      0
    );
    expect(requestedCount).toBeLessThanOrEqual(100);
  });

  await fc.assert(property, { numRuns: 20 });
});
