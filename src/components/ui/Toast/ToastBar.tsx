import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { hideMessage } from "react-native-flash-message";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useFooterOffset } from "@/hooks/ui/useFooterOffset";
import { useOverlayRegistration } from "@/hooks/ui/useOpenOverlays";
import { SPACING } from "@/theme";

import { AppPressable } from "../AppPressable";
import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";
import { IconButton } from "../IconButton";

import { useStyles } from "./styles";

export interface ToastOptions {
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function ToastBar({
  message,
  icon = "checkmark-circle",
  action,
}: ToastOptions): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomOffset = Math.max(useFooterOffset(), insets.bottom);
  useAnnouncement(message);
  useOverlayRegistration(action !== undefined);

  return (
    <Animated.View
      testID="toast"
      entering={FadeInDown.duration(200)}
      style={[styles.bar, { marginBottom: bottomOffset + SPACING.md }]}
    >
      <Icon name={icon} color="heroHighlight" />
      <AppText variant="bodySmall" color="onHero" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <AppPressable
          onPress={() => {
            hideMessage();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="labelStrong" color="heroHighlight">
            {action.label}
          </AppText>
        </AppPressable>
      )}
      <IconButton
        icon="close"
        variant="onDark"
        iconSize={18}
        label={t("common.dismiss")}
        onPress={hideMessage}
      />
    </Animated.View>
  );
}
