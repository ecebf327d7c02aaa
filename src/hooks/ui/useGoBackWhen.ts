import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "@/context/ServicesContext";

/** Leaves a screen whose record was deleted, here or on another phone. */
export function useGoBackWhen(shouldLeave: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { waitForModalDismissal } = useServices();

  useEffect(() => {
    if (!shouldLeave || !isFocused) return undefined;

    let isCancelled = false;
    // The deletion has just closed its confirmation sheet.
    void waitForModalDismissal().then(() => {
      if (!isCancelled) navigation.goBack();
    });
    return () => {
      isCancelled = true;
    };
  }, [shouldLeave, isFocused, navigation, waitForModalDismissal]);
}
