import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";

import { createObservableValue } from "@/helpers/state/createObservableValue";

// A sum, because a footer can stand on the tab bar, and because one screen can
// gain the focus before the other has lost it.
const footerOffset = createObservableValue(0);

/** Reports the `height` of a footer or the tab bar while its screen is focused. */
export function useFooterRegistration(height: number): void {
  useFocusEffect(
    useCallback(() => {
      footerOffset.setValue(footerOffset.getValue() + height);
      return () => footerOffset.setValue(footerOffset.getValue() - height);
    }, [height])
  );
}

/** From the window's bottom to the top of the footer or the tab bar, or 0. */
export function useFooterOffset(): number {
  return useSyncExternalStore(footerOffset.subscribe, footerOffset.getValue);
}
