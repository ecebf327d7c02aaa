import type { PropsWithChildren, ReactNode } from "react";
import type { ViewStyle } from "react-native";

import { Card, SkeletonList } from "@/components/ui";
import { SPACING } from "@/theme";

const ROW_STYLE: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  padding: SPACING.md,
};
const SKELETON_HEIGHTS = [68, 68, 68, 68, 68];

/** A card for a gardener's label and one action. */
export function GardenerRow({ children }: PropsWithChildren): ReactNode {
  return <Card style={ROW_STYLE}>{children}</Card>;
}

export function GardenerRowSkeleton(): ReactNode {
  return <SkeletonList heights={SKELETON_HEIGHTS} />;
}
