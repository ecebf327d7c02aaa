import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Card } from "@/components/ui";
import { formatDate } from "@/helpers/calendar/formatDate";
import type { StoredGrowthEntry } from "@/helpers/database";
import { formatHeight } from "@/helpers/garden/formatGrowth";
import {
  type GrowthPhotoEntry,
  hasPhoto,
} from "@/helpers/garden/growthHistory";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import { getDayDifference } from "@gharsa/domain";

import { GrowthPhotoButton } from "../GrowthPhotoButton";

import { styles } from "./styles";

/** The first and the latest photo, once there are two. */
export function PhotoComparison({
  entries,
}: {
  entries: StoredGrowthEntry[];
}): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const [first, ...laterEntries] = entries.filter(hasPhoto);
  const latest = laterEntries.at(-1);
  if (!first || !latest) return null;

  const dayCount = getDayDifference(first.at, latest.at);

  function renderPhoto(entry: GrowthPhotoEntry, label: string): ReactNode {
    return (
      <View style={styles.photoColumn}>
        <GrowthPhotoButton entry={entry} label={label} width="100%" />
        <View>
          <AppText variant="caption" color="textSecondary" isCentered>
            {formatDate(t, entry.at, today)}
          </AppText>
          {entry.heightCm !== null && (
            <AppText variant="labelStrong" isCentered>
              {formatHeight(t, entry.heightCm)}
            </AppText>
          )}
        </View>
      </View>
    );
  }

  return (
    <Card>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="subheading">
          {t("growth.comparison.title")}
        </AppText>
        {dayCount > 0 && (
          <AppText variant="caption" color="textSecondary">
            {t("growth.comparison.daysApart", { count: dayCount })}
          </AppText>
        )}
      </View>
      <View style={styles.photoPair}>
        {renderPhoto(first, t("growth.comparison.first"))}
        {renderPhoto(latest, t("growth.comparison.latest"))}
      </View>
    </Card>
  );
}
