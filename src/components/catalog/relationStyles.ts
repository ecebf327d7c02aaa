import type { IconName, Tone } from "@/components/ui";
import type { PairRelation } from "@/helpers/catalog/listPairedPlants";

export const RELATION_STYLES: Record<
  PairRelation,
  { icon: IconName; tone: Tone }
> = {
  companion: { icon: "heart", tone: "primary" },
  antagonist: { icon: "remove-circle", tone: "warning" },
};
