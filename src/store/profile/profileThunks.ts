import { ignoreBackendError } from "@/helpers/errors/ignoreBackendError";
import { switchLanguage } from "@/helpers/settings/language";
import {
  type UserSettings,
  writeUserSettings,
} from "@/helpers/settings/userSettings";
import type { Language, UserProfile } from "@gharsa/domain";

import { selectNotificationPermission } from "../device/deviceSlice";
import { requestNotificationPermission } from "../device/deviceThunks";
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

/** A change of direction reloads the app, so await every other write first. */
export function updateLanguage(language: Language): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await dispatch(updateProfile({ language }));
    await switchLanguage(language, services.layoutDirection);
  };
}

/** Enabling also requests the permission, if it was never requested. */
export function setRemindersEnabled(areRemindersEnabled: boolean): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(updateSettings({ areRemindersEnabled }));
    const permission = selectNotificationPermission(getState());
    if (areRemindersEnabled && permission === "undetermined") {
      await dispatch(requestNotificationPermission());
    }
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
