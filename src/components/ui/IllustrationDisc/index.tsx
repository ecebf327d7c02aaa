import type { ReactNode } from "react";
import { View } from "react-native";

import { Artwork, type ArtworkName } from "../Artwork";
import { Rayhan, type RayhanPose } from "../Rayhan";

import { useStyles } from "./styles";

const PICTURE_TO_DISC_RATIO = 0.76;

interface IllustrationDiscProps {
  size: number;
  pose?: RayhanPose;
  /** Shown in place of Rayhan. */
  artwork?: ArtworkName;
}

export function IllustrationDisc({
  size,
  pose,
  artwork,
}: IllustrationDiscProps): ReactNode {
  const styles = useStyles();
  const pictureSize = Math.round(size * PICTURE_TO_DISC_RATIO);

  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      {artwork ? (
        <Artwork name={artwork} size={pictureSize} />
      ) : (
        <Rayhan pose={pose} size={pictureSize} />
      )}
    </View>
  );
}
