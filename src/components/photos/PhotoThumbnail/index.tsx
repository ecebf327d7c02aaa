import { Image } from "expo-image";
import type { PropsWithChildren, ReactNode } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui";

import { useStyles } from "./styles";

interface PhotoThumbnailProps extends PropsWithChildren {
  uri: string;
  width: DimensionValue;
  aspectRatio?: number;
}

/** A cropped photo, with an icon until it loads. `children` overlay it. */
export function PhotoThumbnail({
  uri,
  width,
  aspectRatio = 1,
  children,
}: PhotoThumbnailProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.frame, { width, aspectRatio }]}>
      <Icon name="image-outline" size={24} color="outline" />
      <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}
