import type { AppThunk } from "../types";

import { setClock, setNotificationPermission } from "./deviceSlice";

export function refreshClock(): AppThunk<void> {
  return (dispatch, _getState, { services: { clock } }) => {
    dispatch(setClock({ now: clock.getNow(), timeZone: clock.getTimeZone() }));
  };
}

export function refreshNotificationPermission(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(setNotificationPermission(await services.push.getPermission()));
  };
}

export function requestNotificationPermission(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(setNotificationPermission(await services.push.register()));
  };
}
