import type { RulesTestEnvironment } from "@firebase/rules-unit-testing";
import { deleteApp, getApps, initializeApp } from "firebase/app";
import {
  connectFirestoreEmulator,
  type EmulatorMockTokenOptions,
  type Firestore,
  getFirestore,
  setLogLevel,
} from "firebase/firestore/lite";

import { STAFF_ROLES } from "@gharsa/domain";

import { EMULATOR_PORTS, LOOPBACK_HOST } from "../dev/emulators";
import {
  createIsolatedProject,
  createProjectId,
} from "../test/support/createIsolatedProject";

export const ACTORS = [
  "owner",
  "otherUser",
  ...STAFF_ROLES,
  "signedOut",
] as const;
export type Actor = (typeof ACTORS)[number];

export const OWNER_UID = "alice";
export const USER_PATH = `users/${OWNER_UID}`;

function getToken(
  actor: Actor | "server"
): EmulatorMockTokenOptions | string | undefined {
  switch (actor) {
    case "server":
      // The emulator's administrator token, to which no rule applies.
      return "owner";
    case "signedOut":
      return undefined;
    case "owner":
      return { sub: OWNER_UID };
    case "otherUser":
      return { sub: "bob" };
    default:
      return { sub: actor, role: actor };
  }
}

/** One client per actor, on the app's SDK, in a project of the test file's own. */
export function setUpRulesEnvironment(): Record<Actor | "server", Firestore> {
  const projectId = createProjectId();
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    setLogLevel("error");
    environment = await createIsolatedProject(projectId);
  });
  afterEach(() => environment.clearFirestore());
  afterAll(async () => {
    await environment.cleanup();
    await Promise.all(getApps().map(deleteApp));
  });

  const clients = ([...ACTORS, "server"] as const).map((actor) => {
    const firestore = getFirestore(initializeApp({ projectId }, actor));
    connectFirestoreEmulator(
      firestore,
      LOOPBACK_HOST,
      EMULATOR_PORTS.firestore,
      { mockUserToken: getToken(actor) }
    );
    return [actor, firestore];
  });
  return Object.fromEntries(clients);
}

/** Rethrows any failure other than a denial by the rules. */
export function isAllowed(request: Promise<unknown>): Promise<boolean> {
  return request.then(
    () => true,
    (error) =>
      error.code === "permission-denied" ? false : Promise.reject(error)
  );
}
