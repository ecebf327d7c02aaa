import { type ReactNode, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PhotoCaptureSheet } from "@/components/photos/PhotoCaptureSheet";
import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import { Card, Field, IconButton, ListRow } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { getFieldErrorMessage } from "@/helpers/errors/getFieldErrorMessage";
import {
  type DraftPhoto,
  MAX_POST_PHOTO_COUNT,
  type PostDraft,
} from "@gharsa/domain";

import { GrowthPhotoSheet } from "./GrowthPhotoSheet";
import { styles } from "./styles";

const PHOTO_ASPECT_RATIO = 4 / 3;

function getPhotoKey(photo: DraftPhoto): string {
  return photo.source === "device" ? photo.uri : photo.url;
}

export function PhotosField({
  control,
}: {
  control: Control<PostDraft>;
}): ReactNode {
  const { t } = useTranslation();
  const { media } = useServices();
  const [openSheet, setOpenSheet] = useState<"capture" | "growth" | null>(null);
  const {
    field: { value: photos, onChange },
    fieldState,
  } = useController({ control, name: "photos" });
  const freeSlotCount = MAX_POST_PHOTO_COUNT - photos.length;

  function addPhotos(addedPhotos: DraftPhoto[]): void {
    const photosByKey = new Map(
      [...photos, ...addedPhotos].map((photo) => [getPhotoKey(photo), photo])
    );
    onChange([...photosByKey.values()]);
  }

  return (
    <Field
      label={t("community.newPost.photos")}
      annotation={`${photos.length}/${MAX_POST_PHOTO_COUNT}`}
      errorMessage={getFieldErrorMessage(t, fieldState.error)}
    >
      {photos.length > 0 && (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <View
              key={getPhotoKey(photo)}
              style={[styles.cell, photos.length > 1 && styles.halfCell]}
            >
              <PhotoThumbnail
                uri={
                  photo.source === "device"
                    ? photo.uri
                    : media.resolveUri(photo.url, "full")
                }
                width="100%"
                aspectRatio={PHOTO_ASPECT_RATIO}
              >
                <View style={styles.removeButton}>
                  <IconButton
                    icon="close"
                    label={t("community.newPost.removePhoto", {
                      position: index + 1,
                    })}
                    onPress={() =>
                      onChange(photos.filter((other) => other !== photo))
                    }
                  />
                </View>
              </PhotoThumbnail>
            </View>
          ))}
        </View>
      )}
      {freeSlotCount > 0 && (
        <Card isList>
          <ListRow
            icon="camera-outline"
            title={t("community.newPost.addPhotos")}
            subtitle={t("community.newPost.addPhotosHint")}
            onPress={() => setOpenSheet("capture")}
          />
          <ListRow
            icon="leaf-outline"
            title={t("community.newPost.fromGrowth")}
            subtitle={t("community.newPost.fromGrowthHint")}
            onPress={() => setOpenSheet("growth")}
          />
        </Card>
      )}
      {openSheet === "capture" && (
        <PhotoCaptureSheet
          title={t("community.newPost.addPhotos")}
          maxCount={freeSlotCount}
          onCapture={(captured) =>
            addPhotos(captured.map((photo) => ({ ...photo, source: "device" })))
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "growth" && (
        <GrowthPhotoSheet
          onPick={(photo) => addPhotos([photo])}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Field>
  );
}
