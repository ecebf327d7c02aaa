import { ignoreBackendError } from "@/helpers/errors/ignoreBackendError";
import {
  type UserSettings,
  writeUserSettings,
} from "@/helpers/settings/userSettings";
import type { UserProfile } from "@gharsa/domain";

import type { AppThunk } from "../types";

import { selectSettings, setSettings, setStaffRole } from "./profileSlice";

export function updateProfile(fields: Partial<UserProfile>): AppThunk {
  return (_dispatch, _getState, { saveMutations, services }) =>
    saveMutations([
      {
        kind: "updateProfile",
        fields: { ...fields, timeZone: services.clock.getTimeZone() },
      },
    ]);
}

export function updateSettings(fields: Partial<UserSettings>): AppThunk {
  return (dispatch, getState, { account }) => {
    const settings = { ...selectSettings(getState()), ...fields };
    dispatch(setSettings(settings));
    return writeUserSettings(account.uid, settings);
  };
}

export function refreshStaffRole(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const role = await services.backend.auth
      .refreshRole()
      .catch(ignoreBackendError);
    if (role !== undefined) dispatch(setStaffRole(role));
  };
}
