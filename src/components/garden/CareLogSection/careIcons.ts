import type { IconName, Tone } from "@/components/ui";
import type { CareType } from "@gharsa/domain";

export const CARE_ICONS: Record<
  CareType | "rain",
  { icon: IconName; tone: Tone }
> = {
  water: { icon: "water", tone: "water" },
  rain: { icon: "rainy", tone: "water" },
  fertilize: { icon: "leaf", tone: "primary" },
  harvest: { icon: "basket", tone: "warning" },
};
