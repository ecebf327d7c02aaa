import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../AppText";
import { Artwork, type ArtworkName } from "../Artwork";
import { Rayhan, type RayhanPose } from "../Rayhan";

import { useStyles } from "./styles";

const DISC_SIZES = { large: 200, compact: 116 };
const PICTURE_TO_DISC_RATIO = 0.76;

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
  const styles = useStyles();
  const discSize = DISC_SIZES[size];
  const pictureSize = Math.round(discSize * PICTURE_TO_DISC_RATIO);

  return (
    <View style={styles.container}>
      <View style={[styles.disc, { width: discSize, height: discSize }]}>
        {artwork ? (
          <Artwork name={artwork} size={pictureSize} />
        ) : (
          <Rayhan pose={pose} size={pictureSize} />
        )}
      </View>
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
