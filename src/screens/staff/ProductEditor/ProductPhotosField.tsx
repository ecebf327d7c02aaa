import { type ReactNode, useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import { PhotoUploadSheet } from "@/components/staff/PhotoUploadSheet";
import { AppPressable, AppText, Field, Icon } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { getFieldErrorMessage } from "@/helpers/errors/getFieldErrorMessage";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";
import { MAX_PRODUCT_PHOTOS, type ProductFormInput } from "@gharsa/domain";

import { PHOTO_TILE_SIZE, useStyles } from "./styles";

export function ProductPhotosField(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { media } = useServices();
  const { control, getValues } = useFormContext<ProductFormInput>();
  const {
    field: { value: urls, onChange },
    fieldState,
  } = useController({ control, name: "photos" });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function omitUrl(omittedUrl: string): string[] {
    return urls.filter((url) => url !== omittedUrl);
  }

  return (
    <Field
      label={t("shop.console.fields.photos")}
      annotation={`${urls.length}/${MAX_PRODUCT_PHOTOS}`}
      hint={urls.length > 1 ? t("shop.console.product.photosHint") : undefined}
      errorMessage={getFieldErrorMessage(t, fieldState.error)}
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
              variant="micro"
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
        <PhotoUploadSheet
          maxCount={MAX_PRODUCT_PHOTOS - urls.length}
          onUpload={(url) => onChange([...getValues("photos"), url])}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
