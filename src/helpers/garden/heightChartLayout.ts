import { scaleLinear } from "d3-scale";
import { area, curveMonotoneX } from "d3-shape";

import { getEpochDay } from "@gharsa/domain";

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

/** `measurements` has one height a day. Time runs in the reading direction. */
export function computeHeightChartLayout(
  measurements: HeightMeasurement[],
  { width, height }: Size,
  isRtl: boolean
): HeightChartLayout {
  const epochDays = measurements.map(({ date }) => getEpochDay(date));
  const heightsCm = measurements.map(({ heightCm }) => heightCm);
  const [minX, maxX] = [PLOT_PADDING, width - PLOT_PADDING];
  const getX = scaleLinear()
    .domain([Math.min(...epochDays), Math.max(...epochDays)])
    .range(isRtl ? [maxX, minX] : [minX, maxX]);
  const getY = scaleLinear()
    .domain([0, Math.max(0, ...heightsCm) + AXIS_MARGIN_CM])
    .range([height - PLOT_PADDING, PLOT_PADDING])
    .nice(APPROXIMATE_TICK_COUNT);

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
    ticks: getY
      .ticks(APPROXIMATE_TICK_COUNT)
      .map((heightCm) => ({ heightCm, y: getY(heightCm) })),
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
