import { AppState } from "react-native";

import type { Account } from "@/helpers/firebase/types";
import type { Services, Unsubscribe } from "@/services/types";
import { MINUTE_MS } from "@gharsa/domain";

import { api } from "../api";
import type { SessionStore } from "../createSessionStore";
import { setIsOnline } from "../device/deviceSlice";
import {
  refreshClock,
  refreshNotificationPermission,
} from "../device/deviceThunks";
import { rebuildReminders } from "../garden/reminderThunks";
import { setIsAuthenticated } from "../sync/syncSlice";
import { syncWithBackend } from "../sync/syncThunks";
import type { AppThunk } from "../types";
import { refreshWeather } from "../weather/weatherThunks";

const CLOCK_INTERVAL_MS = MINUTE_MS;
const WEATHER_CHECK_INTERVAL_MS = 15 * MINUTE_MS;

function resumeSession(): AppThunk {
  return async (dispatch) => {
    dispatch(refreshClock());
    dispatch(api.internalActions.onFocus());
    await Promise.all([
      dispatch(refreshNotificationPermission()),
      dispatch(rebuildReminders()),
      dispatch(syncWithBackend()),
    ]);
  };
}

/** Feeds the clock, the network, Auth and the app's state into the store. */
export function subscribeToDevice(
  { dispatch }: SessionStore,
  { backend, network }: Services,
  { uid }: Account
): Unsubscribe[] {
  const clockTimer = setInterval(
    () => dispatch(refreshClock()),
    CLOCK_INTERVAL_MS
  );
  const weatherTimer = setInterval(
    () => dispatch(refreshWeather()),
    WEATHER_CHECK_INTERVAL_MS
  );
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "active") void dispatch(resumeSession());
  });

  return [
    () => clearInterval(clockTimer),
    () => clearInterval(weatherTimer),
    () => appStateSubscription.remove(),
    network.subscribe((isOnline) => dispatch(setIsOnline(isOnline))),
    backend.auth.subscribe((account) =>
      dispatch(setIsAuthenticated(account?.uid === uid))
    ),
  ];
}
