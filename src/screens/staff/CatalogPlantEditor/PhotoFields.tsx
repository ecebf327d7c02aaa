import { type ReactNode, useState } from "react";
import { useFieldArray, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PhotoUploadSheet } from "@/components/staff/PhotoUploadSheet";
import { Button, Notice } from "@/components/ui";
import { type CatalogPlantFormInput, MAX_PLANT_PHOTOS } from "@gharsa/domain";

import { PhotoCard } from "./PhotoCard";

export function PhotoFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<CatalogPlantFormInput>();
  const { fields, append, move, remove } = useFieldArray({
    control,
    name: "photos",
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function appendPhoto(url: string): void {
    append(
      { fileName: url, url, author: "", license: "" },
      { shouldFocus: false }
    );
  }

  return (
    <>
      {fields.length === 0 && (
        <Notice icon="image-outline" message={t("editor.photos.empty")} />
      )}
      {fields.map(({ id, url }, index) => (
        <PhotoCard
          key={id}
          url={url}
          index={index}
          photoCount={fields.length}
          onMove={(targetIndex) => move(index, targetIndex)}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_PLANT_PHOTOS && (
        <Button
          variant="secondary"
          icon="camera"
          label={t("photos.add")}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {fields.length === MAX_PLANT_PHOTOS && (
        <Notice message={t("editor.listFull")} />
      )}
      {/* A merge of two edits can exceed the limit. */}
      {fields.length > MAX_PLANT_PHOTOS && (
        <Notice tone="error" message={t("validation.photosTooMany")} />
      )}
      {isSheetOpen && (
        <PhotoUploadSheet
          maxCount={MAX_PLANT_PHOTOS - fields.length}
          onUpload={appendPhoto}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
