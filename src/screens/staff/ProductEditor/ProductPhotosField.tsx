import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PhotoCaptureSheet } from "@/components/photos/PhotoCaptureSheet";
import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import { AppPressable, AppText, Field, Icon } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import type { CapturedPhoto } from "@/services/types";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";
import { MAX_PRODUCT_PHOTOS } from "@gharsa/domain";

import { PHOTO_TILE_SIZE, useStyles } from "./styles";

interface ProductPhotosFieldProps {
  urls: string[];
  onChange: (urls: string[]) => void;
}

export function ProductPhotosField({
  urls,
  onChange,
}: ProductPhotosFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { media, photoCapture } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  /** Reports each upload at once, so that a later failure does not lose it. */
  async function uploadPhotos(photos: CapturedPhoto[]): Promise<void> {
    let nextUrls = urls;
    for (const photo of photos) {
      const { url } = await media.upload(await photoCapture.readPhoto(photo));
      nextUrls = [...nextUrls, url];
      onChange(nextUrls);
    }
  }

  function omitUrl(omittedUrl: string): string[] {
    return urls.filter((url) => url !== omittedUrl);
  }

  return (
    <Field
      label={t("shop.console.product.photos")}
      annotation={`${urls.length}/${MAX_PRODUCT_PHOTOS}`}
      hint={urls.length > 1 ? t("shop.console.product.photosHint") : undefined}
    >
      <View style={styles.tiles}>
        {urls.map((url, index) => (
          <View key={url}>
            <AppPressable
              aria-label={t("shop.console.product.makeCover", {
                position: index + 1,
              })}
              onPress={() => onChange([url, ...omitUrl(url)])}
            >
              <PhotoThumbnail
                uri={media.resolveUri(url, "thumbnail")}
                width={PHOTO_TILE_SIZE}
              />
            </AppPressable>
            <AppPressable
              aria-label={t("shop.console.product.removePhoto", {
                position: index + 1,
              })}
              onPress={() => onChange(omitUrl(url))}
              style={styles.removeButton}
            >
              <View style={styles.removeDisc}>
                <Icon name="close" size={16} color="onHero" />
              </View>
            </AppPressable>
          </View>
        ))}
        {urls.length < MAX_PRODUCT_PHOTOS && (
          <AppPressable
            onPress={() => setIsSheetOpen(true)}
            style={styles.addTile}
          >
            <Icon name="camera" size={26} color="primary" />
            <AppText
              variant="caption"
              color="primary"
              isCentered
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {t("photos.add")}
            </AppText>
          </AppPressable>
        )}
      </View>
      {isSheetOpen && (
        <PhotoCaptureSheet
          title={t("photos.add")}
          maxCount={MAX_PRODUCT_PHOTOS - urls.length}
          onCapture={uploadPhotos}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
