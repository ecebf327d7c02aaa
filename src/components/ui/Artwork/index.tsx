import { Image } from "expo-image";
import type { ReactNode } from "react";

const ARTWORK_SOURCES = {
  "space-balcony": require("@assets/artwork/space-balcony.webp"),
  "space-pots": require("@assets/artwork/space-pots.webp"),
  "space-rooftop": require("@assets/artwork/space-rooftop.webp"),
  "space-deck": require("@assets/artwork/space-deck.webp"),
  "space-farm": require("@assets/artwork/space-farm.webp"),
  "container-small": require("@assets/artwork/container-small.webp"),
  "container-medium": require("@assets/artwork/container-medium.webp"),
  "container-large": require("@assets/artwork/container-large.webp"),
  "container-ground": require("@assets/artwork/container-ground.webp"),
  "care-water": require("@assets/artwork/care-water.webp"),
  "care-fertilize": require("@assets/artwork/care-fertilize.webp"),
  "care-harvest": require("@assets/artwork/care-harvest.webp"),
  camera: require("@assets/artwork/camera.webp"),
  growth: require("@assets/artwork/growth.webp"),
  location: require("@assets/artwork/location.webp"),
  reminders: require("@assets/artwork/reminders.webp"),
  travel: require("@assets/artwork/travel.webp"),
};

export type ArtworkName = keyof typeof ARTWORK_SOURCES;

interface ArtworkProps {
  name: ArtworkName;
  size: number;
}

export function Artwork({ name, size }: ArtworkProps): ReactNode {
  return (
    <Image
      aria-hidden
      source={ARTWORK_SOURCES[name]}
      style={{ width: size, height: size }}
    />
  );
}
