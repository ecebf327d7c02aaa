import { randomUUID } from "node:crypto";

import {
  getChallengeEntryPath,
  getChallengePath,
  getWeeklyScoresPath,
  getWeekStart,
  UTC_DAY_MS,
} from "@gharsa/domain";

import { runCallable } from "../../support/createTestServer";

import { buildChallenge, NOW, setUpScoring } from "./setUpScoring";

const scoring = setUpScoring();

function buildPost(fields = {}) {
  return {
    userId: scoring.uid,
    challengeId: null,
    hidden: false,
    createdAt: NOW,
    ...fields,
  };
}

async function changePost(postId, fields) {
  const event = await scoring.writeDocument(`posts/${postId}`, fields);
  await scoring.functions.scorePost.run(event);
  return event;
}

async function publishPost(fields) {
  const postId = randomUUID();
  await changePost(postId, buildPost(fields));
  return postId;
}

async function storeChallenge() {
  const { id, ...fields } = buildChallenge();
  await scoring.writeDocument(getChallengePath(id), fields);
  return id;
}

async function readPoints() {
  return (await scoring.readProfile())?.points ?? 0;
}

function readEntry(challengeId) {
  return scoring.readDocument(getChallengeEntryPath(challengeId, scoring.uid));
}

describe("post points", () => {
  it("are 5 after a post, its deletion and another post", async () => {
    await changePost(await publishPost(), null);
    await publishPost();

    expect(await readPoints()).toBe(5);
  });

  it("are reversed by hiding", async () => {
    await changePost(await publishPost(), { hidden: true });

    expect(await readPoints()).toBe(0);
  });

  it("are returned by restoring", async () => {
    const postId = await publishPost();
    await changePost(postId, { hidden: true });

    await changePost(postId, { hidden: false });

    expect(await readPoints()).toBe(5);
  });

  it("are reversed in the week of the post", async () => {
    const createdAt = NOW - 7 * UTC_DAY_MS;
    await changePost(await publishPost({ createdAt }), null);

    const scores = await Promise.all(
      [createdAt, NOW].map((instant) =>
        scoring.readDocument(
          `${getWeeklyScoresPath(getWeekStart(instant))}/${scoring.uid}`
        )
      )
    );

    expect(scores).toMatchObject([{ points: 0 }, undefined]);
  });

  it("count only visible posts towards a badge", async () => {
    await changePost(await publishPost(), null);
    await publishPost();

    expect(
      await scoring.readDocument(
        `users/${scoring.uid}/serverState/achievements`
      )
    ).toMatchObject({ progress: { posts: 1 } });
  });
});

describe("challenge points", () => {
  it("are awarded once: joining and two posts give 60", async () => {
    const challengeId = await storeChallenge();
    await runCallable(
      scoring.functions.joinChallenge,
      { challengeId },
      scoring
    );

    await publishPost({ challengeId });
    await publishPost({ challengeId });

    expect(await scoring.readProfile()).toEqual({
      points: 60,
      badgeIds: ["challenge-1", "posts-1"],
    });
  });

  it("enter a gardener who posts without joining", async () => {
    const challengeId = await storeChallenge();

    const postId = await publishPost({ challengeId });

    expect(await readEntry(challengeId)).toEqual({
      challengeId,
      postId,
      userId: scoring.uid,
      joinedAt: NOW,
    });
  });

  it.each([-2, 2])(
    "are not awarded for a post outside the dates, on day %d",
    async (dayCount) => {
      await publishPost({
        challengeId: await storeChallenge(),
        createdAt: NOW + dayCount * UTC_DAY_MS,
      });

      expect(await readPoints()).toBe(5);
    }
  );

  it("are reversed with the only post", async () => {
    const challengeId = await storeChallenge();

    await changePost(await publishPost({ challengeId }), { hidden: true });

    expect(await readPoints()).toBe(0);
    expect(await readEntry(challengeId)).toMatchObject({ postId: null });
  });

  it("are reversed when the challenge is deleted before the post's event arrives", async () => {
    const challengeId = await storeChallenge();
    const postId = await publishPost({ challengeId });
    const deletionEvent = await scoring.writeDocument(`posts/${postId}`, null);
    await scoring.writeDocument(getChallengePath(challengeId), null);

    await scoring.functions.scorePost.run(deletionEvent);

    expect(await readPoints()).toBe(0);
  });

  it("pass to the second post when the first is deleted", async () => {
    const challengeId = await storeChallenge();
    const firstPostId = await publishPost({ challengeId });
    const postId = await publishPost({ challengeId });

    await changePost(firstPostId, null);

    expect(await readPoints()).toBe(55);
    expect(await readEntry(challengeId)).toMatchObject({ postId });
  });

  it("stay as earned when a moderator changes them", async () => {
    const challengeId = await storeChallenge();
    await publishPost({ challengeId });

    await scoring.writeDocument(getChallengePath(challengeId), { points: 10 });
    await publishPost({ challengeId });

    expect(await readPoints()).toBe(60);
  });
});

describe("a post's event", () => {
  it("changes nothing when it is repeated", async () => {
    const event = await changePost(
      randomUUID(),
      buildPost({ challengeId: await storeChallenge() })
    );
    const expectedDocuments = await scoring.readScoredDocuments();

    scoring.now += 1;
    await scoring.functions.scorePost.run(event);

    expect(await scoring.readScoredDocuments()).toEqual(expectedDocuments);
  });

  it("awards nothing when it arrives after the post's deletion", async () => {
    const postId = randomUUID();
    const creationEvent = await scoring.writeDocument(
      `posts/${postId}`,
      buildPost()
    );
    await changePost(postId, null);

    await scoring.functions.scorePost.run(creationEvent);

    expect(await readPoints()).toBe(0);
  });

  it("starts no transaction when only a count changed", async () => {
    const postId = await publishPost();
    const runTransaction = jest.spyOn(
      scoring.server.firestore,
      "runTransaction"
    );

    await changePost(postId, { likeCount: 1 });

    expect(runTransaction).not.toHaveBeenCalled();
  });

  it("writes nothing for a deleted account", async () => {
    await scoring.writeDocument(`deletedUsers/${scoring.uid}`, {});

    await publishPost({ challengeId: await storeChallenge() });

    expect(await scoring.readScoredDocuments()).toEqual([]);
  });
});
