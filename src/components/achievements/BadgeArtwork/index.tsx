import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui";
import type { BadgeArtworkName } from "@gharsa/domain";

import { BADGE_SOURCES } from "./sources";
import { useStyles } from "./styles";

const LOCK_TO_SIZE_RATIO = 0.2;

interface BadgeArtworkProps {
  artwork: BadgeArtworkName;
  size: number;
  isLocked?: boolean;
}

/** Decorative: the text or control around it names the badge. */
export function BadgeArtwork({
  artwork,
  size,
  isLocked = false,
}: BadgeArtworkProps): ReactNode {
  const styles = useStyles();

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Image
        source={BADGE_SOURCES[artwork]}
        style={[styles.image, isLocked && styles.lockedImage]}
      />
      {isLocked && (
        <View style={styles.lock}>
          <Icon
            name="lock-closed"
            size={Math.round(size * LOCK_TO_SIZE_RATIO)}
            color="textSecondary"
          />
        </View>
      )}
    </View>
  );
}
