import { useEffect, useState } from "react";

import { useServices } from "@/context/ServicesContext";

const MS_PER_SECOND = 1000;

/**
 * The whole seconds until `deadline`. Each tick reads the clock, because timers
 * stop while the user is in their mail app. Remount it for a new `deadline`.
 */
export function useCountdown(deadline: number): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  const hasEnded = now >= deadline;

  useEffect(() => {
    if (hasEnded) return undefined;
    const timer = setInterval(() => setNow(clock.getNow()), MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [clock, hasEnded]);

  return hasEnded ? 0 : Math.ceil((deadline - now) / MS_PER_SECOND);
}
