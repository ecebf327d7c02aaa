import type { CameraType } from "expo-camera";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet, Button, Notice, StatusView } from "@/components/ui";
import { usePhotoCaptureFlow } from "@/hooks/photos/usePhotoCaptureFlow";
import type { CapturedPhoto } from "@/services/types";

import { CameraCapture } from "../CameraCapture";

import { PermissionDenial } from "./PermissionDenial";
import { type PhotoRemoval, SourceChoice } from "./SourceChoice";

interface PhotoCaptureSheetProps {
  title: string;
  /** Limits the gallery's selection. The camera takes one photo. */
  maxCount?: number;
  initialFacing?: CameraType;
  /** Offers to remove the current photo. */
  removal?: PhotoRemoval;
  /** A rejection is shown in the sheet; otherwise `onClose` follows. */
  onCapture: (
    photos: [CapturedPhoto, ...CapturedPhoto[]]
  ) => Promise<unknown> | void;
  onClose: () => void;
}

/**
 * Gets compressed photos from the camera or the gallery. Open while it is
 * mounted. Every step shares one native modal, as iOS requires.
 */
export function PhotoCaptureSheet({
  title,
  maxCount = 1,
  initialFacing = "back",
  removal,
  onCapture,
  onClose,
}: PhotoCaptureSheetProps): ReactNode {
  const { t } = useTranslation();
  const flow = usePhotoCaptureFlow({
    maxCount,
    async onCapture(photos) {
      await onCapture(photos);
      onClose();
    },
  });
  const [cameraPhotoUri, setCameraPhotoUri] = useState<string | null>(null);

  function goBack(): void {
    // Only closing cancels a capture that is already running.
    if (flow.step === "source" || flow.isRunning) onClose();
    else if (cameraPhotoUri) setCameraPhotoUri(null);
    else flow.showSourceChoice();
  }

  function renderStep(): ReactNode {
    switch (flow.step) {
      case "source":
      case "camera":
        return (
          <SourceChoice
            flow={flow}
            maxCount={maxCount}
            removal={removal}
            onClose={onClose}
          />
        );
      case "rationale":
        return (
          <StatusView
            size="compact"
            artwork="camera"
            title={t("photos.permission.rationale.title")}
            message={t("photos.permission.rationale.message")}
          >
            <Button
              label={t("photos.permission.continue")}
              isLoading={flow.isRunning}
              onPress={flow.requestCamera}
            />
          </StatusView>
        );
      default:
        return <PermissionDenial step={flow.step} flow={flow} />;
    }
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      onBack={goBack}
      fullScreenContent={
        flow.step === "camera" && (
          <CameraCapture
            flow={flow}
            initialFacing={initialFacing}
            photoUri={cameraPhotoUri}
            onPhotoChange={setCameraPhotoUri}
            onClose={onClose}
          />
        )
      }
    >
      {flow.errorMessage && <Notice tone="error" message={flow.errorMessage} />}
      {renderStep()}
    </BottomSheet>
  );
}
