import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";

import { createObservableValue } from "@/helpers/state/createObservableValue";

// A sum, because one screen can gain the focus before the other has lost it.
const footerHeight = createObservableValue(0);

/** Reports a footer's `height` while its screen is focused. */
export function useFooterRegistration(height: number): void {
  useFocusEffect(
    useCallback(() => {
      footerHeight.setValue(footerHeight.getValue() + height);
      return () => footerHeight.setValue(footerHeight.getValue() - height);
    }, [height])
  );
}

/** The height of the focused screen's footer; 0 if it has none. */
export function useFooterHeight(): number {
  return useSyncExternalStore(footerHeight.subscribe, footerHeight.getValue);
}
