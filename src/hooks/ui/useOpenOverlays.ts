import { useEffect, useSyncExternalStore } from "react";

import { createObservableValue } from "@/helpers/state/createObservableValue";

const openOverlayCount = createObservableValue(0);

/** Counts the calling component as an open overlay while it is mounted. */
export function useOverlayRegistration(isOverlay = true): void {
  useEffect(() => {
    if (!isOverlay) return undefined;
    openOverlayCount.setValue(openOverlayCount.getValue() + 1);
    return () => openOverlayCount.setValue(openOverlayCount.getValue() - 1);
  }, [isOverlay]);
}

/** Whether a sheet, a modal screen or a toast with an action is showing. */
export function useIsOverlayOpen(): boolean {
  return useSyncExternalStore(
    openOverlayCount.subscribe,
    () => openOverlayCount.getValue() > 0
  );
}
