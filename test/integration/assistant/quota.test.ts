import { randomUUID } from "node:crypto";

import { FieldValue } from "firebase-admin/firestore";

import { getLocalTime, HOUR_MS, UTC_DAY_MS } from "@gharsa/domain";

import { createBarrier } from "../../support/createBarrier";
import { getErrorDetails } from "../../support/createTestServer";

import { setUpAssistant } from "./setUpAssistant";

jest.mock("firebase-functions/logger");

const createGardener = setUpAssistant();

/** Sends one message, and counts `usedCount` − 1 more in its window. */
async function consumeQuota({ askQuestion, server, uid }, usedCount) {
  const { quota } = await askQuestion();
  const messageIds = Array.from({ length: usedCount - 1 }, () => randomUUID());
  await server.firestore
    .doc(`users/${uid}/serverState/assistantQuota`)
    .update({ messageIds: FieldValue.arrayUnion(...messageIds) });
  return quota;
}

describe("the daily quota", () => {
  it("counts the messages of all three modes", async () => {
    const gardener = await createGardener("granted");
    await gardener.askQuestion();
    await gardener.identifyPhoto();

    const { quota } = await gardener.diagnosePhoto();

    expect(quota.usedCount).toBe(3);
  });

  it("admits two of five parallel messages when two remain", async () => {
    const gardener = await createGardener();
    await consumeQuota(gardener, 28);

    const errors = await Promise.all(
      Array.from({ length: 5 }, () => getErrorDetails(gardener.askQuestion()))
    );

    expect(errors.filter(Boolean).map(({ code }) => code)).toEqual(
      Array(3).fill("assistantDailyLimit")
    );
  });

  it("returns the stored answer when message 30 is retried", async () => {
    const gardener = await createGardener("granted");
    await consumeQuota(gardener, 29);
    const answer = await gardener.identifyPhoto();

    expect(await gardener.identifyPhoto({ messageId: answer.id })).toEqual(
      answer
    );
    expect(gardener.model.identifyPlant).toHaveBeenCalledTimes(1);
  });

  it("refuses message 31 from a time zone that is already on the next day", async () => {
    const gardener = await createGardener();
    const { resetAt } = await consumeQuota(gardener, 30);
    gardener.server.advanceClock(
      resetAt - gardener.server.getCurrentTime() - 1
    );

    const error = await getErrorDetails(
      gardener.askQuestion({ timeZone: "Asia/Dubai" })
    );

    expect(error).toEqual({ code: "assistantDailyLimit", resetAt });
  });

  it("ends its window at the next local midnight", async () => {
    const gardener = await createGardener();

    const { createdAt, quota } = await gardener.askQuestion({
      timeZone: "Asia/Riyadh",
    });

    expect(getLocalTime(quota.resetAt, "Asia/Riyadh")).toEqual({
      hour: 0,
      minute: 0,
    });
    expect(Math.ceil((quota.resetAt - createdAt) / UTC_DAY_MS)).toBe(1);
  });

  it("starts again when the window ends", async () => {
    const gardener = await createGardener();
    const { resetAt } = await consumeQuota(gardener, 30);
    gardener.server.advanceClock(resetAt - gardener.server.getCurrentTime());

    const { quota } = await gardener.askQuestion();

    expect(quota).toEqual({ usedCount: 1, resetAt: resetAt + UTC_DAY_MS });
  });

  it("opens no short window in a time zone whose midnight is an hour later", async () => {
    const gardener = await createGardener();
    const {
      quota: { resetAt },
    } = await gardener.askQuestion({ timeZone: "Asia/Dubai" });
    gardener.server.advanceClock(resetAt - gardener.server.getCurrentTime());

    const { quota } = await gardener.askQuestion({ timeZone: "Asia/Riyadh" });

    expect(quota.resetAt).toBe(resetAt + 25 * HOUR_MS);
  });

  it("refunds a call that the model fails", async () => {
    const gardener = await createGardener("granted");
    gardener.model.identifyPlant.mockRejectedValue(new Error("500"));

    expect(await getErrorDetails(gardener.identifyPhoto())).toEqual({
      code: "photoRecognitionFailed",
    });
    expect(await gardener.readUsedCount()).toBe(0);
  });
});

describe("while the model examines a photo", () => {
  async function startBlockedAttempt(gardener, finishAttempt) {
    const messageId = randomUUID();
    const barrier = createBarrier();
    gardener.model.identifyPlant.mockImplementationOnce(() =>
      barrier.waitForRelease().then(finishAttempt)
    );
    const attempt = gardener.identifyPhoto({ messageId });
    await barrier.waitForArrival();

    function releaseAttempt() {
      barrier.releaseRequest();
      return attempt;
    }
    return { messageId, releaseAttempt };
  }

  it("a retry that finishes first decides the answer of both attempts", async () => {
    const gardener = await createGardener("granted");
    const { messageId, releaseAttempt } = await startBlockedAttempt(
      gardener,
      () => []
    );

    const retryAnswer = await gardener.identifyPhoto({ messageId });

    expect(await releaseAttempt()).toEqual(retryAnswer);
  });

  it("an answered retry stays counted when the first attempt fails", async () => {
    const gardener = await createGardener("granted");
    const { messageId, releaseAttempt } = await startBlockedAttempt(
      gardener,
      () => Promise.reject(new Error("500"))
    );
    await gardener.identifyPhoto({ messageId });

    await getErrorDetails(releaseAttempt());

    expect(await gardener.readUsedCount()).toBe(1);
  });

  it("a refunded retry does not make the first attempt free", async () => {
    const gardener = await createGardener("granted");
    const { messageId, releaseAttempt } = await startBlockedAttempt(
      gardener,
      () => []
    );
    await getErrorDetails(
      gardener.identifyPhoto({ messageId, photoBase64: "AAAA" })
    );

    await releaseAttempt();

    expect(await gardener.readUsedCount()).toBe(1);
  });

  it("deleting the account keeps the message from being stored", async () => {
    const gardener = await createGardener("granted");
    const { releaseAttempt } = await startBlockedAttempt(gardener, () => []);
    await gardener.server.firestore.doc(`deletedUsers/${gardener.uid}`).set({});

    expect(await getErrorDetails(releaseAttempt())).toEqual({
      code: "forbidden",
    });
    expect(await gardener.listMessages()).toEqual([]);
  });
});
