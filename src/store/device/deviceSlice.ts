import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { PermissionState } from "@/services/types";
import { type CalendarDate, getLocalDate } from "@gharsa/domain";

interface DeviceState {
  /** Advances once a minute. Writes read the clock service instead. */
  now: number;
  today: CalendarDate;
  timeZone: string;
  isOnline: boolean;
  notificationPermission: PermissionState;
}

const initialState: DeviceState = {
  now: 0,
  today: "1970-01-01",
  timeZone: "UTC",
  isOnline: true,
  notificationPermission: "undetermined",
};

export const deviceSlice = createSlice({
  name: "device",
  initialState,
  reducers: {
    setClock(
      state,
      { payload }: PayloadAction<{ now: number; timeZone: string }>
    ) {
      state.now = payload.now;
      state.timeZone = payload.timeZone;
      state.today = getLocalDate(payload.now, payload.timeZone);
    },
    setIsOnline(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    setNotificationPermission(
      state,
      { payload }: PayloadAction<PermissionState>
    ) {
      state.notificationPermission = payload;
    },
  },
  selectors: {
    selectNow: (state) => state.now,
    selectToday: (state) => state.today,
    selectTimeZone: (state) => state.timeZone,
    selectIsOnline: (state) => state.isOnline,
    selectNotificationPermission: (state) => state.notificationPermission,
  },
});

export const { setClock, setIsOnline, setNotificationPermission } =
  deviceSlice.actions;

export const {
  selectNow,
  selectToday,
  selectTimeZone,
  selectIsOnline,
  selectNotificationPermission,
} = deviceSlice.selectors;
