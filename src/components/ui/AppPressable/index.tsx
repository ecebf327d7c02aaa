import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

const PRESSED_STYLE = { opacity: 0.7 };

interface AppPressableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the button role and the app's pressed feedback. */
export function AppPressable({
  style,
  ...pressableProps
}: AppPressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  );
}
