import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { useProfileRestore } from "@/hooks/auth/useProfileRestore";
import { useAppSelector } from "@/hooks/useAppStore";
import { LanguageStepScreen } from "@/screens/auth/LanguageStep";
import { LocationStepScreen } from "@/screens/auth/LocationStep";
import { NameStepScreen } from "@/screens/auth/NameStep";
import { ProfileRestoreScreen } from "@/screens/auth/ProfileRestore";
import { RemindersStepScreen } from "@/screens/auth/RemindersStep";
import { LocationEditorScreen } from "@/screens/profile/LocationEditor";
import { selectOnboardingStep } from "@/store/auth/onboardingThunks";

import { MODAL_OPTIONS, STACK_OPTIONS } from "./screenOptions";

const STEP_SCREENS = {
  name: NameStepScreen,
  language: LanguageStepScreen,
  location: LocationStepScreen,
  reminders: RemindersStepScreen,
};

type OnboardingRoutes = Record<
  keyof typeof STEP_SCREENS | "LocationEditor",
  undefined
>;

const Stack = createNativeStackNavigator<OnboardingRoutes>();

/** The saved step selects the screen, so a reload resumes where it stopped. */
export function OnboardingNavigator(): ReactNode {
  const step = useAppSelector(selectOnboardingStep);
  const isRestoringProfile = useProfileRestore();

  if (step === "done") return null;
  if (isRestoringProfile) return <ProfileRestoreScreen />;

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen
        name={step}
        component={STEP_SCREENS[step]}
        options={{ animation: "fade" }}
      />
      <Stack.Screen
        name="LocationEditor"
        component={LocationEditorScreen}
        options={MODAL_OPTIONS}
      />
    </Stack.Navigator>
  );
}
