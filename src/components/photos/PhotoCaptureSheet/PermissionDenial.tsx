import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, StatusView } from "@/components/ui";
import type {
  DenialStep,
  PhotoCaptureFlow,
} from "@/hooks/photos/usePhotoCaptureFlow";

interface PermissionDenialProps {
  step: DenialStep;
  flow: PhotoCaptureFlow;
}

export function PermissionDenial({
  step,
  flow,
}: PermissionDenialProps): ReactNode {
  const { t } = useTranslation();

  return (
    <StatusView
      size="compact"
      pose="concerned"
      title={t(`photos.permission.${step}.title`)}
      message={t(`photos.permission.${step}.message`)}
    >
      {step === "cameraDenied" && (
        <Button
          icon="images-outline"
          label={t("photos.sources.gallery")}
          onPress={flow.openGallery}
        />
      )}
      {step === "galleryDenied" && (
        <Button
          icon="camera-outline"
          label={t("photos.sources.camera")}
          onPress={flow.openCamera}
        />
      )}
      <Button
        variant={step === "bothDenied" ? "primary" : "neutral"}
        label={t("common.openSettings")}
        onPress={flow.openSettings}
      />
    </StatusView>
  );
}
