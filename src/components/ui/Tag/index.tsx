import type { ReactNode } from "react";
import { View } from "react-native";

import { usePalette } from "@/theme";

import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";
import { type Tone, TONE_COLORS } from "../tones";

import { styles } from "./styles";

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  size?: "small" | "large";
}

/** A fact or a status. Unlike a `Chip`, it cannot be pressed. */
export function Tag({
  label,
  tone = "neutral",
  icon,
  size = "small",
}: TagProps): ReactNode {
  const palette = usePalette();
  const { background, content } = TONE_COLORS[tone];

  return (
    <View
      style={[
        styles.tag,
        styles[size],
        { backgroundColor: palette[background] },
      ]}
    >
      {icon && <Icon name={icon} size={14} color={content} />}
      <AppText variant="caption" color={content} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}
