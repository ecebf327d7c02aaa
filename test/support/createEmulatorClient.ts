import { randomUUID } from "node:crypto";

import { deleteApp, initializeApp } from "firebase/app";
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  signInWithCustomToken,
  type User,
} from "firebase/auth";
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
} from "firebase/functions";

import type { CallableResponses } from "@gharsa/domain";

import {
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
  LOOPBACK_HOST,
} from "../../dev/emulators";
import type { DevCallableResponses } from "../../dev/functions/contracts";

type Responses = CallableResponses & DevCallableResponses;

export function createRandomEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Calls the Functions emulator over HTTP with the client SDK, as the app does. */
export function createEmulatorClient() {
  const app = initializeApp(
    { projectId: EMULATOR_PROJECT_ID, apiKey: "emulator" },
    randomUUID()
  );
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, EMULATOR_PORTS.functions);

  async function callFunction<Name extends keyof Responses>(
    name: Name,
    input: unknown
  ): Promise<Responses[Name]> {
    const callable = httpsCallable<unknown, Responses[Name]>(functions, name);
    return (await callable(input)).data;
  }

  async function signInWithToken(token: string): Promise<User> {
    return (await signInWithCustomToken(auth, token)).user;
  }

  async function signInAsNewUser(): Promise<User> {
    const email = createRandomEmail();
    const { token } = await callFunction("devCreateLoginToken", { email });
    return signInWithToken(token);
  }

  return {
    callFunction,
    signInWithToken,
    signInAsNewUser,
    closeConnections: () => deleteApp(app),
  };
}
