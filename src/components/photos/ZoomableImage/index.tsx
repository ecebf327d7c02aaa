import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import {
  useZoomGesture,
  type ZoomControl,
} from "@/hooks/photos/useZoomGesture";
import { usePalette } from "@/theme";

import { PhotoErrorView } from "../PhotoErrorView";

import { styles } from "./styles";

interface ZoomableImageProps extends ZoomControl {
  uri: string;
  /** The name that screen readers announce. */
  label: string;
}

/** Fills a dark parent. Zooms by pinch or double tap, and pans when zoomed. */
export function ZoomableImage({
  uri,
  label,
  ...zoomControl
}: ZoomableImageProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [imageAspectRatio, setImageAspectRatio] = useState<number | null>(null);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const { gesture, zoomStyle } = useZoomGesture(
    { viewport, imageAspectRatio: imageAspectRatio ?? 1 },
    zoomControl
  );

  if (failedUri === uri) {
    return (
      <PhotoErrorView
        icon="cloud-offline-outline"
        message={t("photos.loadFailed")}
        onRetry={() => setFailedUri(null)}
      />
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.viewport}
      >
        {imageAspectRatio === null && (
          <ActivityIndicator
            aria-label={t("common.loading")}
            size="large"
            color={palette.onHero}
          />
        )}
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="contain"
            allowDownscaling={false}
            onLoad={({ source }) =>
              setImageAspectRatio(source.width / source.height)
            }
            onError={() => setFailedUri(uri)}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
