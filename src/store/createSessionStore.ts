import { configureStore, type Store } from "@reduxjs/toolkit";

import { api } from "./api";
import { rootReducer } from "./rootReducer";
import type { AppDispatch, RootState, SessionContext } from "./types";

export type SessionStore = Store<RootState> & { dispatch: AppDispatch };

/** Each sign-in gets a new store, so two accounts never share state. */
export function createSessionStore(context: SessionContext): SessionStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks walk the whole catalogue and garden at every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}
