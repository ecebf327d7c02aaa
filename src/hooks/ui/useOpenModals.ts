import { useEffect, useSyncExternalStore } from "react";

import { createObservableValue } from "@/helpers/state/createObservableValue";

const openModalCount = createObservableValue(0);

/** Counts the calling component as an open native modal while it is mounted. */
export function useModalRegistration(isModal = true): void {
  useEffect(() => {
    if (!isModal) return undefined;
    openModalCount.setValue(openModalCount.getValue() + 1);
    return () => openModalCount.setValue(openModalCount.getValue() - 1);
  }, [isModal]);
}

/** Whether a sheet or a modal screen covers the app. */
export function useIsModalOpen(): boolean {
  return useSyncExternalStore(
    openModalCount.subscribe,
    () => openModalCount.getValue() > 0
  );
}
