import type { IconName } from "@/components/ui";
import type { SunNeed } from "@gharsa/domain";

export const SUN_ICONS: Record<SunNeed, IconName> = {
  full: "sunny-outline",
  partial: "partly-sunny-outline",
  shade: "cloud-outline",
};
