import { getApps, initializeApp } from "firebase-admin/app";
import { type Auth, getAuth } from "firebase-admin/auth";
import { type Firestore, getFirestore } from "firebase-admin/firestore";

import {
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
  LOOPBACK_HOST,
} from "../emulators";

export interface AdminClient {
  auth: Auth;
  firestore: Firestore;
}

/** Sets the emulator hosts itself, so it can never reach a real project. */
export function connectAdmin(): AdminClient {
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`;
  process.env.METADATA_SERVER_DETECTION = "none";

  const app = getApps()[0] ?? initializeApp({ projectId: EMULATOR_PROJECT_ID });
  return { auth: getAuth(app), firestore: getFirestore(app) };
}
