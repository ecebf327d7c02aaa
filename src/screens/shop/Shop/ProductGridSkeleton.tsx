import type { ReactNode } from "react";
import { View } from "react-native";

import { SkeletonList } from "@/components/ui";

import { styles } from "./styles";

const CELL_HEIGHTS = [204, 204, 204];

export function ProductGridSkeleton(): ReactNode {
  return (
    <View style={styles.skeleton}>
      <View style={styles.skeletonColumn}>
        <SkeletonList heights={CELL_HEIGHTS} />
      </View>
      <View aria-hidden style={styles.skeletonColumn}>
        <SkeletonList heights={CELL_HEIGHTS} />
      </View>
    </View>
  );
}
