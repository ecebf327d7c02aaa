import type { IconName } from "@/components/ui";
import type { DailyTip } from "@gharsa/domain";

type TipCondition = DailyTip["seasons" | "weatherConditions"][number];

export const TIP_CONDITION_ICONS: Record<TipCondition, IconName> = {
  spring: "flower-outline",
  summer: "sunny-outline",
  autumn: "leaf-outline",
  winter: "umbrella-outline",
  hot: "flame-outline",
  cold: "snow-outline",
  humid: "water-outline",
  rainy: "rainy-outline",
};
