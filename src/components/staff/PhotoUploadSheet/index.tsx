import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PhotoCaptureSheet } from "@/components/photos/PhotoCaptureSheet";
import { useServices } from "@/context/ServicesContext";
import type { CapturedPhoto } from "@/services/types";

interface PhotoUploadSheetProps {
  maxCount: number;
  /** Called after each upload, so that a later failure does not lose it. */
  onUpload: (url: string) => void;
  onClose: () => void;
}

export function PhotoUploadSheet({
  onUpload,
  ...sheetProps
}: PhotoUploadSheetProps): ReactNode {
  const { t } = useTranslation();
  const { media, photoCapture } = useServices();

  async function uploadPhotos(photos: CapturedPhoto[]): Promise<void> {
    for (const photo of photos) {
      const { url } = await media.upload(await photoCapture.readPhoto(photo));
      onUpload(url);
    }
  }

  return (
    <PhotoCaptureSheet
      {...sheetProps}
      title={t("photos.add")}
      onCapture={uploadPhotos}
    />
  );
}
