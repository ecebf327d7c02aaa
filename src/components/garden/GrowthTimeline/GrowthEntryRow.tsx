import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RejectedPhotoNotice } from "@/components/photos/RejectedPhotoNotice";
import { UploadStatus } from "@/components/photos/UploadStatus";
import { AppPressable, AppText, Icon } from "@/components/ui";
import { formatDate, formatRelativeDate } from "@/helpers/calendar/formatDate";
import type { StoredGrowthEntry } from "@/helpers/database";
import { formatHeight } from "@/helpers/garden/formatGrowth";
import { hasPhoto } from "@/helpers/garden/growthHistory";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";

import { GrowthPhotoButton } from "../GrowthPhotoButton";
import { SyncMarker } from "../SyncMarker";

import { THUMBNAIL_SIZE, useStyles } from "./styles";

export function GrowthEntryRow({
  entry,
}: {
  entry: StoredGrowthEntry;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const { at, heightCm, note, photo } = entry;
  const hasSameUploadStatus =
    photo?.source === "local" && photo.syncState === entry.syncState;

  return (
    <View style={styles.entry}>
      <View style={styles.row}>
        {hasPhoto(entry) ? (
          <GrowthPhotoButton
            entry={entry}
            label={t("growth.photoOfDate", { date: formatDate(t, at, today) })}
            width={THUMBNAIL_SIZE}
          />
        ) : (
          <View style={styles.iconTile}>
            <Icon
              name={heightCm === null ? "create-outline" : "leaf-outline"}
              size={22}
              color="primary"
            />
          </View>
        )}
        <AppPressable
          accessibilityHint={t("growth.editTitle")}
          onPress={() =>
            navigation.navigate("GrowthEntryEditor", {
              plantId: entry.userPlantId,
              entryId: entry.id,
            })
          }
          style={styles.details}
        >
          <View style={styles.texts}>
            <View style={styles.titleRow}>
              <AppText variant="bodyStrong">
                {formatRelativeDate(t, at, today)}
              </AppText>
              {heightCm !== null && (
                <AppText variant="labelStrong" color="primary">
                  {formatHeight(t, heightCm)}
                </AppText>
              )}
            </View>
            {note !== null && (
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={3}
              >
                {note}
              </AppText>
            )}
            <UploadStatus photo={photo} />
          </View>
          {!hasSameUploadStatus && <SyncMarker syncState={entry.syncState} />}
        </AppPressable>
      </View>
      <RejectedPhotoNotice photo={photo} />
    </View>
  );
}
