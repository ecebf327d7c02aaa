import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, BottomSheet } from "@/components/ui";
import { formatBadgeGoal } from "@/helpers/achievements/formatAchievements";
import { formatDate } from "@/helpers/calendar/formatDate";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectTimeZone, selectToday } from "@/store/device/deviceSlice";
import { type Badge, getLocalDate, getLocalizedField } from "@gharsa/domain";

import { BadgeArtwork } from "../BadgeArtwork";

import { styles } from "./styles";

interface BadgeSheetProps {
  /** `earnedAt` is known only for the user's own badges. */
  badge: Badge & { earnedAt?: number };
  onClose: () => void;
}

export function BadgeSheet({ badge, onClose }: BadgeSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);

  return (
    <BottomSheet
      title={getLocalizedField(badge, "title", language)}
      onClose={onClose}
    >
      <View style={styles.content}>
        <BadgeArtwork artwork={badge.artwork} size={140} />
        <AppText variant="bodyStrong" isCentered>
          {formatBadgeGoal(t, badge)}
        </AppText>
        {badge.earnedAt !== undefined && (
          <AppText variant="bodySmall" color="textSecondary" isCentered>
            {t("achievements.badges.earnedOn", {
              date: formatDate(
                t,
                getLocalDate(badge.earnedAt, timeZone),
                today
              ),
            })}
          </AppText>
        )}
      </View>
    </BottomSheet>
  );
}
