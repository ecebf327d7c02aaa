import sharp, { type Sharp } from "sharp";

/** The side of every drawing's square viewBox. */
export const CANVAS_SIZE = 120;

const SVG_BASE_DPI = 72;
const CHANNEL_COUNT = 4;
const ALPHA_OFFSET = 3;
/** The ground shadow, whose alpha is 28, keeps its own colour. */
const MIN_VISIBLE_ALPHA = 20;
const BLEED_SIGMA = 4;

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

/**
 * Gives transparent pixels the colour of their visible neighbours. WebP encodes
 * their colour too, and would spend bytes on an invisible edge against black.
 */
async function bleedColors(image: Sharp): Promise<Sharp> {
  const { data: pixels, info } = await image
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = {
    width: info.width,
    height: info.height,
    channels: CHANNEL_COUNT,
  } as const;
  const blurredPixels = await sharp(pixels, { raw })
    .blur({ sigma: BLEED_SIGMA, precision: "float", minAmplitude: 0.001 })
    .toBuffer();

  for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
    if (pixels.readUInt8(offset + ALPHA_OFFSET) < MIN_VISIBLE_ALPHA) {
      blurredPixels.copy(pixels, offset, offset, offset + ALPHA_OFFSET);
    }
  }
  return sharp(pixels, { raw });
}

export async function encodeWebp(
  svg: string,
  { size, ...quality }: WebpFormat
): Promise<Buffer> {
  const image = await bleedColors(rasterizeSvg(svg, size));
  return image
    .webp({ ...quality, effort: 6, smartSubsample: true, smartDeblock: true })
    .toBuffer();
}
