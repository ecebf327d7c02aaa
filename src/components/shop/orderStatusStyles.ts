import type { IconName, Tone } from "@/components/ui";
import type { OrderStatus } from "@gharsa/domain";

export const ORDER_STATUS_STYLES: Record<
  OrderStatus,
  { icon: IconName; tone: Tone }
> = {
  placed: { icon: "receipt-outline", tone: "warning" },
  confirmed: { icon: "cube-outline", tone: "primary" },
  out_for_delivery: { icon: "bicycle", tone: "primary" },
  delivered: { icon: "home-outline", tone: "primary" },
  refused: { icon: "hand-left-outline", tone: "error" },
  cancelled: { icon: "close", tone: "neutral" },
};
