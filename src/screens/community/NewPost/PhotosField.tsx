import { type ReactNode, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PhotoCaptureSheet } from "@/components/photos/PhotoCaptureSheet";
import { Field } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { getFieldErrorMessage } from "@/helpers/errors/getFieldErrorMessage";
import {
  type DraftPhoto,
  MAX_POST_PHOTO_COUNT,
  type PostDraft,
} from "@gharsa/domain";

import { GrowthPhotoSheet } from "./GrowthPhotoSheet";
import { PhotoEditor } from "./PhotoEditor";
import {
  CompactPhotoSources,
  LargePhotoSources,
  type PhotoSource,
} from "./PhotoSources";

export function PhotosField({
  control,
}: {
  control: Control<PostDraft>;
}): ReactNode {
  const { t } = useTranslation();
  const { media } = useServices();
  const [openSheet, setOpenSheet] = useState<PhotoSource | null>(null);
  const {
    field: { value: photos, onChange },
    fieldState,
  } = useController({ control, name: "photos" });
  const freeSlotCount = MAX_POST_PHOTO_COUNT - photos.length;

  function getPhotoUri(photo: DraftPhoto): string {
    return photo.source === "device"
      ? photo.uri
      : media.resolveUri(photo.url, "full");
  }

  function omitPhoto(omittedIndex: number): DraftPhoto[] {
    return photos.filter((_photo, index) => index !== omittedIndex);
  }

  function movePhotoToStart(index: number): void {
    onChange([photos[index], ...omitPhoto(index)]);
  }

  function addPhotos(addedPhotos: DraftPhoto[]): void {
    const photosByKey = new Map(
      [...photos, ...addedPhotos].map((photo) => [getPhotoUri(photo), photo])
    );
    onChange([...photosByKey.values()]);
  }

  return (
    <Field
      label={t("community.newPost.photos")}
      annotation={`${photos.length}/${MAX_POST_PHOTO_COUNT}`}
      errorMessage={getFieldErrorMessage(t, fieldState.error)}
    >
      {photos.length === 0 ? (
        <LargePhotoSources onSelect={setOpenSheet} />
      ) : (
        <PhotoEditor
          uris={photos.map(getPhotoUri)}
          onMakeCover={movePhotoToStart}
          onRemove={(index) => onChange(omitPhoto(index))}
        >
          {freeSlotCount > 0 && <CompactPhotoSources onSelect={setOpenSheet} />}
        </PhotoEditor>
      )}
      {openSheet === "addPhotos" && (
        <PhotoCaptureSheet
          title={t("community.newPost.addPhotos")}
          maxCount={freeSlotCount}
          onCapture={(captured) =>
            addPhotos(captured.map((photo) => ({ ...photo, source: "device" })))
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "fromGrowth" && (
        <GrowthPhotoSheet
          onPick={(photo) => addPhotos([photo])}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Field>
  );
}
