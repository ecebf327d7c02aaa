import type { StoredProfile } from "@/helpers/database";
import { switchLanguage } from "@/helpers/settings/language";
import type { UserSettings } from "@/helpers/settings/userSettings";
import type { Language } from "@gharsa/domain";

import { selectNotificationPermission } from "../device/deviceSlice";
import { selectProfile, selectSettings } from "../profile/profileSlice";
import {
  setRemindersEnabled,
  updateProfile,
  updateSettings,
} from "../profile/profileThunks";
import type { AppThunk, RootState } from "../types";

export type OnboardingStep = UserSettings["onboardingStep"];

export function selectOnboardingStep(state: RootState): OnboardingStep {
  return selectSettings(state).onboardingStep;
}

export function goToStep(onboardingStep: OnboardingStep): AppThunk {
  return updateSettings({ onboardingStep });
}

function findUnansweredStep(profile: StoredProfile): OnboardingStep {
  if (!profile.displayName) return "name";
  if (!profile.language) return "language";
  // The notification permission belongs to the phone, so each phone asks.
  return profile.location ? "reminders" : "location";
}

/** Skips the steps that a restored profile answers, and applies its language. */
export function skipAnsweredSteps(): AppThunk {
  return async (dispatch, getState, { services }) => {
    if (selectOnboardingStep(getState()) !== "name") return;

    const profile = selectProfile(getState());
    await dispatch(goToStep(findUnansweredStep(profile)));
    if (profile.language) {
      await switchLanguage(profile.language, services.layoutDirection);
    }
  };
}

/** `switchLanguage` can reload the app, so the next step is saved before it. */
export function finishLanguageStep(language: Language): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await dispatch(updateProfile({ language }));
    await dispatch(goToStep("location"));
    await switchLanguage(language, services.layoutDirection);
  };
}

/** Stays on the step after a denial, so that it can explain what remains. */
export function finishWithReminders(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(setRemindersEnabled(true));
    if (selectNotificationPermission(getState()) === "granted") {
      await dispatch(goToStep("done"));
    }
  };
}

export function finishWithoutReminders(): AppThunk {
  return updateSettings({ areRemindersEnabled: false, onboardingStep: "done" });
}
