import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { useServices } from "@/context/ServicesContext";

/** Leaves a screen whose record was deleted, here or on another phone. */
export function useGoBackWhen(shouldLeave: boolean): void {
  const navigation = useNavigation();
  const { waitForModalDismissal } = useServices();

  useFocusEffect(
    useCallback(() => {
      if (!shouldLeave) return undefined;

      let isCancelled = false;
      // The deletion has just closed its confirmation sheet.
      void waitForModalDismissal().then(() => {
        if (!isCancelled) navigation.goBack();
      });
      return () => {
        isCancelled = true;
      };
    }, [shouldLeave, navigation, waitForModalDismissal])
  );
}
