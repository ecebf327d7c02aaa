import { randomUUID } from "node:crypto";

import {
  compareNewestFirst,
  fetchPostPage,
} from "@/helpers/community/fetchPostPage";
import { joinPostDetails } from "@/helpers/community/joinDetails";

import { createEmulatorAccount } from "../../support/createEmulatorAccount";
import { createIsolatedProject } from "../../support/createIsolatedProject";

import { setUpCommunity } from "./setUpCommunity";

const { createMember, getRef, getServer, readDocument } = setUpCommunity();

let viewer;
let remote;
let author;
let post;
beforeAll(async () => {
  const { projectId } = await createIsolatedProject(getServer().projectId);
  viewer = await createEmulatorAccount({ projectId });
  remote = viewer.backend.communityRemote;
});
afterAll(() => viewer.closeConnections());
beforeEach(async () => {
  author = await createMember();
  post = await author.createPost();
});

async function fetchAllPages(pageSize, fetchPage) {
  const items = [];
  let cursor = null;
  do {
    const page = await fetchPage({ cursor, pageSize });
    items.push(...page);
    cursor = page[pageSize - 1];
  } while (cursor);
  return items;
}

it("pages through 300 follows with no post missing or repeated", async () => {
  const postFields = await readDocument(post.path);
  const posts = Array.from({ length: 300 }, (_, index) => ({
    ...postFields,
    id: randomUUID(),
    userId: `followee-${index}`,
    createdAt: index % 7,
  }));
  await getServer().storeDocuments("posts", posts);
  const authorIds = posts.map(({ userId }) => userId);

  const feed = await fetchAllPages(70, (page) =>
    fetchPostPage(remote, { authorIds }, page)
  );

  expect(feed).toEqual(posts.sort(compareNewestFirst));
});

it("joins a post with its author and the viewer's like", async () => {
  await getRef(`profiles/${author.uid}`).set({ displayName: "Nour" });
  await remote.setLike(viewer.uid, post.postId, true);

  const feed = await joinPostDetails(remote, viewer.uid, [
    await remote.fetchPost(post.postId),
  ]);

  expect(feed).toMatchObject([
    { isLiked: true, author: { displayName: "Nour" } },
  ]);
});

it.each([
  ["hidden", (postRef) => postRef.update({ hidden: true })],
  ["deleted", (postRef) => postRef.delete()],
])("reads another user's %s post as null", async (_state, changePost) => {
  await changePost(getRef(post.path));

  expect(await remote.fetchPost(post.postId)).toBeNull();
});

it("lists the viewer's own hidden post", async () => {
  await getRef(post.path).update({ userId: viewer.uid, hidden: true });

  const posts = await fetchAllPages(2, (page) =>
    remote.fetchPosts({ authorIds: [viewer.uid], includesHidden: true }, page)
  );

  expect(posts).toMatchObject([{ id: post.postId }]);
});

it("lists only a challenge's posts", async () => {
  const challengeId = randomUUID();
  await getRef(post.path).update({ challengeId });
  await author.createPost();

  const posts = await fetchAllPages(2, (page) =>
    remote.fetchPosts({ challengeId }, page)
  );

  expect(posts).toMatchObject([{ id: post.postId }]);
});

it("pages through the visible comments and the viewer's hidden ones", async () => {
  const { postId } = post;
  const comments = [
    { text: "First", userId: author.uid, hidden: false },
    { text: "Hidden", userId: author.uid, hidden: true },
    { text: "Own", userId: viewer.uid, hidden: true },
    { text: "Last", userId: author.uid, hidden: false },
  ];
  await getServer().storeDocuments(
    `${post.path}/comments`,
    comments.map((comment, createdAt) => ({
      ...comment,
      id: randomUUID(),
      postId,
      createdAt,
    }))
  );

  const thread = await fetchAllPages(2, (page) =>
    remote.fetchComments(postId, viewer.uid, page)
  );

  expect(thread.map(({ text }) => text)).toEqual(["Last", "Own", "First"]);
});

it("pages through a gardener's followers", async () => {
  const followerIds = ["first", "second", "third"];
  await getServer().storeDocuments(
    "follows",
    followerIds.map((followerId) => ({
      id: followerId,
      followerId,
      followeeId: author.uid,
    }))
  );

  const uids = await fetchAllPages(2, (page) =>
    remote.fetchFollowIds(author.uid, "followers", page)
  );

  expect(uids).toEqual(followerIds);
});
