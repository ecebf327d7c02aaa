import type { ReactNode } from "react";
import { View } from "react-native";

import { usePalette } from "@/theme";

import { AppPressable } from "../AppPressable";
import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";
import { type Tone, TONE_COLORS } from "../tones";

import { styles } from "./styles";

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** A picture, in place of `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = "primary",
  leading,
  onPress,
  trailing = onPress && (
    <Icon name="chevron-forward" size={18} color="textSecondary" />
  ),
}: ListRowProps): ReactNode {
  const palette = usePalette();
  const { background, content } = TONE_COLORS[tone];

  const children = (
    <>
      {leading}
      {icon && (
        <View
          style={[styles.iconTile, { backgroundColor: palette[background] }]}
        >
          <Icon name={icon} size={18} color={content} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText
          variant="bodyStrong"
          color={tone === "error" ? "error" : "text"}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <AppPressable onPress={() => onPress()} style={styles.row}>
      {children}
    </AppPressable>
  ) : (
    <View style={styles.row}>{children}</View>
  );
}
