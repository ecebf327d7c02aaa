import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { useColorScheme } from "react-native";

import { useLayoutDirection } from "@/hooks/ui/useLayoutDirection";
import { usePalette } from "@/theme";

export function AppNavigationContainer({
  children,
}: PropsWithChildren): ReactNode {
  const { direction } = useLayoutDirection();
  const { primary, background, surface, text, border, error } = usePalette();
  const baseTheme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const colors = {
    primary,
    background,
    card: surface,
    text,
    border,
    notification: error,
  };

  return (
    <NavigationContainer direction={direction} theme={{ ...baseTheme, colors }}>
      {children}
    </NavigationContainer>
  );
}
