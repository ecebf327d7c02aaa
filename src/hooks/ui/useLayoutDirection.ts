import { useServices } from "@/context/ServicesContext";
import type { LayoutDirection } from "@/services/types";

interface LayoutDirectionInfo {
  direction: LayoutDirection;
  isRtl: boolean;
  /** The `textAlign` that puts a `Text` at the start of its line. */
  textStartAlign: "left" | "right";
  /** The same for a `TextInput`, which never swaps left and right. */
  inputStartAlign: "left" | "right";
}

/** The direction is constant for the life of the process. */
export function useLayoutDirection(): LayoutDirectionInfo {
  const { layoutDirection } = useServices();
  const direction = layoutDirection.getDirection();
  const inputStartAlign = direction === "rtl" ? "right" : "left";

  return {
    direction,
    isRtl: direction === "rtl",
    textStartAlign: layoutDirection.swapsLeftAndRight
      ? "left"
      : inputStartAlign,
    inputStartAlign,
  };
}
