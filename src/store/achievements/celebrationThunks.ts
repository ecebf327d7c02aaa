import { selectSettings } from "../profile/profileSlice";
import { updateSettings } from "../profile/profileThunks";
import type { AppThunk } from "../types";

import { badgesApi } from "./badgesApi";

/** Saved on the phone first, so that a failed request cannot replay it. */
export function finishCelebration(badgeId: string): AppThunk {
  return async (dispatch, getState) => {
    const { celebratedBadgeIds } = selectSettings(getState());
    await dispatch(
      updateSettings({ celebratedBadgeIds: [...celebratedBadgeIds, badgeId] })
    );
    await dispatch(
      badgesApi.endpoints.getUncelebratedBadges.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      })
    );
  };
}
