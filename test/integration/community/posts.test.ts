import { randomUUID } from "node:crypto";

import { HOUR_MS, MAX_POSTS_PER_DAY, UTC_DAY_MS } from "@gharsa/domain";

import { deleteUnreferencedMedia } from "../../../functions/src/media/mediaStorage";
import { getErrorDetails } from "../../support/createTestServer";
import { PHOTO } from "../../support/storedPhotos";
import { buildChallenge } from "../achievements/setUpScoring";

import { setUpCommunity } from "./setUpCommunity";

const {
  createMember,
  createNonMember,
  findDocuments,
  getRef,
  getServer,
  readDocument,
  readPhoto,
} = setUpCommunity();

let author;
beforeEach(async () => {
  author = await createMember();
});

describe("createPost", () => {
  it("stores a cleaned caption with the server's counts and time", async () => {
    const { path, request } = await author.createPost({
      caption: " \u200Fليمون ",
      likeCount: 99,
    });

    expect(await readDocument(path)).toEqual({
      userId: author.uid,
      photos: [request.photos[0].url],
      caption: "ليمون",
      challengeId: null,
      likeCount: 0,
      commentCount: 0,
      hidden: false,
      createdAt: getServer().getCurrentTime(),
    });
  });

  it("makes one post from a retried request", async () => {
    const { request } = await author.createPost();
    await author.createPost(request);

    expect(await findDocuments("posts", "userId", author.uid)).toHaveLength(1);
  });

  it("refuses the id of another author's post", async () => {
    const { postId } = await (await createMember()).createPost();

    expect(await getErrorDetails(author.createPost({ postId }))).toEqual({
      code: "forbidden",
    });
  });

  it("refuses a user who has not accepted the rules", async () => {
    expect(await getErrorDetails(createNonMember().createPost())).toEqual({
      code: "rulesNotAccepted",
    });
  });
});

describe("a post's photos", () => {
  it.each([
    ["another user's upload", () => createNonMember().uploadPhoto(), false],
    [
      "a copy of another user's photo",
      () => createNonMember().uploadPhoto(),
      true,
    ],
    [
      "a photo that another document shows",
      () => author.uploadPhoto("users/a"),
      false,
    ],
    ["a missing photo", () => `/serveMedia/${"0".repeat(32)}`, true],
  ])("cannot include %s", async (_description, getUrl, shouldCopy) => {
    const photos = [{ url: await getUrl(), shouldCopy }];

    expect(await getErrorDetails(author.createPost({ photos }))).toEqual({
      code: "postPhotoUnavailable",
    });
  });

  it("survive the clean-up of unreferenced uploads", async () => {
    const { request } = await author.createPost();
    await deleteUnreferencedMedia(getServer().firestore, { uploadedBefore: 1 });

    expect(await readPhoto(request.photos[0].url)).toEqual(PHOTO.full);
  });

  it("include a growth photo as a copy under a new URL", async () => {
    const url = await author.uploadPhoto("users/a/growthEntries/b");
    const { path } = await author.createPost({
      photos: [{ url, shouldCopy: true }],
    });

    const [copyUrl] = (await readDocument(path)).photos;
    expect(copyUrl).not.toBe(url);
    expect(await readPhoto(copyUrl)).toEqual(PHOTO.full);
  });
});

describe("the daily limit", () => {
  async function exhaustQuota() {
    for (let index = 1; index < MAX_POSTS_PER_DAY; index += 1) {
      await author.createPost();
    }
    return author.createPost();
  }

  it("refuses an eleventh post, even after a deletion", async () => {
    const { postId } = await exhaustQuota();
    await author.callFunction("deletePost", { postId });

    expect(await getErrorDetails(author.createPost())).toEqual({
      code: "postDailyLimit",
    });
  });

  it("accepts a retry of the tenth post", async () => {
    const { request } = await exhaustQuota();

    expect(await getErrorDetails(author.createPost(request))).toBeNull();
  });

  it("resets on the next day", async () => {
    await exhaustQuota();
    getServer().advanceClock(UTC_DAY_MS);

    expect(await getErrorDetails(author.createPost())).toBeNull();
  });
});

describe("a post's challenge", () => {
  async function createChallenge(startOffsetMs, endOffsetMs) {
    const now = getServer().getCurrentTime();
    const { id, ...fields } = buildChallenge({
      startsAt: now + startOffsetMs,
      endsAt: now + endOffsetMs,
    });
    await getRef(`challenges/${id}`).set(fields);
    return id;
  }

  it("is stored while the challenge runs", async () => {
    const challengeId = await createChallenge(0, HOUR_MS);
    const { path } = await author.createPost({ challengeId });

    expect(await readDocument(path)).toMatchObject({ challengeId });
  });

  it.each([
    ["upcoming", () => createChallenge(1, HOUR_MS)],
    ["finished", () => createChallenge(-HOUR_MS, 0)],
    ["unknown", () => randomUUID()],
  ])("is refused if it is %s", async (_phase, getChallengeId) => {
    const challengeId = await getChallengeId();

    expect(await getErrorDetails(author.createPost({ challengeId }))).toEqual({
      code: "postChallengeClosed",
    });
  });
});

describe("deletePost", () => {
  it("removes the post with its photos, likes and comments", async () => {
    const post = await author.createPost();
    await author.createComment(post);
    await getRef(`${post.path}/likes/reader`).set({});

    await author.callFunction("deletePost", post.request);

    expect(await readDocument(post.path)).toBeUndefined();
    expect(await getRef(post.path).listCollections()).toEqual([]);
    expect(await readPhoto(post.request.photos[0].url)).toBeNull();
  });

  it("keeps the growth photo that the post copied", async () => {
    const url = await author.uploadPhoto("users/a/growthEntries/b");
    const post = await author.createPost({
      photos: [{ url, shouldCopy: true }],
    });

    await author.callFunction("deletePost", post.request);

    expect(await readPhoto(url)).toEqual(PHOTO.full);
  });

  it("is safe to repeat", async () => {
    const { request } = await author.createPost();
    await author.callFunction("deletePost", request);

    expect(await author.callFunction("deletePost", request)).toBeNull();
  });

  it("refuses another user", async () => {
    const { request } = await author.createPost();

    expect(
      await getErrorDetails(
        createNonMember().callFunction("deletePost", request)
      )
    ).toEqual({ code: "forbidden" });
  });
});
