import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, Pressable, ScrollView, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useOverlayRegistration } from "@/hooks/ui/useOpenOverlays";

import { AppText } from "../AppText";
import { IconButton } from "../IconButton";

import { useStyles } from "./styles";

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** In a later step, Android's back button calls this instead of `onClose`. */
  onBack?: () => void;
  /** Actions that stay visible while `children` scroll. */
  footer?: ReactNode;
  /** A step that fills the same modal in place of the sheet. */
  fullScreenContent?: ReactNode;
}

/**
 * Open while it is mounted. iOS cannot present one modal while another closes,
 * so a sheet with two steps changes its children.
 */
export function BottomSheet({
  title,
  onClose,
  onBack = onClose,
  footer,
  fullScreenContent,
  children,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useOverlayRegistration();
  // No sheet has a text field, and the keyboard would cover its actions.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onBack}
    >
      {fullScreenContent || (
        <View style={[styles.container, { paddingTop: insets.top }]}>
          <Pressable aria-hidden onPress={onClose} style={styles.backdrop} />
          <Animated.View
            entering={FadeInDown.duration(200)}
            onAccessibilityEscape={onBack}
            style={[styles.sheet, { paddingBottom: insets.bottom }]}
          >
            <View style={styles.header}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton
                icon="close"
                variant="plain"
                label={t("common.close")}
                onPress={onClose}
              />
            </View>
            <ScrollView
              // Each step starts at its top.
              key={title}
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </View>
      )}
    </Modal>
  );
}
