import { randomUUID } from "node:crypto";

import { deleteApp } from "firebase/app";
import { inMemoryPersistence } from "firebase/auth";
import { setLogLevel } from "firebase/firestore/lite";

import {
  createCallableMediaStore,
  createFirebaseBackend,
  createFirebaseClient,
} from "@/helpers/firebase";

import { connectEmulators } from "../../dev/connectEmulators";
import {
  EMULATOR_PROJECT_ID,
  getEmulatorFunctionsOrigin,
  LOOPBACK_HOST,
} from "../../dev/emulators";

/** The app's own backend, signed in to the emulators as a new user. */
export async function createEmulatorAccount({
  projectId = EMULATOR_PROJECT_ID,
  claims = {},
} = {}) {
  // The SDK logs a warning for each denied request, which tests provoke.
  setLogLevel("error");
  const uid = randomUUID();
  const client = createFirebaseClient({
    options: { projectId, apiKey: "emulator" },
    authPersistence: inMemoryPersistence,
    appName: uid,
  });
  connectEmulators(client, LOOPBACK_HOST);
  const backend = createFirebaseBackend(client);
  // The Auth emulator accepts plain JSON as a custom token.
  const signIn = () => backend.auth.signIn(JSON.stringify({ uid, claims }));
  await signIn();

  return {
    uid,
    backend,
    signIn,
    remote: backend.createGardenRemote(uid),
    media: createCallableMediaStore({
      callFunction: backend.callFunction,
      functionsOrigin: getEmulatorFunctionsOrigin(LOOPBACK_HOST),
    }),
    closeConnections: () => deleteApp(client.app),
  };
}

export type EmulatorAccount = Awaited<ReturnType<typeof createEmulatorAccount>>;
