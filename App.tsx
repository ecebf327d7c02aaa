import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import "@/i18n";
import { CrashBoundary } from "@/components/CrashBoundary";
import { RootNavigator } from "@/components/navigation/RootNavigator";
import { ServicesContext } from "@/context/ServicesContext";
import type { Services } from "@/services/types";

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Mounted inside each signed-in session, with access to its store. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <CrashBoundary>
              <RootNavigator>{children}</RootNavigator>
            </CrashBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
