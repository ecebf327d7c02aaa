export { nice, ticks } from "d3-array";
export { area, curveMonotoneX } from "d3-shape";
