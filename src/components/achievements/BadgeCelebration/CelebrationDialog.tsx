import * as Haptics from "expo-haptics";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText, Button, Rayhan } from "@/components/ui";
import { formatBadgeGoal } from "@/helpers/achievements/formatAchievements";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { type Badge, getLocalizedField } from "@gharsa/domain";

import { BadgeReveal } from "./BadgeReveal";
import { useStyles } from "./styles";

interface CelebrationDialogProps {
  badge: Badge;
  onDismiss: () => void;
}

export function CelebrationDialog({
  badge,
  onDismiss,
}: CelebrationDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    Keyboard.dismiss();
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, [badge.id]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <View
        testID="badge-celebration"
        onAccessibilityEscape={onDismiss}
        style={[
          styles.scrim,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.scrollContent}
        >
          <View style={styles.card}>
            <BadgeReveal key={badge.id} artwork={badge.artwork} />
            <View style={styles.body}>
              <View>
                <AppText variant="labelStrong" color="warning" isCentered>
                  {t("achievements.celebration.title")}
                </AppText>
                <AppText role="heading" variant="title" isCentered>
                  {getLocalizedField(badge, "title", language)}
                </AppText>
                <AppText color="textSecondary" isCentered>
                  {formatBadgeGoal(t, badge)}
                </AppText>
              </View>
              <View style={styles.praise}>
                <Rayhan pose="happy" size={68} />
                <AppText variant="bodySmall" style={styles.praiseText}>
                  {t("achievements.celebration.praise")}
                </AppText>
              </View>
              <Button
                label={t("achievements.celebration.dismiss")}
                onPress={onDismiss}
              />
            </View>
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}
