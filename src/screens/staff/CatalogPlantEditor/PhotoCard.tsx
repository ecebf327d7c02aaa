import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import {
  AppText,
  Artwork,
  Card,
  IconButton,
  Notice,
  TextField,
} from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { resolveCatalogPhotoUri } from "@/helpers/catalog/resolveCatalogPhotoUri";
import {
  type CatalogPlantFormInput,
  MAX_PHOTO_CREDIT_LENGTH,
} from "@gharsa/domain";

import { styles } from "./styles";

const THUMBNAIL_SIZE = 88;

interface PhotoCardProps {
  /** Undefined for a bundled photo that has not been imported. */
  url: string | undefined;
  index: number;
  photoCount: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export function PhotoCard({
  url,
  index,
  photoCount,
  onMove,
  onRemove,
}: PhotoCardProps): ReactNode {
  const { t } = useTranslation();
  const { media } = useServices();
  const { control } = useFormContext<CatalogPlantFormInput>();
  const position = index + 1;

  return (
    <Card>
      <View style={styles.cardHeader}>
        {url ? (
          <PhotoThumbnail
            uri={resolveCatalogPhotoUri(media, url, "thumbnail")}
            width={THUMBNAIL_SIZE}
          />
        ) : (
          <Artwork name="camera" size={THUMBNAIL_SIZE} />
        )}
        <View style={styles.cardTitle}>
          <AppText role="heading" variant="bodyStrong">
            {index === 0
              ? t("editor.photos.cover")
              : t("editor.photos.title", { position })}
          </AppText>
          <View style={styles.photoActions}>
            <IconButton
              icon="arrow-up"
              variant="tonal"
              label={t("editor.photos.moveUp", { position })}
              isDisabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <IconButton
              icon="arrow-down"
              variant="tonal"
              label={t("editor.photos.moveDown", { position })}
              isDisabled={position === photoCount}
              onPress={() => onMove(index + 1)}
            />
            <IconButton
              icon="trash-outline"
              variant="plain"
              label={t("editor.photos.remove", { position })}
              onPress={onRemove}
            />
          </View>
        </View>
      </View>
      {!url && <Notice message={t("editor.photos.notImported")} />}
      <TextField
        control={control}
        name={`photos.${index}.author`}
        label={t("editor.photos.author")}
        lengthLimit={MAX_PHOTO_CREDIT_LENGTH}
      />
      <TextField
        control={control}
        name={`photos.${index}.license`}
        label={t("editor.photos.license")}
        hint={t("editor.photos.licenseHint")}
        lengthLimit={MAX_PHOTO_CREDIT_LENGTH}
        autoCorrect={false}
      />
    </Card>
  );
}
