import * as SplashScreen from "expo-splash-screen";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";

import { BadgeCelebration } from "@/components/achievements/BadgeCelebration";
import { ToastHost } from "@/components/ui";
import { SessionProvider } from "@/context/SessionProvider";
import { useAccount } from "@/hooks/auth/useAccount";
import { useAppResources } from "@/hooks/useAppResources";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectSettings } from "@/store/profile/profileSlice";

import { AppNavigationContainer } from "./AppNavigationContainer";
import { MainNavigator } from "./MainNavigator";
import { OnboardingNavigator } from "./OnboardingNavigator";
import { SignInNavigator } from "./SignInNavigator";

function SessionNavigator(): ReactNode {
  const isOnboarded = useAppSelector(
    (state) => selectSettings(state).onboardingStep === "done"
  );

  return (
    <AppNavigationContainer key={String(isOnboarded)}>
      {isOnboarded ? <MainNavigator /> : <OnboardingNavigator />}
    </AppNavigationContainer>
  );
}

/** Selects sign-in, onboarding or the app. The splash shows until it can. */
export function RootNavigator({ children }: PropsWithChildren): ReactNode {
  const account = useAccount();
  const isReady = useAppResources() && account !== undefined;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  if (!account) {
    return (
      <>
        <AppNavigationContainer>
          <SignInNavigator />
        </AppNavigationContainer>
        <ToastHost />
      </>
    );
  }

  return (
    <SessionProvider key={account.uid} account={account}>
      <SessionNavigator />
      <ToastHost />
      <BadgeCelebration />
      {children}
    </SessionProvider>
  );
}
