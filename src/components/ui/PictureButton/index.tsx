import type { ReactNode } from "react";

import { type IllustrationTint, usePalette } from "@/theme";

import { AppPressable } from "../AppPressable";
import { AppText } from "../AppText";

import { styles } from "./styles";

interface PictureButtonProps {
  picture: ReactNode;
  tint: IllustrationTint;
  label: string;
  hint: string;
  onPress: () => void;
}

/** A large illustrated action. It shares the width of a row equally. */
export function PictureButton({
  picture,
  tint,
  label,
  hint,
  onPress,
}: PictureButtonProps): ReactNode {
  const backgroundColor = usePalette()[`${tint}Tint`];

  return (
    <AppPressable
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    >
      {picture}
      <AppText variant="labelStrong" isCentered style={styles.text}>
        {label}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
        style={styles.text}
      >
        {hint}
      </AppText>
    </AppPressable>
  );
}
