import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

/** Refetches for a screen that stayed mounted behind another screen or tab. */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const navigation = useNavigation();
  const refetchData = useEffectEvent(refetch);

  // `useIsFocused` would render the whole screen again on each transition.
  useEffect(() => {
    let hasBlurred = false;
    const subscriptions = [
      navigation.addListener("blur", () => {
        hasBlurred = true;
      }),
      navigation.addListener("focus", () => {
        if (hasBlurred) refetchData();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [navigation]);
}
