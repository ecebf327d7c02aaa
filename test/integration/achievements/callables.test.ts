import { randomUUID } from "node:crypto";

import { getChallengeEntryPath, getChallengePath } from "@gharsa/domain";

import { getErrorDetails, runCallable } from "../../support/createTestServer";

import { buildChallenge, buildLog, NOW, setUpScoring } from "./setUpScoring";

const scoring = setUpScoring();
let moderatorUid;

beforeAll(async () => {
  moderatorUid = await scoring.createAccount({ role: "moderator" });
});

/** Resolves to the error's details, or to null on success. */
function callAs(uid, name, input) {
  return getErrorDetails(runCallable(scoring.functions[name], input, { uid }));
}

async function createChallenge(fields) {
  const challenge = buildChallenge(fields);
  await callAs(moderatorUid, "saveChallenge", challenge);
  return { challengeId: challenge.id };
}

async function joinNewChallenge() {
  const key = await createChallenge();
  await callAs(scoring.uid, "joinChallenge", key);
  return key;
}

function readEntry({ challengeId }) {
  return scoring.readDocument(getChallengeEntryPath(challengeId, scoring.uid));
}

describe("saveChallenge", () => {
  it("stores the cleaned fields under the client's id", async () => {
    const { id, ...fields } = buildChallenge();

    await callAs(moderatorUid, "saveChallenge", {
      id,
      ...fields,
      titleEn: " First  bloom ",
      extra: 1,
    });

    expect(await scoring.readDocument(getChallengePath(id))).toEqual(fields);
  });

  it.each([
    ["titleAr", " "],
    ["points", 501],
    ["endsAt", 0],
    ["endsAt", Number.MAX_SAFE_INTEGER],
    ["id", "a/b"],
  ])("refuses %s %j", async (field, value) => {
    expect(
      await callAs(
        moderatorUid,
        "saveChallenge",
        buildChallenge({ [field]: value })
      )
    ).toEqual({ code: "invalidInput", field });
  });
});

describe("joinChallenge", () => {
  it("keeps the first entry when it is retried", async () => {
    const key = await joinNewChallenge();

    scoring.now += 1;
    await callAs(scoring.uid, "joinChallenge", key);

    expect(await readEntry(key)).toEqual({
      ...key,
      userId: scoring.uid,
      postId: null,
      joinedAt: NOW,
    });
  });

  it("accepts an upcoming challenge", async () => {
    expect(
      await callAs(
        scoring.uid,
        "joinChallenge",
        await createChallenge({ startsAt: NOW + 1 })
      )
    ).toBeNull();
  });

  it("refuses a finished challenge", async () => {
    expect(
      await callAs(
        scoring.uid,
        "joinChallenge",
        await createChallenge({ endsAt: NOW })
      )
    ).toEqual({ code: "challengeFinished" });
  });

  it("refuses an unknown challenge", async () => {
    expect(
      await callAs(scoring.uid, "joinChallenge", { challengeId: randomUUID() })
    ).toEqual({ code: "challengeNotFound" });
  });
});

describe("leaveChallenge", () => {
  it("removes the entry", async () => {
    const key = await joinNewChallenge();

    await callAs(scoring.uid, "leaveChallenge", key);

    expect(await readEntry(key)).toBeUndefined();
  });

  it("is safe to repeat", async () => {
    const key = await joinNewChallenge();
    await callAs(scoring.uid, "leaveChallenge", key);

    expect(await callAs(scoring.uid, "leaveChallenge", key)).toBeNull();
  });

  it("refuses a completed challenge", async () => {
    const key = await joinNewChallenge();
    await scoring.writeDocument(
      getChallengeEntryPath(key.challengeId, scoring.uid),
      { postId: randomUUID() }
    );

    expect(await callAs(scoring.uid, "leaveChallenge", key)).toEqual({
      code: "challengeCompleted",
    });
  });
});

describe("deleteChallenge", () => {
  it("removes the challenge and its entries", async () => {
    const key = await joinNewChallenge();

    await callAs(moderatorUid, "deleteChallenge", key);

    expect(
      await scoring.readDocument(getChallengePath(key.challengeId))
    ).toBeUndefined();
    expect(await readEntry(key)).toBeUndefined();
  });

  it("refuses a challenge that has a post", async () => {
    const key = await createChallenge();
    await scoring.writeDocument(`posts/${randomUUID()}`, key);

    expect(await callAs(moderatorUid, "deleteChallenge", key)).toEqual({
      code: "challengeHasPosts",
    });
  });
});

describe("the audit log", () => {
  async function readActions({ challengeId }: { challengeId: string }) {
    const { docs } = await scoring.server.firestore
      .collection("moderationActions")
      .where("challengeId", "==", challengeId)
      .orderBy("createdAt")
      .get();
    return docs.map((action) => action.data());
  }

  it("records who saved a challenge with which points", async () => {
    const key = await createChallenge({ points: 500 });

    expect(await readActions(key)).toMatchObject([
      { action: "saveChallenge", points: 500, moderatorId: moderatorUid },
    ]);
  });

  it("records who deleted a challenge", async () => {
    const key = await createChallenge();
    scoring.now += 1;

    await callAs(moderatorUid, "deleteChallenge", key);

    expect((await readActions(key)).at(-1)).toMatchObject({
      action: "deleteChallenge",
      moderatorId: moderatorUid,
    });
  });
});

describe("markBadgeCelebrated", () => {
  async function markFirstDrop() {
    await callAs(scoring.uid, "markBadgeCelebrated", { badgeId: "logs-1" });
    return scoring.readDocument(`users/${scoring.uid}/badges/logs-1`);
  }

  it("marks an earned badge", async () => {
    await scoring.syncLogs([buildLog()]);

    expect(await markFirstDrop()).toEqual({
      earnedAt: NOW,
      isCelebrated: true,
    });
  });

  it("cannot award a badge", async () => {
    expect(await markFirstDrop()).toBeUndefined();
  });
});
