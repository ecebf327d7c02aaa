import type { PropsWithChildren, ReactNode } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useOverlayRegistration } from "@/hooks/ui/useOpenOverlays";
import { SPACING, usePalette } from "@/theme";

interface ScreenProps extends PropsWithChildren {
  /** On iOS a modal screen is a sheet that starts below the status bar. */
  isModal?: boolean;
}

/** A screen's background, clear of the status bar. */
export function Screen({ isModal = false, children }: ScreenProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const paddingTop = isModal && Platform.OS === "ios" ? SPACING.sm : insets.top;
  useOverlayRegistration(isModal);

  return (
    <View style={{ flex: 1, paddingTop, backgroundColor: palette.background }}>
      {children}
    </View>
  );
}
