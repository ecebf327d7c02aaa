import type { ReactNode } from "react";
import Svg, { Circle, Line, Path } from "react-native-svg";

import type {
  ChartPoint,
  HeightChartLayout,
} from "@/helpers/garden/heightChartLayout";
import { usePalette } from "@/theme";

import { PLOT_HEIGHT } from "./styles";

/** More markers would hide the line, so only the latest is drawn. */
const MAX_MARKER_COUNT = 16;

interface HeightPlotProps {
  layout: HeightChartLayout;
  width: number;
  selectedPoint: ChartPoint | undefined;
}

export function HeightPlot({
  layout: { points, ticks, linePath, areaPath },
  width,
  selectedPoint,
}: HeightPlotProps): ReactNode {
  const palette = usePalette();
  const markers = points.length > MAX_MARKER_COUNT ? points.slice(-1) : points;

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {ticks.map(({ heightCm, y }) => (
        <Line key={heightCm} x2={width} y1={y} y2={y} stroke={palette.border} />
      ))}
      <Path d={areaPath} fill={palette.primary} fillOpacity={0.12} />
      <Path
        d={linePath}
        fill="none"
        stroke={palette.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {markers.map(({ date, x, y }) => (
        <Circle
          key={date}
          cx={x}
          cy={y}
          r={4}
          fill={palette.surface}
          stroke={palette.primary}
          strokeWidth={2}
        />
      ))}
      {selectedPoint && (
        <Circle
          cx={selectedPoint.x}
          cy={selectedPoint.y}
          r={7}
          fill={palette.primary}
          stroke={palette.surface}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
