import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { PageDots } from "@/components/photos/PageDots";
import { AppText, Icon } from "@/components/ui";
import type { GalleryPhoto } from "@/helpers/catalog/listGalleryPhotos";
import { isolateLeftToRight } from "@/helpers/text/isolateLeftToRight";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";

import { StatusBarScrim } from "./StatusBarScrim";
import { useStyles } from "./styles";

const FADE_DURATION_MS = 200;

interface GalleryPageProps {
  photo: GalleryPhoto;
  plantName: string;
  pageIndex: number;
  pageCount: number;
  onError: () => void;
}

/**
 * Transparent until its photo has loaded. Each page draws its own dots, so
 * none depends on a scroll offset, whose origin changes in right-to-left layout.
 */
export function GalleryPage({
  photo: { uri, credit },
  plantName,
  pageIndex,
  pageCount,
  onError,
}: GalleryPageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [isLoaded, setIsLoaded] = useState(false);

  return (
    <View style={[styles.page, { width }]}>
      <Image
        accessible
        role="img"
        accessibilityLabel={t("catalog.gallery.photoLabel", {
          name: plantName,
          position: pageIndex + 1,
          total: pageCount,
        })}
        source={{ uri }}
        cachePolicy="disk"
        transition={FADE_DURATION_MS}
        onLoad={() => setIsLoaded(true)}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      {isLoaded && (
        <>
          <StatusBarScrim />
          <View style={styles.caption}>
            <View style={[styles.badge, styles.credit]}>
              <Icon name="camera" size={12} color="onHero" />
              <AppText
                variant="micro"
                color="onHero"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                style={styles.credit}
              >
                {credit === null
                  ? t("catalog.gallery.ownPhoto")
                  : isolateLeftToRight(credit)}
              </AppText>
            </View>
            {pageCount > 1 && (
              <PageDots pageCount={pageCount} pageIndex={pageIndex} />
            )}
          </View>
        </>
      )}
    </View>
  );
}
