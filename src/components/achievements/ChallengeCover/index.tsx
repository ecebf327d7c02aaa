import { Image } from "expo-image";
import type { ReactNode } from "react";

import { getPlantIllustration } from "@/helpers/catalog/getPlantIllustration";
import type { ColorToken } from "@/theme";
import type { ChallengeCoverName } from "@gharsa/domain";

/** The background on which each cover stands out. */
export const COVER_TINTS: Record<ChallengeCoverName, ColorToken> = {
  sunflower: "lilacTint",
  tomato: "peachTint",
  basil: "greenTint",
  lemon: "yellowTint",
  lavender: "lilacTint",
  strawberry: "peachTint",
  monstera: "sageTint",
  "aloe-vera": "sandTint",
};

interface ChallengeCoverProps {
  cover: ChallengeCoverName;
  size: number;
}

export function ChallengeCover({
  cover,
  size,
}: ChallengeCoverProps): ReactNode {
  return (
    <Image
      aria-hidden
      source={getPlantIllustration({ id: cover, category: "flower" }).source}
      recyclingKey={cover}
      style={{ width: size, height: size }}
    />
  );
}
