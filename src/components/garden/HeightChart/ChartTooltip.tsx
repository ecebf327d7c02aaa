import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui";
import type { ChartPoint } from "@/helpers/garden/heightChartLayout";
import { useLayoutDirection } from "@/hooks/ui/useLayoutDirection";
import { COMPACT_MAX_FONT_SCALE, SPACING } from "@/theme";

import { TOOLTIP_HEIGHT, useStyles } from "./styles";

interface ChartTooltipProps {
  label: string;
  point: ChartPoint;
  plotWidth: number;
}

export function ChartTooltip({
  label,
  point: { x, y },
  plotWidth,
}: ChartTooltipProps): ReactNode {
  const styles = useStyles();
  const { isRtl } = useLayoutDirection();
  const startDistance = isRtl ? plotWidth - x : x;
  const topAbovePoint = y - SPACING.md - TOOLTIP_HEIGHT;
  const top = topAbovePoint >= 0 ? topAbovePoint : y + SPACING.md;

  // The spacers keep a label of any width over its point and inside the plot.
  return (
    <View style={[styles.tooltipRow, { top }]}>
      <View style={{ flexGrow: startDistance }} />
      <View style={styles.tooltip}>
        <AppText
          variant="caption"
          color="onHero"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
      <View style={{ flexGrow: plotWidth - startDistance }} />
    </View>
  );
}
