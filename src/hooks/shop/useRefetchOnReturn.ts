import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";

/** Refetches for a screen that stayed mounted behind another screen or tab. */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const isFocused = useIsFocused();
  const wasFocusedRef = useRef(isFocused);
  const refetchData = useEffectEvent(refetch);

  useEffect(() => {
    if (isFocused && !wasFocusedRef.current) refetchData();
    wasFocusedRef.current = isFocused;
  }, [isFocused]);
}
