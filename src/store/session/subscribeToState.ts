import type { SyncWorker } from "@/helpers/sync";
import type { Unsubscribe } from "@/services/types";

import { checkAccountDeletion } from "../account/accountThunks";
import { api } from "../api";
import type { SessionStore } from "../createSessionStore";
import { selectTimeZone } from "../device/deviceSlice";
import { selectSortInputs, sortPlantsByDueDate } from "../garden/listThunks";
import {
  rebuildReminders,
  selectReminderInputs,
} from "../garden/reminderThunks";
import { selectLocation, selectProfile } from "../profile/profileSlice";
import { updateProfile } from "../profile/profileThunks";
import { selectCanReachBackend } from "../sync/syncSelectors";
import { selectRejectedCount } from "../sync/syncSlice";
import { syncWithBackend } from "../sync/syncThunks";
import type { RootState } from "../types";
import { refreshWeather } from "../weather/weatherThunks";

/** Calls `listener` with the selected value now, and whenever it changes. */
function observeStore<Value>(
  store: SessionStore,
  selector: (state: RootState) => Value,
  listener: (value: Value) => void
): Unsubscribe {
  let currentValue = selector(store.getState());
  listener(currentValue);

  return store.subscribe(() => {
    const nextValue = selector(store.getState());
    if (nextValue === currentValue) return;
    currentValue = nextValue;
    listener(nextValue);
  });
}

function selectHasTimeZoneChanged(state: RootState): boolean {
  const { timeZone } = selectProfile(state);
  return timeZone !== undefined && timeZone !== selectTimeZone(state);
}

/** Starts the background work that follows from changes in the store. */
export function subscribeToState(
  store: SessionStore,
  syncWorker: SyncWorker
): Unsubscribe[] {
  return [
    observeStore(store, selectCanReachBackend, (canReachBackend) => {
      syncWorker.setOnline(canReachBackend);
      if (canReachBackend) store.dispatch(api.internalActions.onOnline());
      void store.dispatch(syncWithBackend());
    }),
    observeStore(store, selectRejectedCount, (rejectedCount) => {
      if (rejectedCount > 0) void store.dispatch(checkAccountDeletion());
    }),
    // The server counts streak days in the profile's zone, which every update sets.
    observeStore(store, selectHasTimeZoneChanged, (hasChanged) => {
      if (hasChanged) void store.dispatch(updateProfile({}));
    }),
    observeStore(store, selectLocation, () => store.dispatch(refreshWeather())),
    observeStore(store, selectSortInputs, () =>
      store.dispatch(sortPlantsByDueDate())
    ),
    observeStore(store, selectReminderInputs, () =>
      store.dispatch(rebuildReminders())
    ),
  ];
}
