import type { ReactNode } from "react";

import { Skeleton, SkeletonList } from "@/components/ui";

interface GardenSkeletonProps {
  hasHeader?: boolean;
}

export function GardenSkeleton({
  hasHeader = false,
}: GardenSkeletonProps): ReactNode {
  return (
    <>
      {hasHeader && <Skeleton width="45%" height={48} />}
      <SkeletonList heights={[132, 76, 82, 82, 82]} />
    </>
  );
}
