import type { ReactNode } from "react";

import { AppPressable } from "../AppPressable";
import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";

import { useStyles } from "./styles";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** `radio` if selecting it deselects its neighbours. */
  role?: "checkbox" | "radio";
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  role = "checkbox",
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? "onPrimary" : "text";

  return (
    <AppPressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}
