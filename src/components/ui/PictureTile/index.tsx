import type { PropsWithChildren, ReactNode } from "react";

import { COMPACT_MAX_FONT_SCALE } from "@/theme";

import { AppPressable } from "../AppPressable";
import { AppText } from "../AppText";

import { useStyles } from "./styles";

export const MAX_SINGLE_ROW_TILES = 4;

interface PictureTileProps extends PropsWithChildren {
  role: "checkbox" | "radio";
  label: string;
  isSelected: boolean;
  /** Takes a third of a wrapping row, instead of a share of a single row. */
  isWrapped: boolean;
  onPress: () => void;
}

/** One option of a choice. `children` are its picture. */
export function PictureTile({
  role,
  label,
  isSelected,
  isWrapped,
  onPress,
  children,
}: PictureTileProps): ReactNode {
  const styles = useStyles();

  return (
    <AppPressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        isWrapped && styles.wrapped,
        isSelected && styles.selected,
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
