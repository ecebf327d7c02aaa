import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import {
  AppPressable,
  AppText,
  QueryFallback,
  SkeletonList,
} from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { formatDate } from "@/helpers/calendar/formatDate";
import type { StoredPhoto } from "@/helpers/database/types";
import { hasPhoto } from "@/helpers/garden/growthHistory";
import { resolvePhotoUri } from "@/helpers/photos/resolvePhotoUri";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import { useGetGrowthEntriesQuery } from "@/store/garden/historyApi";

import { useStyles } from "./styles";

const SKELETON_HEIGHTS = [140];

interface GrowthPhotoGridProps {
  plantId: string;
  onPick: (photo: StoredPhoto) => void;
}

export function GrowthPhotoGrid({
  plantId,
  onPick,
}: GrowthPhotoGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const today = useAppSelector(selectToday);
  const query = useGetGrowthEntriesQuery(plantId);
  if (!query.data) {
    return (
      <QueryFallback
        size="compact"
        query={query}
        skeleton={<SkeletonList heights={SKELETON_HEIGHTS} />}
      />
    );
  }

  return (
    <View style={styles.grid}>
      {query.data
        .filter(hasPhoto)
        .reverse()
        .map(({ id, at, photo }) => {
          const date = formatDate(t, at, today);
          return (
            <AppPressable
              key={id}
              aria-label={t("growth.photoOfDate", { date })}
              onPress={() => onPick(photo)}
              style={styles.gridCell}
            >
              <PhotoThumbnail
                uri={resolvePhotoUri(services, photo, "thumbnail")}
                width="100%"
              />
              <AppText variant="caption" color="textSecondary" isCentered>
                {date}
              </AppText>
            </AppPressable>
          );
        })}
    </View>
  );
}
