import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from "@reduxjs/toolkit";

import type { GardenDatabase } from "@/helpers/database";
import type { GardenMutation } from "@/helpers/database/types";
import type { Account } from "@/helpers/firebase/types";
import type { SyncWorker } from "@/helpers/sync";
import type { Services } from "@/services/types";

import type { rootReducer } from "./rootReducer";

/** What thunks, listeners and endpoints of one signed-in user work with. */
export interface SessionContext {
  account: Account;
  services: Services;
  database: GardenDatabase;
  syncWorker: SyncWorker;
  /** Resolves once the mutations are in SQLite and visible in the store. */
  saveMutations: (mutations: GardenMutation[]) => Promise<void>;
  /** Signs out, and deletes all that this phone holds for the account. */
  eraseSession: () => Promise<void>;
}

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<
  RootState,
  SessionContext,
  UnknownAction
>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  SessionContext,
  UnknownAction
>;
