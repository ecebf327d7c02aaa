import type { PropsWithChildren, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Card, SkeletonList } from "@/components/ui";

import { styles } from "./styles";

const SKELETON_HEIGHTS = [68, 68, 68, 68, 68];
/** At the default text size. With less room, the action moves under the label. */
const MIN_LABEL_WIDTH = 128;

interface GardenerRowProps extends PropsWithChildren {
  action: ReactNode;
}

/** A card for a gardener's label and one action. */
export function GardenerRow({ action, children }: GardenerRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();

  return (
    <Card style={styles.card}>
      <View style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
        {children}
      </View>
      {action}
    </Card>
  );
}

export function GardenerRowSkeleton(): ReactNode {
  return <SkeletonList heights={SKELETON_HEIGHTS} />;
}
