import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from "react";
import { Provider } from "react-redux";

import { GardenSkeleton } from "@/components/garden/GardenSkeleton";
import { LoadErrorView, Screen, ScreenContent } from "@/components/ui";
import type { Account } from "@/helpers/firebase/types";
import { lifecycleMutex } from "@/store/session/lifecycleMutex";
import { openSession, type Session } from "@/store/session/openSession";

import { useServices } from "./ServicesContext";

interface SessionProviderProps extends PropsWithChildren {
  account: Account;
}

/** Provides the account's store. Mount it with the account's uid as `key`. */
export function SessionProvider({
  account: { uid, email },
  children,
}: SessionProviderProps): ReactNode {
  const services = useServices();
  const [session, setSession] = useState<Session | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return undefined;

    const opening = lifecycleMutex
      .runExclusive(() => openSession(services, { uid, email }))
      .catch(() => null);
    void opening.then((openedSession) => {
      setSession(openedSession);
      setHasFailed(openedSession === null);
    });

    return () => {
      void lifecycleMutex.runExclusive(async () =>
        (await opening)?.closeSession()
      );
    };
  }, [services, uid, email, hasFailed]);

  if (session) return <Provider store={session.store}>{children}</Provider>;

  return (
    <Screen>
      <ScreenContent>
        {hasFailed ? (
          <LoadErrorView onRetry={() => setHasFailed(false)} />
        ) : (
          <GardenSkeleton hasHeader />
        )}
      </ScreenContent>
    </Screen>
  );
}
