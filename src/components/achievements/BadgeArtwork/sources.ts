import type { BadgeArtworkName } from "@gharsa/domain";

export const BADGE_SOURCES: Record<BadgeArtworkName, number> = {
  basket: require("@assets/badges/basket.webp"),
  bee: require("@assets/badges/bee.webp"),
  butterfly: require("@assets/badges/butterfly.webp"),
  camera: require("@assets/badges/camera.webp"),
  carrots: require("@assets/badges/carrots.webp"),
  crescent: require("@assets/badges/crescent.webp"),
  droplet: require("@assets/badges/droplet.webp"),
  flag: require("@assets/badges/flag.webp"),
  flame: require("@assets/badges/flame.webp"),
  fountain: require("@assets/badges/fountain.webp"),
  lantern: require("@assets/badges/lantern.webp"),
  laurel: require("@assets/badges/laurel.webp"),
  oasis: require("@assets/badges/oasis.webp"),
  pomegranate: require("@assets/badges/pomegranate.webp"),
  sunflower: require("@assets/badges/sunflower.webp"),
  sunrise: require("@assets/badges/sunrise.webp"),
  tomato: require("@assets/badges/tomato.webp"),
  tools: require("@assets/badges/tools.webp"),
  trophy: require("@assets/badges/trophy.webp"),
  "watering-can": require("@assets/badges/watering-can.webp"),
};
