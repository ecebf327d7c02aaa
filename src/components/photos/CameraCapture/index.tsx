import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Notice } from "@/components/ui";
import type { PhotoCaptureFlow } from "@/hooks/photos/usePhotoCaptureFlow";

import { PhotoScreen } from "../PhotoScreen";

import { useStyles } from "./styles";
import { type CameraSettings, Viewfinder } from "./Viewfinder";

interface CameraCaptureProps {
  flow: PhotoCaptureFlow;
  initialFacing: CameraSettings["facing"];
  /** The photo under review; null shows the viewfinder. */
  photoUri: string | null;
  onPhotoChange: (photoUri: string | null) => void;
  onClose: () => void;
}

/** The viewfinder, and then the photo to retake or use. */
export function CameraCapture({
  flow,
  initialFacing,
  photoUri,
  onPhotoChange,
  onClose,
}: CameraCaptureProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [settings, setSettings] = useState<CameraSettings>({
    facing: initialFacing,
    flash: "off",
  });

  if (photoUri === null) {
    return (
      // The other camera has to report that it is ready.
      <Viewfinder
        key={settings.facing}
        settings={settings}
        onSettingsChange={setSettings}
        onCapture={onPhotoChange}
        onOpenGallery={flow.openGallery}
        onClose={onClose}
      />
    );
  }

  return (
    <PhotoScreen
      onClose={onClose}
      footer={
        <>
          {flow.errorMessage && (
            <Notice tone="error" message={flow.errorMessage} />
          )}
          <View style={styles.reviewActions}>
            <Button
              variant="onDark"
              label={t("photos.camera.retake")}
              isDisabled={flow.isRunning}
              onPress={() => onPhotoChange(null)}
              style={styles.reviewAction}
            />
            <Button
              variant="onHero"
              label={t("photos.camera.use")}
              isLoading={flow.isRunning}
              onPress={() => flow.submitPhotos([photoUri])}
              style={styles.reviewAction}
            />
          </View>
        </>
      }
    >
      <Image
        accessible
        accessibilityLabel={t("photos.camera.preview")}
        source={{ uri: photoUri }}
        contentFit="contain"
        style={styles.fill}
      />
    </PhotoScreen>
  );
}
