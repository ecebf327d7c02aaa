import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  AppPressable,
  AppText,
  Artwork,
  Icon,
  PictureButton,
} from "@/components/ui";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";

import { useStyles } from "./styles";

const SOURCES = [
  {
    source: "addPhotos",
    artwork: "camera",
    icon: "camera-outline",
    tint: "yellow",
  },
  {
    source: "fromGrowth",
    artwork: "growth",
    icon: "leaf-outline",
    tint: "green",
  },
] as const;

export type PhotoSource = (typeof SOURCES)[number]["source"];

interface PhotoSourcesProps {
  onSelect: (source: PhotoSource) => void;
}

/** For a post that has no photo yet. */
export function LargePhotoSources({ onSelect }: PhotoSourcesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.sources}>
      {SOURCES.map(({ source, artwork, tint }) => (
        <PictureButton
          key={source}
          picture={<Artwork name={artwork} size={104} />}
          tint={tint}
          label={t(`community.newPost.${source}`)}
          hint={t(`community.newPost.${source}Hint`)}
          onPress={() => onSelect(source)}
        />
      ))}
    </View>
  );
}

/** Cells that follow the thumbnails of `PhotoEditor`. */
export function CompactPhotoSources({
  onSelect,
}: PhotoSourcesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return SOURCES.map(({ source, icon }) => (
    <AppPressable
      key={source}
      aria-label={t(`community.newPost.${source}`)}
      onPress={() => onSelect(source)}
      style={styles.stripCell}
    >
      <View style={styles.sourceTile}>
        <Icon name={icon} color="primary" />
        <AppText
          variant="micro"
          color="primary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {t(`community.newPost.${source}Short`)}
        </AppText>
      </View>
    </AppPressable>
  ));
}
