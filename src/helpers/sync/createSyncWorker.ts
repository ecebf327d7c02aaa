import isEqual from "fast-deep-equal";

import { loadRestoreState } from "@/helpers/database/keyValues";
import { BackendError } from "@/helpers/errors/BackendError";
import { createObservableValue } from "@/helpers/state/createObservableValue";
import { SECOND_MS } from "@gharsa/domain";
import { Mutex } from "@gharsa/libraries/asyncMutex";

import {
  createRequestGate,
  type RequestGate,
  SyncInterruptedError,
} from "./createRequestGate";
import { createRetryingTask } from "./createRetryingTask";
import {
  deleteObsoletePhotoFiles,
  type PhotoQueueOptions,
  uploadPendingPhotos,
} from "./photoQueue";
import {
  COMMIT_LAG_SECONDS,
  pullGarden,
  recheckGarden,
  restoreGarden,
} from "./pullGarden";
import { pushOutbox } from "./pushOutbox";
import type { GardenRemote, SyncStatus, SyncWorker } from "./types";

export const INITIAL_SYNC_STATUS: SyncStatus = {
  phase: "idle",
  hasRestored: false,
  restoredRowCount: 0,
  totalRowCount: null,
};

interface SyncWorkerOptions extends PhotoQueueOptions {
  remote: GardenRemote;
}

function applyGate(
  { remote, media, ...localOptions }: SyncWorkerOptions,
  { runRequest }: RequestGate
): SyncWorkerOptions {
  return {
    ...localOptions,
    remote: {
      commitWrites: (writes) => runRequest(() => remote.commitWrites(writes)),
      countDocuments: (collection) =>
        runRequest(() => remote.countDocuments(collection)),
      fetchPage: (...args) => runRequest(() => remote.fetchPage(...args)),
      fetchProfile: () => runRequest(() => remote.fetchProfile()),
    },
    media: {
      upload: (file) => runRequest(() => media.upload(file)),
      remove: (url) => runRequest(() => media.remove(url)),
    },
  };
}

/** Returns false if `task` failed and should be retried. */
async function attemptTask(task: () => Promise<void>): Promise<boolean> {
  try {
    await task();
    return true;
  } catch (error) {
    if (error instanceof SyncInterruptedError) {
      return true;
    }
    if (!(error instanceof BackendError)) {
      console.error("Sync failed with a local error.", error);
    }
    return false;
  }
}

/** Rows, uploads and file deletion are separate tasks: none waits for another. */
export function createSyncWorker(workerOptions: SyncWorkerOptions): SyncWorker {
  const gate = createRequestGate();
  const options = applyGate(workerOptions, gate);
  const { database, remote } = options;
  const status = createObservableValue(INITIAL_SYNC_STATUS);
  // A page that was fetched during a push could undo the pushed edits locally.
  const rowMutex = new Mutex();
  let recheckTimer: ReturnType<typeof setTimeout> | undefined;

  function updateStatus(fields: Partial<SyncStatus>): void {
    const nextStatus = { ...status.getValue(), ...fields };
    if (!isEqual(nextStatus, status.getValue())) {
      status.setValue(nextStatus);
    }
  }

  function pullChanges(): Promise<void> {
    return status.getValue().hasRestored
      ? pullGarden(database, remote)
      : restoreGarden(database, remote, updateStatus);
  }

  /** If it fails, the next sync schedules it again. */
  function startRecheck(): void {
    void rowMutex.runExclusive(() =>
      attemptTask(() => recheckGarden(database, remote))
    );
  }

  async function syncRows(): Promise<void> {
    clearTimeout(recheckTimer);
    updateStatus({ hasRestored: await loadRestoreState(database) });
    if (gate.isOpen()) {
      updateStatus({ phase: "syncing" });
      await pushOutbox(database, remote, pullChanges);
      await pullChanges();
      recheckTimer = setTimeout(startRecheck, COMMIT_LAG_SECONDS * SECOND_MS);
    }
  }

  async function syncPhotos(): Promise<void> {
    if (gate.isOpen()) {
      await uploadPendingPhotos(options);
    }
  }

  const rowTask = createRetryingTask(async () => {
    const hasSucceeded = await rowMutex.runExclusive(() =>
      attemptTask(syncRows)
    );
    updateStatus({ phase: hasSucceeded ? "idle" : "failed" });
    return hasSucceeded;
  });
  const uploadTask = createRetryingTask(() => attemptTask(syncPhotos));
  const cleanupTask = createRetryingTask(() =>
    attemptTask(() => deleteObsoletePhotoFiles(options))
  );

  function requestSync(): Promise<void> {
    void uploadTask.requestRun();
    void cleanupTask.requestRun();
    return rowTask.requestRun();
  }

  const unsubscribeFromDatabase = database.subscribe((change, origin) => {
    if (origin === "local") {
      void requestSync();
    } else if (change.hasOutboxChanged) {
      void cleanupTask.requestRun();
    }
  });
  // Offline, this only reads `hasRestored` and deletes obsolete photo files.
  void requestSync();

  return {
    requestSync,
    setOnline(isOnline) {
      if (isOnline !== gate.isOpen()) {
        gate.setOnline(isOnline);
        void requestSync();
      }
    },
    subscribe: status.subscribe,
    async stop() {
      unsubscribeFromDatabase();
      gate.close();
      await Promise.all([
        rowTask.stop(),
        uploadTask.stop(),
        cleanupTask.stop(),
      ]);
      clearTimeout(recheckTimer);
      await rowMutex.waitForUnlock();
    },
  };
}
