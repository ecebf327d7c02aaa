import {
  commitMutations,
  type GardenDatabase,
  type GardenMutation,
  loadCareDays,
  loadCareLogs,
  loadGrowthEntries,
  loadOutboxItems,
  loadPlantSummaries,
  loadProfile,
  loadSpaces,
  openGardenDatabase,
} from "@/helpers/database";
import { BackendError } from "@/helpers/errors/BackendError";
import {
  createSyncWorker,
  type GardenRemote,
  type SyncStatus,
} from "@/helpers/sync";
import type { MediaStore, OpenSqlConnection } from "@/services/types";
import { createSqlJsStorage } from "@/test-utils/createSqlJsStorage";

import { createFakeMediaStore } from "../../dev/fakes/createFakeMediaStore";
import { createFakePhotoFileStore } from "../../dev/fakes/createFakePhotoFileStore";

const MAX_ROW_COUNT = 10_000;

interface TestPhoneOptions {
  remote: GardenRemote;
  media?: MediaStore;
  storage?: OpenSqlConnection;
  uid?: string;
}

const closeCallbacks: (() => Promise<void>)[] = [];

/** Stops every phone that was created since the last call. */
export async function closeTestPhones(): Promise<void> {
  await Promise.all(closeCallbacks.splice(0).map((closeApp) => closeApp()));
}

/** Everything that the screens can read. */
async function loadGarden(database: GardenDatabase) {
  const plants = await loadPlantSummaries(database);
  const careLogs = await Promise.all(
    plants.map(({ id }) =>
      loadCareLogs(database, { plantId: id, limit: MAX_ROW_COUNT })
    )
  );
  const growthEntries = await Promise.all(
    plants.map(({ id }) => loadGrowthEntries(database, id))
  );
  return {
    profile: await loadProfile(database),
    spaces: await loadSpaces(database),
    plants,
    careLogs: careLogs.flat(),
    growthEntries: growthEntries.flat(),
    careDays: await loadCareDays(database),
    outboxItems: await loadOutboxItems(database, MAX_ROW_COUNT),
  };
}

/** The real database and sync worker, on in-memory files. Starts offline. */
export async function createTestPhone({
  remote: server,
  media = createFakeMediaStore(),
  storage = createSqlJsStorage(),
  uid = "alice",
}: TestPhoneOptions) {
  // A copy, so that a spy on it affects this phone only.
  const remote = { ...server };
  const photoFiles = createFakePhotoFileStore();
  const statuses: SyncStatus[] = [];

  async function launchApp() {
    const database = await openGardenDatabase(storage, uid);
    const worker = createSyncWorker({ database, remote, media, photoFiles });
    worker.subscribe((status) => statuses.push(status));
    return { database, worker };
  }

  const phone = {
    ...(await launchApp()),
    remote,
    storage,
    photoFiles,
    statuses,
    commitMutations: (...mutations: GardenMutation[]): Promise<void> =>
      commitMutations(phone.database, mutations),
    loadGarden: (): ReturnType<typeof loadGarden> => loadGarden(phone.database),

    async goOnline(): Promise<void> {
      phone.worker.setOnline(true);
      await phone.worker.requestSync();
    },

    /** Goes online for one sync only. */
    async syncOnce(): Promise<void> {
      // Ends the run that the last write started, which would be a second sync.
      await phone.worker.requestSync();
      await phone.goOnline();
      phone.worker.setOnline(false);
      await phone.worker.requestSync();
    },

    /** The server handles the next push, and the phone sees a timeout. */
    loseNextResponse(): void {
      remote.commitWrites = async (writes) => {
        remote.commitWrites = server.commitWrites;
        await Promise.allSettled([server.commitWrites(writes)]);
        throw new BackendError({ code: "timeout" });
      };
    },

    async closeApp(): Promise<void> {
      await phone.worker.stop();
      await phone.database.close();
    },

    async restartApp(): Promise<void> {
      await phone.closeApp();
      Object.assign(phone, await launchApp());
    },
  };
  closeCallbacks.push(phone.closeApp);
  return phone;
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;
