import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The padding that clears the home bar; 0 where the tab bar clears it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  return isInsideTabs ? 0 : insets.bottom;
}
