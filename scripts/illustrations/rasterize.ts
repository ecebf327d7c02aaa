import sharp, { type Sharp } from "sharp";

/** The side of every drawing's square viewBox. */
export const CANVAS_SIZE = 120;

const SVG_BASE_DPI = 72;

/** Renders `svg` at `size` pixels square, without resampling. */
export function rasterizeSvg(svg: string, size: number): Sharp {
  return sharp(Buffer.from(svg), {
    density: (SVG_BASE_DPI * size) / CANVAS_SIZE,
  });
}

export type WebpFormat = {
  size: number;
  quality: number;
  alphaQuality: number;
};

export function encodeWebp(
  svg: string,
  { size, ...quality }: WebpFormat
): Promise<Buffer> {
  return rasterizeSvg(svg, size)
    .webp({ ...quality, effort: 5, smartSubsample: true })
    .toBuffer();
}
