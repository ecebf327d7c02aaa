import { buildGardenExport } from "@/helpers/account/buildGardenExport";
import { ignoreBackendError } from "@/helpers/errors/ignoreBackendError";

import type { AppThunk } from "../types";

/**
 * Ends the session if the account is deleted, and returns whether it is. Only
 * the marker proves that: an error code can also mean an expired sign-in.
 */
export function checkAccountDeletion(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { account, services, eraseSession }) => {
    const hasMarker = await services.backend.accountRemote
      .hasDeletionMarker(account.uid)
      .catch(ignoreBackendError);
    if (!hasMarker) return false;

    await eraseSession();
    return true;
  };
}

export function requestAccountDeletion(): AppThunk {
  return async (dispatch, _getState, { services, eraseSession }) => {
    try {
      await services.backend.callFunction("deleteUserAccount", {});
    } catch (error) {
      // Once the marker exists, the server finishes the deletion by itself.
      if (await dispatch(checkAccountDeletion())) return;
      throw error;
    }
    await eraseSession();
  };
}

export function exportGarden(): AppThunk {
  return async (_dispatch, _getState, { database, services }) =>
    services.shareJsonFile(await buildGardenExport(database, services));
}
