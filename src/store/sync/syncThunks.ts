import { refreshCatalog } from "../catalog/catalogThunks";
import { refreshStaffRole } from "../profile/profileThunks";
import type { AppThunk } from "../types";
import { refreshWeather } from "../weather/weatherThunks";

import { selectCanReachBackend } from "./syncSelectors";

/** Runs on reconnect, on foreground and on pull to refresh. */
export function syncWithBackend(): AppThunk {
  return async (dispatch, getState, { syncWorker }) => {
    if (!selectCanReachBackend(getState())) return;

    await Promise.all([
      syncWorker.requestSync(),
      dispatch(refreshWeather()),
      dispatch(refreshCatalog()),
      dispatch(refreshStaffRole()),
    ]);
  };
}
