import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { usePalette } from "@/theme";

import { AppPressable } from "../AppPressable";
import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";
import { type Tone, TONE_COLORS } from "../tones";

import { styles } from "./styles";

/** An action that would leave less than this wraps under the message. */
const MIN_CONTENT_WIDTH = 170;

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  message,
  tone = "neutral",
  icon = tone === "error" ? "alert-circle" : "information-circle",
  action,
}: NoticeProps): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const { background, content } = TONE_COLORS[tone];
  useAnnouncement(tone === "error" ? message : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: palette[background] }]}>
      <View
        style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}
      >
        <Icon name={icon} size={18} color={content} />
        <AppText variant="bodySmall" color={content} style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && (
        <AppPressable onPress={() => action.onPress()} style={styles.action}>
          <AppText
            variant="labelStrong"
            color={tone === "neutral" ? "primary" : content}
          >
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}
