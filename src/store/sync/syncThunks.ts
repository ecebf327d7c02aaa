import { ignoreClosedDatabase } from "@/helpers/errors/DatabaseClosedError";

import { checkAccountDeletion } from "../account/accountThunks";
import { refreshCatalog } from "../catalog/catalogThunks";
import { refreshStaffRole } from "../profile/profileThunks";
import type { AppThunk } from "../types";
import { refreshWeather } from "../weather/weatherThunks";

import { selectCanReachBackend } from "./syncSelectors";

/** In this order, because refreshing a deleted user's token signs them out. */
function refreshAccount(): AppThunk {
  return async (dispatch) => {
    const isDeleted = await dispatch(checkAccountDeletion());
    if (!isDeleted) await dispatch(refreshStaffRole());
  };
}

/** Runs on reconnect, on foreground and on pull to refresh. */
export function syncWithBackend(): AppThunk {
  return async (dispatch, getState, { syncWorker }) => {
    if (!selectCanReachBackend(getState())) return;

    await Promise.all([
      syncWorker.requestSync(),
      dispatch(refreshWeather()),
      dispatch(refreshCatalog()).catch(ignoreClosedDatabase),
      dispatch(refreshAccount()),
    ]);
  };
}
