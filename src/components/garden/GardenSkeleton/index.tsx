import type { ReactNode } from "react";
import { View } from "react-native";

import { Card, Skeleton, SkeletonList } from "@/components/ui";
import { MIN_TOUCH_TARGET, RADII } from "@/theme";

import { styles } from "./styles";

const ROW_COUNT = 3;

interface GardenSkeletonProps {
  hasHeader?: boolean;
}

export function GardenSkeleton({
  hasHeader = false,
}: GardenSkeletonProps): ReactNode {
  return (
    <View style={styles.skeleton}>
      {hasHeader && <Skeleton width="45%" height={48} />}
      <SkeletonList heights={[132]} />
      <Skeleton width="35%" height={24} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={62} height={62} radius={RADII.sm} />
          <View style={styles.texts}>
            <Skeleton width="60%" height={14} />
            <Skeleton width="40%" height={10} />
            <Skeleton height={5} />
          </View>
          <Skeleton
            width={MIN_TOUCH_TARGET}
            height={MIN_TOUCH_TARGET}
            radius={RADII.pill}
          />
        </Card>
      ))}
    </View>
  );
}
