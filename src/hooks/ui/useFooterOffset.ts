import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useFocusEffect } from "@react-navigation/native";
import { use, useCallback, useSyncExternalStore } from "react";

import { createObservableValue } from "@/helpers/state/createObservableValue";

// A sum, because one screen can gain the focus before the other has lost it.
const footerOffset = createObservableValue(0);

/** Reports a footer's `height` while its screen is focused. */
export function useFooterRegistration(height: number): void {
  const offset = height + (use(BottomTabBarHeightContext) ?? 0);

  useFocusEffect(
    useCallback(() => {
      footerOffset.setValue(footerOffset.getValue() + offset);
      return () => footerOffset.setValue(footerOffset.getValue() - offset);
    }, [offset])
  );
}

/** From the window's bottom to the top of the focused screen's footer, or 0. */
export function useFooterOffset(): number {
  return useSyncExternalStore(footerOffset.subscribe, footerOffset.getValue);
}
