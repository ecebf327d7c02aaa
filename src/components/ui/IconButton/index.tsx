import type { ReactNode } from "react";

import type { ColorToken } from "@/theme";

import { AppPressable } from "../AppPressable";
import { Icon, type IconName } from "../Icon";

import { useStyles } from "./styles";

const ICON_COLORS = {
  surface: "text",
  plain: "textSecondary",
  primary: "onPrimary",
  accent: "primary",
  tonal: "primary",
  water: "onPrimary",
  waterSecondary: "water",
  onDark: "onHero",
} satisfies Record<string, ColorToken>;

interface IconButtonProps {
  icon: IconName;
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  iconSize?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "surface",
  iconSize = 21,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();

  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={iconSize} color={ICON_COLORS[variant]} />
    </AppPressable>
  );
}
