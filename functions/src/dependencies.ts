import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";

import type { Mailer } from "./mail/types";
import type { WeatherProvider } from "./weather/types";

export interface FunctionDependencies {
  firestore: Firestore;
  auth: Auth;
  mailer: Mailer;
  weatherProvider: WeatherProvider;
  /** The JSON file of cities that the build generates. */
  cityDataPath: string;
  /** Returns the HMAC key for sign-in codes. */
  getCodeSecret(): string;
  /** Returns epoch milliseconds. */
  getCurrentTime(): number;
}
