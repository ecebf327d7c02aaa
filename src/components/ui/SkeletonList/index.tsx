import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SPACING } from "@/theme";

import { Skeleton } from "../Skeleton";

const LIST_STYLE = { gap: SPACING.md };

interface SkeletonListProps {
  /** The height of each block of the content that is loading. */
  heights: number[];
}

export function SkeletonList({ heights }: SkeletonListProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={LIST_STYLE}
    >
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </View>
  );
}
