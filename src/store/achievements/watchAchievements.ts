import type { Unsubscribe } from "@/services/types";

import type { SessionStore } from "../createSessionStore";
import { selectPendingCount } from "../sync/syncSlice";

import { refreshScores } from "./achievementsApi";
import { selectPostChangeCount } from "./achievementsSlice";

/** A trigger takes about a second when warm, and far longer at a cold start. */
const CHECK_DELAYS_MS = [1500, 4000, 10_000, 30_000];

/**
 * The Firestore client has no listeners, so this refetches a few times after
 * each write that the server scores. RTK Query itself refetches on foreground
 * and on reconnect.
 */
export function watchAchievements(store: SessionStore): Unsubscribe {
  let previousState = store.getState();
  let timers: ReturnType<typeof setTimeout>[] = [];

  const unsubscribeFromStore = store.subscribe(() => {
    const state = store.getState();
    const hasSentWrite =
      selectPendingCount(state) < selectPendingCount(previousState) ||
      selectPostChangeCount(state) > selectPostChangeCount(previousState);
    previousState = state;
    if (!hasSentWrite) return;

    timers.forEach(clearTimeout);
    timers = CHECK_DELAYS_MS.map((delayMs) =>
      setTimeout(() => store.dispatch(refreshScores()), delayMs)
    );
  });

  return () => {
    unsubscribeFromStore();
    timers.forEach(clearTimeout);
  };
}
