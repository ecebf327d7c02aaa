import { useEffect, useRef, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { compressPhotos } from "@/helpers/photos/compressPhotos";
import type { CapturedPhoto, PermissionState } from "@/services/types";

import { useAsyncAction } from "../ui/useAsyncAction";

export type DenialStep = "cameraDenied" | "galleryDenied" | "bothDenied";

type CaptureStep = "source" | "rationale" | "camera" | DenialStep;

interface PhotoCaptureOptions {
  maxCount: number;
  onCapture: (photos: [CapturedPhoto, ...CapturedPhoto[]]) => Promise<unknown>;
}

export interface PhotoCaptureFlow {
  step: CaptureStep;
  /** Picked just before Android restarted the app, and not yet used. */
  recoveredUris: string[];
  isRunning: boolean;
  errorMessage: string | undefined;
  showSourceChoice: () => void;
  openCamera: () => Promise<void>;
  requestCamera: () => Promise<void>;
  openGallery: () => Promise<void>;
  openSettings: () => Promise<void>;
  submitPhotos: (sourceUris: string[]) => Promise<void>;
}

export function usePhotoCaptureFlow({
  maxCount,
  onCapture,
}: PhotoCaptureOptions): PhotoCaptureFlow {
  const { openSettings, photoCapture } = useServices();
  const [step, setStep] = useState<CaptureStep>("source");
  const [recoveredUris, setRecoveredUris] = useState<string[]>([]);
  const isMountedRef = useRef(false);
  const { runAction, isRunning, errorMessage } = useAsyncAction(
    (action: () => Promise<void>) => action()
  );

  useEffect(() => {
    isMountedRef.current = true;
    // An unreadable earlier selection is not offered.
    photoCapture.recoverPickedPhotos().then(setRecoveredUris, () => {});
    return () => {
      isMountedRef.current = false;
    };
  }, [photoCapture]);

  async function submitPhotos(sourceUris: string[]): Promise<void> {
    const [firstPhoto, ...otherPhotos] = await compressPhotos(
      photoCapture,
      sourceUris.slice(0, maxCount)
    );
    // Closing the sheet during compression cancels the capture.
    if (firstPhoto && isMountedRef.current) {
      await onCapture([firstPhoto, ...otherPhotos]);
    }
  }

  async function showCameraStep(permission: PermissionState): Promise<void> {
    if (permission === "granted") return setStep("camera");
    if (permission === "undetermined") return setStep("rationale");

    const isGalleryDenied = await photoCapture.isGalleryDenied();
    setStep(isGalleryDenied ? "bothDenied" : "cameraDenied");
  }

  async function openGallery(): Promise<void> {
    if (await photoCapture.isGalleryDenied()) {
      const cameraPermission = await photoCapture.getCameraPermission();
      setStep(cameraPermission === "denied" ? "bothDenied" : "galleryDenied");
    } else {
      setStep("source");
      await submitPhotos(await photoCapture.pickPhotos(maxCount));
    }
  }

  async function openSystemSettings(): Promise<void> {
    await openSettings();
    // Choosing a source again reads the changed permission.
    setStep("source");
  }

  return {
    step,
    recoveredUris,
    isRunning,
    errorMessage,
    showSourceChoice: () => setStep("source"),
    openCamera: () =>
      runAction(() => photoCapture.getCameraPermission().then(showCameraStep)),
    requestCamera: () =>
      runAction(() =>
        photoCapture.requestCameraPermission().then(showCameraStep)
      ),
    openGallery: () => runAction(openGallery),
    openSettings: () => runAction(openSystemSettings),
    submitPhotos: (sourceUris) => runAction(() => submitPhotos(sourceUris)),
  };
}
