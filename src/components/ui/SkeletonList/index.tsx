import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Animated from "react-native-reanimated";

import { SPACING } from "@/theme";

import { usePulseStyle } from "../Skeleton/usePulseStyle";

import { SkeletonCard } from "./SkeletonCard";

const LIST_STYLE = { gap: SPACING.md };

interface SkeletonListProps {
  /** The height of each card of the content that is loading. */
  heights: number[];
}

export function SkeletonList({ heights }: SkeletonListProps): ReactNode {
  const { t } = useTranslation();
  const pulseStyle = usePulseStyle();

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[LIST_STYLE, pulseStyle]}
    >
      {heights.map((height, index) => (
        <SkeletonCard key={index} height={height} />
      ))}
    </Animated.View>
  );
}
