import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, IconButton } from "@/components/ui";
import { formatPhotoCaption } from "@/helpers/garden/formatGrowth";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import type { GrowthEntry } from "@gharsa/domain";

import { styles } from "./styles";

interface ViewerFooterProps {
  entry: GrowthEntry;
  index: number;
  photoCount: number;
  onIndexChange: (index: number) => void;
}

export function ViewerFooter({
  entry,
  index,
  photoCount,
  onIndexChange,
}: ViewerFooterProps): ReactNode {
  const { t } = useTranslation();
  const caption = formatPhotoCaption(t, entry, useAppSelector(selectToday));
  useAnnouncement(caption);

  return (
    <>
      <View style={styles.controls}>
        <IconButton
          icon="chevron-back"
          variant="onDark"
          label={t("photos.viewer.previous")}
          isDisabled={index === 0}
          onPress={() => onIndexChange(index - 1)}
        />
        <View style={styles.caption}>
          <AppText variant="subheading" color="onHero" isCentered>
            {caption}
          </AppText>
          <AppText
            variant="caption"
            color="onHero"
            isCentered
            style={styles.secondaryText}
          >
            {t("photos.viewer.position", {
              position: index + 1,
              total: photoCount,
            })}
          </AppText>
        </View>
        <IconButton
          icon="chevron-forward"
          variant="onDark"
          label={t("photos.viewer.next")}
          isDisabled={index === photoCount - 1}
          onPress={() => onIndexChange(index + 1)}
        />
      </View>
      <View style={styles.note}>
        {entry.note !== null && (
          <AppText
            variant="bodySmall"
            color="onHero"
            isCentered
            numberOfLines={2}
          >
            {entry.note}
          </AppText>
        )}
      </View>
    </>
  );
}
