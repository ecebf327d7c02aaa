import type { Sharp, SharpConstructor } from "sharp";

import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_PIXELS,
  MAX_PHOTO_SIDE_PIXELS,
} from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";

import type { EncodedPhoto } from "./mediaStorage";

/** Leaves a margin under Firestore's limit of 1 MiB per document. */
const MAX_STORED_BYTES = 900_000;
const ACCEPTED_FORMATS = ["jpeg", "png", "webp"];
/** Takes under half the time of the default, 4, for a few percent more bytes. */
const WEBP_EFFORT = 2;

interface Encoding {
  sidePixels: number;
  quality: number;
}

/** Tried in order. Real photos fit the first; random noise fits the last. */
const FULL_ENCODINGS: Encoding[] = [
  { sidePixels: MAX_PHOTO_SIDE_PIXELS, quality: 80 },
  { sidePixels: MAX_PHOTO_SIDE_PIXELS, quality: 50 },
  { sidePixels: 800, quality: 50 },
];
const THUMBNAIL_ENCODING: Encoding = { sidePixels: 400, quality: 70 };

function throwNotAnImage(): never {
  throw createCallableError(
    { code: "mediaNotAnImage" },
    "The file is not a complete JPEG, PNG or WebP image."
  );
}

function shrinkImage(image: Sharp, sidePixels: number): Sharp {
  return image.clone().resize(sidePixels, sidePixels, {
    fit: "inside",
    withoutEnlargement: true,
  });
}

/** Returns upright, opaque pixels, which carry none of the file's metadata. */
async function decodePhoto(file: Buffer): Promise<Sharp> {
  // Loaded here so that other functions do not load libvips at a cold start.
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest cannot run import()
  const sharp: SharpConstructor = require("sharp");
  // The default `failOn` refuses JPEGs with harmless warnings, which some
  // cameras write. The pixel limit is checked below, with its own error.
  const image = sharp(file, { failOn: "truncated", limitInputPixels: false });

  const { format, width, height } = await image
    .metadata()
    .catch(throwNotAnImage);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throwNotAnImage();
  }
  if (width * height > MAX_PHOTO_PIXELS) {
    throw createCallableError(
      { code: "mediaTooManyPixels" },
      `The image has ${width} × ${height} pixels; the limit is ${MAX_PHOTO_PIXELS}.`
    );
  }

  const { data, info } = await shrinkImage(image, MAX_PHOTO_SIDE_PIXELS)
    .autoOrient()
    .flatten({ background: "white" })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwNotAnImage);
  return sharp(data, { raw: info });
}

function encodeWebp(
  image: Sharp,
  { sidePixels, quality }: Encoding
): Promise<Buffer> {
  return shrinkImage(image, sidePixels)
    .webp({ quality, effort: WEBP_EFFORT })
    .toBuffer();
}

async function encodeFullImage(image: Sharp): Promise<Buffer> {
  for (const encoding of FULL_ENCODINGS) {
    const bytes = await encodeWebp(image, encoding);
    if (bytes.length <= MAX_STORED_BYTES) {
      return bytes;
    }
  }
  throw new Error(`No encoding fits in ${MAX_STORED_BYTES} bytes.`);
}

export async function convertToJpeg(
  file: Buffer,
  sidePixels: number
): Promise<Buffer> {
  return shrinkImage(await decodePhoto(file), sidePixels)
    .jpeg()
    .toBuffer();
}

/** Re-encodes an untrusted `file` as a WebP image and its thumbnail. */
export async function encodePhoto(file: Buffer): Promise<EncodedPhoto> {
  if (file.length === 0) {
    throwNotAnImage();
  }
  if (file.length > MAX_PHOTO_BYTES) {
    throw createCallableError(
      { code: "mediaTooLarge" },
      `The file has ${file.length} bytes; the limit is ${MAX_PHOTO_BYTES}.`
    );
  }
  const image = await decodePhoto(file);
  const [full, thumbnail] = await Promise.all([
    encodeFullImage(image),
    encodeWebp(image, THUMBNAIL_ENCODING),
  ]);
  return { full, thumbnail };
}
