import sharp, { type Sharp } from "sharp";

export function createSolidImage(
  width: number,
  height: number,
  background = "green"
): Sharp {
  return sharp({ create: { width, height, channels: 4, background } });
}
