import {
  commitMutations,
  installBundledCatalog,
  loadRestoreState,
  loadWeather,
  openGardenDatabase,
} from "@/helpers/database";
import type { Account } from "@/helpers/firebase/types";
import { readUserSettings } from "@/helpers/settings/userSettings";
import { createSyncWorker, INITIAL_SYNC_STATUS } from "@/helpers/sync";
import type { Services } from "@/services/types";
import {
  catalogPlants,
  CONTENT_VERSION,
  dailyTips,
} from "@gharsa/content/catalog";
import { Mutex } from "@gharsa/libraries/asyncMutex";

import { api } from "../api";
import { loadCatalog } from "../catalog/catalogThunks";
import { createSessionStore, type SessionStore } from "../createSessionStore";
import {
  refreshClock,
  refreshNotificationPermission,
} from "../device/deviceThunks";
import { applyGardenChange, loadGarden } from "../garden/loadThunks";
import { setAccount, setSettings } from "../profile/profileSlice";
import { loadCart } from "../shop/cartThunks";
import { selectIsAuthenticated, setSyncStatus } from "../sync/syncSlice";
import type { AppThunk } from "../types";
import { setWeather } from "../weather/weatherSlice";

import { eraseLocalData } from "./eraseLocalData";
import { subscribeToDevice } from "./subscribeToDevice";
import { subscribeToState } from "./subscribeToState";

export interface Session {
  store: SessionStore;
  closeSession: () => Promise<void>;
}

function loadStoredState(): AppThunk {
  return async (dispatch, _getState, { account, database }) => {
    dispatch(setAccount(account));
    dispatch(refreshClock());
    await installBundledCatalog(database, {
      version: CONTENT_VERSION,
      plants: catalogPlants,
      tips: dailyTips,
    });
    const [settings, weather, hasRestored] = await Promise.all([
      readUserSettings(account.uid),
      loadWeather(database),
      loadRestoreState(database),
      dispatch(loadCart()),
      dispatch(loadCatalog()),
      dispatch(loadGarden()),
      dispatch(refreshNotificationPermission()),
    ]);
    dispatch(setSettings(settings));
    dispatch(setWeather(weather));
    dispatch(setSyncStatus({ ...INITIAL_SYNC_STATUS, hasRestored }));
  };
}

/** Opens the account's data on this phone. It never waits for the network. */
export async function openSession(
  services: Services,
  account: Account
): Promise<Session> {
  const database = await openGardenDatabase(
    services.openSqlConnection,
    account.uid
  );
  const syncWorker = createSyncWorker({
    database,
    remote: services.backend.createGardenRemote(account.uid),
    media: services.media,
    photoFiles: services.photoFiles,
  });

  // Locked for as long as the session is open.
  const sessionMutex = new Mutex();
  await sessionMutex.acquire();
  let erasure: Promise<void> | undefined;

  const reloadMutex = new Mutex();
  const store = createSessionStore({
    account,
    services,
    database,
    syncWorker,
    // Parallel checks can each find the deletion marker.
    eraseSession: () => (erasure ??= signOutAndErase()),
    async saveMutations(mutations) {
      await commitMutations(database, mutations);
      await reloadMutex.waitForUnlock();
    },
  });
  try {
    await store.dispatch(loadStoredState());
  } catch (error) {
    await syncWorker.stop();
    await database.close();
    throw error;
  }

  const subscriptions = [
    database.subscribe((change) =>
      reloadMutex.runExclusive(() => store.dispatch(applyGardenChange(change)))
    ),
    syncWorker.subscribe((status) => store.dispatch(setSyncStatus(status))),
    ...subscribeToState(store, syncWorker),
    ...subscribeToDevice(store, services, account),
  ];

  async function closeSession(): Promise<void> {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    store.dispatch(api.util.resetApiState());
    await syncWorker.stop();
    await reloadMutex.waitForUnlock();
    await database.close();
    sessionMutex.release();
  }

  async function signOutAndErase(): Promise<void> {
    // Signing out closes the session and cancels the reminders. If Auth has
    // already done that, it may now hold another account.
    if (selectIsAuthenticated(store.getState())) {
      await services.backend.auth.signOut();
    }
    await sessionMutex.waitForUnlock();
    await eraseLocalData(services, account.uid);
  }

  return { store, closeSession };
}
