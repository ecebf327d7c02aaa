import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { StoredProfile } from "@/helpers/database/types";
import type { Account } from "@/helpers/firebase/types";
import {
  DEFAULT_USER_SETTINGS,
  type UserSettings,
} from "@/helpers/settings/userSettings";
import { type StaffRole, suggestClimate } from "@gharsa/domain";

interface ProfileState {
  account: Account;
  /** Selects the screens to offer. The server checks the role itself. */
  staffRole: StaffRole | null;
  profile: StoredProfile;
  settings: UserSettings;
}

const initialState: ProfileState = {
  account: { uid: "", email: "" },
  staffRole: null,
  profile: { avatar: null },
  settings: DEFAULT_USER_SETTINGS,
};

export const profileSlice = createSlice({
  name: "profile",
  initialState,
  reducers: {
    setAccount(state, { payload }: PayloadAction<Account>) {
      state.account = payload;
    },
    setStaffRole(state, { payload }: PayloadAction<StaffRole | null>) {
      state.staffRole = payload;
    },
    setProfile(state, { payload }: PayloadAction<StoredProfile>) {
      state.profile = payload;
    },
    setSettings(state, { payload }: PayloadAction<UserSettings>) {
      state.settings = payload;
    },
  },
  selectors: {
    selectAccount: (state) => state.account,
    selectStaffRole: (state) => state.staffRole,
    selectProfile: (state) => state.profile,
    selectSettings: (state) => state.settings,
    selectLocation: ({ profile }) => profile.location ?? null,
    selectClimate: ({ profile }) =>
      profile.climate ?? suggestClimate(profile.location ?? null),
    selectIsSouthernHemisphere: ({ profile }) =>
      (profile.location?.lat ?? 0) < 0,
  },
});

export const { setAccount, setStaffRole, setProfile, setSettings } =
  profileSlice.actions;

export const {
  selectAccount,
  selectStaffRole,
  selectProfile,
  selectSettings,
  selectLocation,
  selectClimate,
  selectIsSouthernHemisphere,
} = profileSlice.selectors;
