import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** Leaves a screen whose record was deleted, here or on another phone. */
export function useGoBackWhen(shouldLeave: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (shouldLeave && isFocused) navigation.goBack();
  }, [shouldLeave, isFocused, navigation]);
}
