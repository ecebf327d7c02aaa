import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from "react-native-reanimated";

import { Icon } from "@/components/ui";
import type { BadgeArtworkName } from "@gharsa/domain";

import { BadgeArtwork } from "../BadgeArtwork";

import { useStyles } from "./styles";

/** Lets the dialog fade in first. */
const REVEAL_DELAY_MS = 200;
const REVEAL_SPRING = { duration: 700, dampingRatio: 0.5 };
const PARTICLE_COUNT = 14;

interface ParticleProps {
  index: number;
  progress: SharedValue<number>;
}

/** A leaf or a star that flies out from behind the badge. */
function Particle({ index, progress }: ParticleProps): ReactNode {
  const styles = useStyles();
  const isLeaf = index % 2 === 0;
  const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
  const offsetX = Math.cos(angle) * (isLeaf ? 124 : 102);
  const offsetY = Math.sin(angle) * (isLeaf ? 84 : 80);
  const flightStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX * progress.get() },
      { translateY: offsetY * progress.get() },
      { rotate: `${angle * progress.get()}rad` },
      { scale: progress.get() },
    ],
  }));

  return (
    <Animated.View style={[styles.particle, flightStyle]}>
      {isLeaf ? (
        <Icon name="leaf" size={18} color="heroHighlight" />
      ) : (
        <Icon name="star" size={11} color="heroSun" />
      )}
    </Animated.View>
  );
}

export function BadgeReveal({
  artwork,
}: {
  artwork: BadgeArtworkName;
}): ReactNode {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const springStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: progress.get() },
      { rotate: `${(progress.get() - 1) * 40}deg` },
    ],
  }));

  useEffect(() => {
    progress.set(withDelay(REVEAL_DELAY_MS, withSpring(1, REVEAL_SPRING)));
  }, [progress]);

  return (
    <View style={styles.stage}>
      <View style={styles.halo} />
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
      <Animated.View style={springStyle}>
        <BadgeArtwork artwork={artwork} size={136} />
      </Animated.View>
    </View>
  );
}
