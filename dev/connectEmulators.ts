import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore/lite";
import { connectFunctionsEmulator } from "firebase/functions";

import type { FirebaseClient } from "@/helpers/firebase";

import { EMULATOR_PORTS } from "./emulators";

/** Must run synchronously after `createFirebaseClient`, before any request. */
export function connectEmulators(client: FirebaseClient, host: string): void {
  connectAuthEmulator(client.auth, `http://${host}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(client.firestore, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(client.functions, host, EMULATOR_PORTS.functions);
}
