import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";

import type { AssistantModel } from "./assistant/model/types";
import type { Mailer } from "./mail/types";
import type { WeatherProvider } from "./weather/types";

export interface FunctionDependencies {
  firestore: Firestore;
  auth: Auth;
  mailer: Mailer;
  weatherProvider: WeatherProvider;
  /** The JSON file of cities that the build generates. */
  cityDataPath: string;
  /** How long the assistant caches the catalogue. The default is 5 minutes. */
  catalogCacheTtlMs?: number;
  /** Returns the model that serves `uid`, or null if none is configured. */
  getAssistantModel(uid: string): Promise<AssistantModel | null>;
  /** Returns the HMAC key for sign-in codes. */
  getCodeSecret(): string;
  /** Returns epoch milliseconds. */
  getCurrentTime(): number;
}
