import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Card, Confirmation, ListRow } from "@/components/ui";
import type { PhotoCaptureFlow } from "@/hooks/photos/usePhotoCaptureFlow";
import { usePalette } from "@/theme";

import { PhotoThumbnail } from "../PhotoThumbnail";

const RECOVERED_THUMBNAIL_SIZE = 38;

export interface PhotoRemoval {
  /** Asks first. A form that can still be discarded leaves it out. */
  confirmationMessage?: string;
  onRemove: () => Promise<unknown> | void;
}

interface SourceChoiceProps {
  flow: PhotoCaptureFlow;
  maxCount: number;
  removal: PhotoRemoval | undefined;
  onClose: () => void;
}

export function SourceChoice({
  flow,
  maxCount,
  removal,
  onClose,
}: SourceChoiceProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const [recoveredUri] = flow.recoveredUris;

  async function removePhoto(): Promise<void> {
    await removal?.onRemove();
    onClose();
  }

  if (isConfirmingRemoval && removal?.confirmationMessage) {
    return (
      <Confirmation
        message={removal.confirmationMessage}
        confirmLabel={t("common.delete")}
        onConfirm={removePhoto}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
    );
  }

  return (
    <Card isList>
      {recoveredUri !== undefined && (
        <ListRow
          leading={
            <PhotoThumbnail
              uri={recoveredUri}
              width={RECOVERED_THUMBNAIL_SIZE}
            />
          }
          title={t("photos.sources.recovered")}
          subtitle={t("photos.sources.recoveredHint")}
          onPress={() => flow.submitPhotos(flow.recoveredUris)}
        />
      )}
      <ListRow
        icon="camera-outline"
        title={t("photos.sources.camera")}
        onPress={flow.openCamera}
      />
      <ListRow
        icon="images-outline"
        title={t("photos.sources.gallery")}
        subtitle={
          maxCount > 1
            ? t("photos.sources.galleryLimit", { count: maxCount })
            : undefined
        }
        trailing={
          flow.isRunning ? (
            <ActivityIndicator
              aria-label={t("photos.preparing")}
              color={palette.primary}
            />
          ) : undefined
        }
        onPress={flow.openGallery}
      />
      {removal && (
        <ListRow
          icon="trash-outline"
          tone="error"
          title={t("photos.remove")}
          trailing={null}
          onPress={
            removal.confirmationMessage
              ? () => setIsConfirmingRemoval(true)
              : removePhoto
          }
        />
      )}
    </Card>
  );
}
