import type { ReactNode } from "react";
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { type ColorToken, usePalette } from "@/theme";

import { AppPressable } from "../AppPressable";
import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";

import { styles } from "./styles";

const VARIANT_COLORS = {
  primary: { background: "primary", content: "onPrimary" },
  secondary: { background: "primaryContainer", content: "primary" },
  water: { background: "water", content: "onPrimary" },
  waterSecondary: { background: "waterContainer", content: "water" },
  neutral: { background: "surfaceVariant", content: "text" },
  destructive: { background: "error", content: "onPrimary" },
  onHero: { background: "onHero", content: "heroBackground" },
  onDark: { background: "toastBackground", content: "onHero" },
  text: { background: null, content: "primary" },
  destructiveText: { background: null, content: "error" },
} satisfies Record<
  string,
  { background: ColorToken | null; content: ColorToken }
>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: "large" | "compact";
  icon?: IconName;
  /** Shows progress and ignores taps. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  isLoading = false,
  isDisabled = false,
  accessibleName = label,
  style,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { background, content } = VARIANT_COLORS[variant];

  return (
    <AppPressable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: palette[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={palette[content]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={size === "large" ? 20 : 16} color={content} />
      )}
      <AppText
        variant={size === "large" ? "subheading" : "labelStrong"}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}
