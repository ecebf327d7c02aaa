import { deleteGardenDatabase } from "@/helpers/database";
import { ignoreBackendError } from "@/helpers/errors/ignoreBackendError";
import { readSavedAccount } from "@/helpers/settings/savedAccount";
import { deleteUserKeys } from "@/helpers/settings/storage";
import { listStoredUids } from "@/helpers/settings/userSettings";
import type { Services } from "@/services/types";

import { lifecycleMutex } from "./lifecycleMutex";

/** Deletes all that this phone holds for `uid`, whose session must be closed. */
export function eraseLocalData(services: Services, uid: string): Promise<void> {
  return lifecycleMutex.runExclusive(async () => {
    await deleteGardenDatabase(services, uid);
    await services.deleteCachedFiles();
    // Last, because `listStoredUids` finds an interrupted erasure by its keys.
    await deleteUserKeys(uid);
  });
}

/**
 * Erases each signed-out account that has a deletion marker. A deleted user
 * cannot renew the ID token that reading it needs, so the server reads it.
 */
export async function eraseDeletedAccounts(services: Services): Promise<void> {
  const savedAccount = await readSavedAccount();
  const signedOutUids = (await listStoredUids()).filter(
    (uid) => uid !== savedAccount?.uid
  );

  for (const uid of signedOutUids) {
    const status = await services.backend
      .callFunction("getDeletionStatus", { uid })
      .catch(ignoreBackendError);
    if (status?.isDeleted) await eraseLocalData(services, uid);
  }
}
