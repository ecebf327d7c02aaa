import type { PropsWithChildren, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { COMPACT_MAX_FONT_SCALE } from "@/theme";

import { AppPressable } from "../AppPressable";
import { AppText } from "../AppText";

import { useStyles } from "./styles";

export const MAX_SINGLE_ROW_TILES = 4;

interface PictureTileProps extends PropsWithChildren {
  role: "button" | "checkbox" | "radio";
  label: string;
  isSelected: boolean;
  /** Takes a third of a wrapping row, instead of a share of a single row. */
  isWrapped?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One option of a choice. `children` are its picture. */
export function PictureTile({
  role,
  label,
  isSelected,
  isWrapped = false,
  onPress,
  style,
  children,
}: PictureTileProps): ReactNode {
  const styles = useStyles();

  return (
    <AppPressable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        isWrapped && styles.wrapped,
        isSelected && styles.selected,
        style,
      ]}
    >
      {children}
      <AppText
        variant="caption"
        color={isSelected ? "primary" : "text"}
        isCentered
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}
