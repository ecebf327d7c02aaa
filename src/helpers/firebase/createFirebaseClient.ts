import {
  type FirebaseApp,
  type FirebaseOptions,
  initializeApp,
} from "firebase/app";
import { type Auth, initializeAuth, type Persistence } from "firebase/auth";
import { type Firestore, getFirestore } from "firebase/firestore/lite";
import { type Functions, getFunctions } from "firebase/functions";

export interface FirebaseClient {
  app: FirebaseApp;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

interface FirebaseClientOptions {
  options: FirebaseOptions;
  /** Where the sign-in is kept between launches. */
  authPersistence: Persistence;
  /** Needed only for more than one client in a process. */
  appName?: string;
}

export function createFirebaseClient({
  options,
  authPersistence,
  appName,
}: FirebaseClientOptions): FirebaseClient {
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
