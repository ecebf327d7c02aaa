import type { PropsWithChildren, ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import { SPACING } from "@/theme";

const GROUP_STYLE: ViewStyle = {
  flexDirection: "row",
  flexWrap: "wrap",
  gap: SPACING.sm,
};

/** Wraps chips or tags onto as many lines as they need. */
export function ChipGroup({ children }: PropsWithChildren): ReactNode {
  return <View style={GROUP_STYLE}>{children}</View>;
}
