import { type CameraType, CameraView } from "expo-camera";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  AppPressable,
  AppText,
  Icon,
  IconButton,
  Notice,
} from "@/components/ui";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";

import { PhotoErrorView } from "../PhotoErrorView";
import { PhotoScreen } from "../PhotoScreen";

import { useStyles } from "./styles";

const NEXT_FLASH_MODES = { off: "auto", auto: "on", on: "off" } as const;

export interface CameraSettings {
  facing: CameraType;
  flash: keyof typeof NEXT_FLASH_MODES;
}

type CameraStatus = "starting" | "ready" | "failed";

interface ViewfinderProps {
  settings: CameraSettings;
  onSettingsChange: (settings: CameraSettings) => void;
  onCapture: (uri: string) => void;
  onOpenGallery: () => void;
  onClose: () => void;
}

export function Viewfinder({
  settings: { facing, flash },
  onSettingsChange,
  onCapture,
  onOpenGallery,
  onClose,
}: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const cameraRef = useRef<CameraView>(null);
  const [status, setStatus] = useState<CameraStatus>("starting");
  const shutter = useAsyncAction(async () => {
    const picture = await cameraRef.current?.takePictureAsync();
    if (picture) onCapture(picture.uri);
  });
  const isShutterDisabled = status !== "ready" || shutter.isRunning;
  const flashColor = flash === "off" ? "onHero" : "heroSun";

  return (
    <PhotoScreen
      onClose={onClose}
      headerAction={
        <AppPressable
          onPress={() =>
            onSettingsChange({ facing, flash: NEXT_FLASH_MODES[flash] })
          }
          style={styles.flashButton}
        >
          <Icon
            name={flash === "off" ? "flash-off" : "flash"}
            size={18}
            color={flashColor}
          />
          <AppText variant="label" color={flashColor}>
            {t(`photos.camera.flash.${flash}`)}
          </AppText>
        </AppPressable>
      }
      footer={
        <>
          {shutter.errorMessage && (
            <Notice tone="error" message={shutter.errorMessage} />
          )}
          <View style={styles.controls}>
            <IconButton
              icon="images-outline"
              iconSize={28}
              variant="onDark"
              label={t("photos.sources.gallery")}
              isDisabled={shutter.isRunning}
              onPress={onOpenGallery}
            />
            <AppPressable
              aria-label={t("photos.camera.shutter")}
              disabled={isShutterDisabled}
              onPress={() => shutter.runAction()}
              style={[styles.shutter, isShutterDisabled && styles.disabled]}
            >
              <View style={styles.shutterCenter} />
            </AppPressable>
            <IconButton
              icon="camera-reverse-outline"
              iconSize={30}
              variant="onDark"
              label={t("photos.camera.switchCamera")}
              isDisabled={shutter.isRunning}
              onPress={() =>
                onSettingsChange({
                  facing: facing === "back" ? "front" : "back",
                  flash,
                })
              }
            />
          </View>
        </>
      }
    >
      {status === "failed" ? (
        <PhotoErrorView
          icon="camera-outline"
          message={t("photos.camera.unavailable")}
          onRetry={() => setStatus("starting")}
        />
      ) : (
        <View style={styles.preview}>
          <CameraView
            ref={cameraRef}
            facing={facing}
            flash={flash}
            onCameraReady={() => setStatus("ready")}
            onMountError={() => setStatus("failed")}
            style={styles.fill}
          />
        </View>
      )}
    </PhotoScreen>
  );
}
