import { getEpochDay } from "@gharsa/domain";
import { area, curveMonotoneX, nice, ticks } from "@gharsa/libraries/d3";

import type { Point, Size } from "../photos/types";

import type { HeightMeasurement } from "./growthHistory";

/** Leaves room for a marker at each edge of the plot. */
const PLOT_PADDING = 10;
const APPROXIMATE_TICK_COUNT = 3;
/** Keeps the line under the top tick, and gives heights of 0 a range. */
const AXIS_MARGIN_CM = 2;

export type ChartPoint = HeightMeasurement & Point;

export interface HeightChartLayout {
  points: ChartPoint[];
  ticks: { heightCm: number; y: number }[];
  linePath: string;
  areaPath: string;
}

function getPlotOffset(fraction: number, length: number): number {
  return PLOT_PADDING + fraction * (length - 2 * PLOT_PADDING);
}

/** `measurements` has one height a day. Time runs in the reading direction. */
export function computeHeightChartLayout(
  measurements: HeightMeasurement[],
  { width, height }: Size,
  isRtl: boolean
): HeightChartLayout {
  const epochDays = measurements.map(({ date }) => getEpochDay(date));
  const heightsCm = measurements.map(({ heightCm }) => heightCm);
  const firstEpochDay = Math.min(...epochDays);
  const dayCount = Math.max(...epochDays) - firstEpochDay;
  const [, maxHeightCm] = nice(
    0,
    Math.max(0, ...heightsCm) + AXIS_MARGIN_CM,
    APPROXIMATE_TICK_COUNT
  );

  function getX(epochDay: number): number {
    const fraction =
      dayCount === 0 ? 0.5 : (epochDay - firstEpochDay) / dayCount;
    return getPlotOffset(isRtl ? 1 - fraction : fraction, width);
  }

  function getY(heightCm: number): number {
    return getPlotOffset(1 - heightCm / maxHeightCm, height);
  }

  const points = measurements.map((measurement) => ({
    ...measurement,
    x: getX(getEpochDay(measurement.date)),
    y: getY(measurement.heightCm),
  }));
  // A monotone curve never overshoots a measured height.
  const traceArea = area<ChartPoint>()
    .x(({ x }) => x)
    .y0(getY(0))
    .y1(({ y }) => y)
    .curve(curveMonotoneX);
  const traceLine = traceArea.lineY1();

  return {
    points,
    ticks: ticks(0, maxHeightCm, APPROXIMATE_TICK_COUNT).map((heightCm) => ({
      heightCm,
      y: getY(heightCm),
    })),
    linePath: traceLine(points) ?? "",
    areaPath: traceArea(points) ?? "",
  };
}

/** `points` must not be empty. */
export function findNearestPoint(points: ChartPoint[], x: number): ChartPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest
  );
}
