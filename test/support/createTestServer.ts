import { randomUUID } from "node:crypto";
import path from "node:path";

import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import type {
  CallableFunction,
  CallableRequest,
} from "firebase-functions/https";

import { MILD_WEATHER } from "../../dev/fakes/createFakeWeatherProvider";
import { CITY_DATA_FILE_NAME } from "../../functions/src/cities/cityData";
import type { FunctionDependencies } from "../../functions/src/dependencies";
import type { Mailer } from "../../functions/src/mail/types";
import type { WeatherProvider } from "../../functions/src/weather/types";

import { createProjectId } from "./createIsolatedProject";

export const SCHEDULED_EVENT = { scheduleTime: "2027-03-10T03:00:00Z" };

/**
 * Dependencies for running functions in the test's process, with a manual
 * clock. Each server has an emulator project of its own, so that scheduled
 * jobs, which scan whole collections, see only its data.
 */
export function createTestServer() {
  const projectId = createProjectId();
  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);
  const auth = getAuth(app);
  let now = Date.parse("2027-03-10T10:00:00Z");

  const sendMail: jest.MockedFunction<Mailer["sendMail"]> = jest.fn();
  const fetchSnapshot: jest.MockedFunction<WeatherProvider["fetchSnapshot"]> =
    jest.fn(async (coordinates, fetchedAt) => ({
      ...MILD_WEATHER,
      ...coordinates,
      fetchedAt,
    }));
  const dependencies: FunctionDependencies = {
    firestore,
    auth,
    mailer: { sendMail },
    weatherProvider: { fetchSnapshot },
    cityDataPath: path.join(
      __dirname,
      "../../functions/generated",
      CITY_DATA_FILE_NAME
    ),
    getAssistantModel: async () => null,
    getCodeSecret: () => "test-secret",
    getCurrentTime: () => now,
  };

  return {
    ...dependencies,
    projectId,
    sendMail,
    fetchSnapshot,
    advanceClock(durationMs: number) {
      now += durationMs;
    },
    async createUser(role: string | null = null, uid: string = randomUUID()) {
      const email = `${uid}@example.com`;
      await auth.createUser({ uid, email, emailVerified: true });
      if (role) await auth.setCustomUserClaims(uid, { role });
      return { uid, email };
    },
    readDocument: async (documentPath: string) =>
      (await firestore.doc(documentPath).get()).data(),
    async storeDocuments(collectionPath: string, documents: { id: string }[]) {
      const batch = firestore.batch();
      for (const { id, ...fields } of documents) {
        batch.set(firestore.collection(collectionPath).doc(id), fields);
      }
      await batch.commit();
    },
    closeConnections: () => deleteApp(app),
  };
}

export type TestServer = ReturnType<typeof createTestServer>;

/** Runs `callable` without HTTP. Without `uid`, the caller is signed out. */
export function runCallable<Response>(
  callable: CallableFunction<unknown, Promise<Response>>,
  data: unknown,
  { uid, forwardedFor }: { uid?: string; forwardedFor?: string } = {}
): Promise<Response> {
  const headers = new Map([["x-forwarded-for", forwardedFor]]);
  return callable.run({
    data,
    auth: uid && { uid },
    rawRequest: { get: (name: string) => headers.get(name) },
  } as CallableRequest);
}

/** Returns the `details` with which `call` rejects, or null if it succeeds. */
export function getErrorDetails(call: Promise<unknown>): Promise<unknown> {
  return call.then(
    () => null,
    (error) => error.details ?? Promise.reject(error)
  );
}
