import { hasErrorCode } from "@/helpers/errors/hasErrorCode";
import type { CallableInput, EditorResponses } from "@gharsa/domain";

import { badgesApi } from "../achievements/badgesApi";
import { refreshCatalog } from "../catalog/catalogThunks";
import { refreshStaffRole } from "../profile/profileThunks";
import type { AppThunk } from "../types";

function refreshBadges(): AppThunk {
  return async (dispatch) => {
    await dispatch(
      badgesApi.endpoints.getBadges.initiate(undefined, {
        forceRefetch: true,
        subscribe: false,
      })
    );
  };
}

/** Resolves once this phone has fetched the change as well. */
export function saveContent<Name extends keyof EditorResponses>(
  name: Name,
  request: CallableInput<Name>
): AppThunk {
  const refreshContent = name === "saveBadge" ? refreshBadges : refreshCatalog;

  return async (dispatch, _getState, { services }) => {
    try {
      await services.backend.callFunction(name, request);
    } catch (error) {
      if (hasErrorCode(error, "forbidden")) await dispatch(refreshStaffRole());
      // The newer edit can name plants that this phone does not have yet.
      if (hasErrorCode(error, "editConflict")) await dispatch(refreshContent());
      throw error;
    }
    await dispatch(refreshContent());
  };
}
