import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { useIsShortWindow } from "@/hooks/ui/useIsShortWindow";

import { AppText } from "../AppText";
import { type ArtworkName } from "../Artwork";
import { IllustrationDisc } from "../IllustrationDisc";
import { type RayhanPose } from "../Rayhan";

import { styles } from "./styles";

const DISC_SIZES = { large: 200, compact: 116 };
const SHORT_WINDOW_DISC_SIZES = { large: 104, compact: 80 };

interface StatusViewProps extends PropsWithChildren {
  title: string;
  message?: string;
  pose?: RayhanPose;
  /** Shown in place of Rayhan. */
  artwork?: ArtworkName;
  size?: keyof typeof DISC_SIZES;
}

/** An empty, error or explanatory state. `children` are its actions. */
export function StatusView({
  title,
  message,
  pose,
  artwork,
  size = "large",
  children,
}: StatusViewProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  const discSizes = isShortWindow ? SHORT_WINDOW_DISC_SIZES : DISC_SIZES;

  return (
    <View style={[styles.container, isShortWindow && styles.shortContainer]}>
      <IllustrationDisc size={discSizes[size]} pose={pose} artwork={artwork} />
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant={size === "large" ? "heading" : "subheading"}
          isCentered
        >
          {title}
        </AppText>
        {message !== undefined && (
          <AppText
            variant={size === "large" ? "body" : "bodySmall"}
            color="textSecondary"
            isCentered
          >
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
