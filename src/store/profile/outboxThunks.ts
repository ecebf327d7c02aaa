import {
  discardRejectedPhoto,
  type PhotoTarget,
  retryRejectedItems,
} from "@/helpers/database";

import type { AppThunk } from "../types";

export function retryOutbox(): AppThunk {
  return async (_dispatch, _getState, { database, syncWorker }) => {
    await retryRejectedItems(database);
    await syncWorker.requestSync();
  };
}

export function removeRejectedPhoto(target: PhotoTarget): AppThunk {
  return (_dispatch, _getState, { database }) =>
    discardRejectedPhoto(database, target);
}
