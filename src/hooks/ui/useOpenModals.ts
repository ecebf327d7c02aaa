import { useEffect, useSyncExternalStore } from "react";

const listeners = new Set<() => void>();
let openModalCount = 0;

function changeOpenModalCount(delta: number): void {
  openModalCount += delta;
  listeners.forEach((listener) => listener());
}

function subscribeToModals(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Counts the calling component as an open native modal while it is mounted. */
export function useModalRegistration(isModal = true): void {
  useEffect(() => {
    if (!isModal) return undefined;
    changeOpenModalCount(1);
    return () => changeOpenModalCount(-1);
  }, [isModal]);
}

/** Whether a sheet or a modal screen covers the app. */
export function useIsModalOpen(): boolean {
  return useSyncExternalStore(subscribeToModals, () => openModalCount > 0);
}
