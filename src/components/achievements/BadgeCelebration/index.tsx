import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from "react";
import { useStore } from "react-redux";

import { useServices } from "@/context/ServicesContext";
import { useBadgeToCelebrate } from "@/hooks/achievements/useBadgeToCelebrate";
import { useIsOverlayOpen } from "@/hooks/ui/useOpenOverlays";
import { finishCelebration } from "@/store/achievements/celebrationThunks";
import { watchAchievements } from "@/store/achievements/watchAchievements";
import type { SessionStore } from "@/store/createSessionStore";

import { CelebrationDialog } from "./CelebrationDialog";

const useSessionStore = useStore.withTypes<SessionStore>();

function AfterDismissal({ children }: PropsWithChildren): ReactNode {
  const { waitForModalDismissal } = useServices();
  const [isDismissed, setIsDismissed] = useState(false);

  useEffect(() => {
    void waitForModalDismissal().then(() => setIsDismissed(true));
  }, [waitForModalDismissal]);

  return isDismissed && children;
}

function WithoutOpenOverlay({ children }: PropsWithChildren): ReactNode {
  return !useIsOverlayOpen() && <AfterDismissal>{children}</AfterDismissal>;
}

/** Celebrates each new badge in turn. Mount it once in a session. */
export function BadgeCelebration(): ReactNode {
  const store = useSessionStore();
  const badge = useBadgeToCelebrate();

  useEffect(() => watchAchievements(store), [store]);

  if (!badge) return null;

  return (
    <WithoutOpenOverlay>
      <CelebrationDialog
        badge={badge}
        onDismiss={() => store.dispatch(finishCelebration(badge.id))}
      />
    </WithoutOpenOverlay>
  );
}
