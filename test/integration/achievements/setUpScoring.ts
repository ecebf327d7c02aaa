import { randomUUID } from "node:crypto";

import { FieldValue } from "firebase-admin/firestore";

import { badges } from "@gharsa/content";
import {
  addDays,
  createTombstone,
  getUtcDate,
  UTC_DAY_MS,
} from "@gharsa/domain";

import { createAchievementsFunctions } from "../../../functions/src/achievements/createAchievementsFunctions";
import { createGardenTriggers } from "../../../functions/src/garden/createGardenTriggers";
import { writeContent } from "../../../scripts/admin/writeContent";
import { createTestServer } from "../../support/createTestServer";

/** A log's arrival is its real creation time, so these tests use real dates. */
export const NOW = Date.now();

export function getPastDate(ageDays: number) {
  return addDays(getUtcDate(NOW), -ageDays);
}

export function buildLog(ageDays = 0, fields = {}) {
  return {
    id: randomUUID(),
    type: "water",
    at: NOW - ageDays * UTC_DAY_MS,
    localDate: getPastDate(ageDays),
    earliestDueDate: null,
    ...fields,
  };
}

export function buildLogs(...agesInDays: number[]) {
  return agesInDays.map((ageDays) => buildLog(ageDays));
}

export function buildTombstone(log, deletionReason = "user") {
  return { id: log.id, ...createTombstone("careLogs", log, deletionReason) };
}

export function buildChallenge(fields = {}) {
  return {
    id: randomUUID(),
    titleAr: "أول زهرة",
    titleEn: "First bloom",
    descriptionAr: "صوّر زهرتك.",
    descriptionEn: "Photograph your flower.",
    cover: "sunflower",
    points: 50,
    startsAt: NOW - UTC_DAY_MS,
    endsAt: NOW + UTC_DAY_MS,
    ...fields,
  };
}

/**
 * A server on which no trigger runs by itself, so that a test can repeat and
 * reorder events. Each test has a new gardener, `uid`, whose account is old.
 */
export function setUpScoring() {
  const scoring = {
    server: null,
    functions: null,
    uid: "",
    now: NOW,

    async createAccount({ ageDays = 100, role = undefined } = {}) {
      const uid = randomUUID();
      const creationTime = new Date(NOW - ageDays * UTC_DAY_MS).toUTCString();
      await scoring.server.auth.importUsers([
        { uid, metadata: { creationTime }, customClaims: { role } },
      ]);
      await scoring
        .getRef(`users/${uid}`)
        .set({ displayName: "Salma", timeZone: "UTC" });
      return uid;
    },

    getRef: (path) => scoring.server.firestore.doc(path),
    readDocument: (path) => scoring.server.readDocument(path),
    readProfile: () => scoring.readDocument(`profiles/${scoring.uid}`),

    /** Writes `logs` in one commit, and returns their undelivered events. */
    async commitLogs(logs) {
      const { firestore } = scoring.server;
      const refs = logs.map(({ id }) =>
        scoring.getRef(`users/${scoring.uid}/careLogs/${id}`)
      );
      const previousLogs = await firestore.getAll(...refs);
      const batch = firestore.batch();
      logs.forEach(({ id: _id, ...fields }, index) =>
        batch.set(refs[index], {
          ...fields,
          updatedAt: FieldValue.serverTimestamp(),
        })
      );
      await batch.commit();
      return (await firestore.getAll(...refs)).map((after, index) => ({
        params: { uid: scoring.uid },
        data: { before: previousLogs[index], after },
      }));
    },

    deliverLogEvents: (events) =>
      Promise.all(
        events.map((event) => scoring.functions.onCareLogWritten.run(event))
      ),
    syncLogs: async (logs) =>
      scoring.deliverLogEvents(await scoring.commitLogs(logs)),

    /** Sets the document, or deletes it for null, and returns the event. */
    async writeDocument(path, fields) {
      const ref = scoring.getRef(path);
      const before = await ref.get();
      await (fields ? ref.set(fields, { merge: true }) : ref.delete());
      return {
        params: { uid: scoring.uid },
        data: { before, after: await ref.get() },
      };
    },

    /** Everything that scoring writes for the gardener. */
    async readScoredDocuments() {
      const { firestore } = scoring.server;
      const snapshots = await Promise.all([
        ...["badges", "careDays", "pointEvents", "serverState"].map((name) =>
          firestore.collection(`users/${scoring.uid}/${name}`).get()
        ),
        ...["scores", "challengeEntries"].map((name) =>
          firestore
            .collectionGroup(name)
            .where("userId", "==", scoring.uid)
            .get()
        ),
      ]);
      const documents = snapshots.flatMap(({ docs }) =>
        docs.map((document) => document.data())
      );
      return [await scoring.readProfile(), ...documents].filter(Boolean);
    },
  };

  beforeAll(async () => {
    scoring.server = {
      ...createTestServer(),
      getCurrentTime: () => scoring.now,
    };
    scoring.functions = {
      ...createGardenTriggers(scoring.server),
      ...createAchievementsFunctions(scoring.server),
    };
    await writeContent(scoring.server.firestore, { badges });
  });
  beforeEach(async () => {
    scoring.now = NOW;
    scoring.uid = await scoring.createAccount();
  });
  afterEach(() => jest.restoreAllMocks());
  afterAll(() => scoring.server.closeConnections());

  return scoring;
}
