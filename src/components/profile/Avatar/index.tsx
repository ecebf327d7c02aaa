import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon } from "@/components/ui";

import { useStyles } from "./styles";

const INITIAL_TO_SIZE_RATIO = 0.42;

interface AvatarProps {
  name: string;
  /** Covers the initial once it has loaded. */
  uri?: string | null;
  size: number;
}

/** Decorative: the text or control around it carries the person's name. */
export function Avatar({ name, uri, size }: AvatarProps): ReactNode {
  const styles = useStyles();
  const initial = name.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase();
  const fontSize = Math.round(size * INITIAL_TO_SIZE_RATIO);

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {initial ? (
        <AppText
          variant="heading"
          color="primary"
          isCentered
          allowFontScaling={false}
          style={{ fontSize, lineHeight: size }}
        >
          {initial}
        </AppText>
      ) : (
        <Icon name="person" size={fontSize} color="primary" />
      )}
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
