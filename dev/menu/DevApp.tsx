import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "react-redux";

import { ServicesContext } from "@/context/ServicesContext";
import type { Services } from "@/services/types";
import type { SessionStore } from "@/store/createSessionStore";

import { App } from "../../App";
import type { CallDevFunction } from "../createDevCaller";

import { DevMenu } from "./DevMenu";
import { restoreDevSwitches } from "./devSwitches";

const FILL_STYLE = { flex: 1 };

/** Passes the session's store out to the menu, which also shows signed out. */
function StoreReporter({
  onChange,
}: {
  onChange: (store: SessionStore | null) => void;
}): ReactNode {
  const store = useStore() as SessionStore;

  useEffect(() => {
    onChange(store);
    return () => onChange(null);
  }, [store, onChange]);

  return null;
}

interface DevAppProps {
  services: Services;
  callDevFunction: CallDevFunction;
}

export function DevApp({ services, callDevFunction }: DevAppProps): ReactNode {
  const [isReady, setIsReady] = useState(false);
  const [store, setStore] = useState<SessionStore | null>(null);

  useEffect(() => {
    void restoreDevSwitches().then(() => setIsReady(true));
  }, []);

  if (!isReady) return null;

  // react-native-web resolves start and end from `dir`. A phone ignores it.
  const directionProps = { dir: services.layoutDirection.getDirection() };

  return (
    <View style={FILL_STYLE} {...directionProps}>
      <SafeAreaProvider>
        <App services={services}>
          <StoreReporter onChange={setStore} />
        </App>
        <ServicesContext value={services}>
          <DevMenu store={store} callDevFunction={callDevFunction} />
        </ServicesContext>
      </SafeAreaProvider>
    </View>
  );
}
