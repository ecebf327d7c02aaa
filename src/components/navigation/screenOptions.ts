import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

/** Screens draw their own header, with `TopBar` or `TabHeader`. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
};

export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  presentation: "modal",
  animation: "slide_from_bottom",
};
