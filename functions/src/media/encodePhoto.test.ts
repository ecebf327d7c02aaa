import { randomBytes } from "node:crypto";

import sharp from "sharp";

import { MAX_PHOTO_BYTES } from "@gharsa/domain";

import { createSolidImage } from "../../../test/support/createSolidImage";

import { encodePhoto } from "./encodePhoto";
import type { EncodedPhoto } from "./mediaStorage";

/** From 0 (black) to 255 (white). */
async function getBrightness(image: Buffer, left: number, top: number) {
  const pixel = sharp(image).extract({ left, top, width: 1, height: 1 });
  return (await pixel.greyscale().raw().toBuffer())[0];
}

describe("encodePhoto", () => {
  describe("a 4032 × 3024 photo with EXIF orientation 6 and GPS", () => {
    let file: Buffer;
    let photo: EncodedPhoto;

    beforeAll(async () => {
      const marker = await createSolidImage(500, 500, "white").png().toBuffer();
      file = await createSolidImage(4032, 3024, "black")
        .composite([{ input: marker, gravity: "northwest" }])
        .withMetadata({ orientation: 6 })
        .withExifMerge({
          IFD3: {
            GPSLatitudeRef: "N",
            GPSLatitude: "30/1 2/1 40/1",
            GPSMapDatum: "WGS-84",
          },
        })
        .jpeg()
        .toBuffer();
      photo = await encodePhoto(file);
    });

    it("becomes a 1200 × 1600 WebP", async () => {
      expect(await sharp(photo.full).metadata()).toMatchObject({
        format: "webp",
        width: 1200,
        height: 1600,
      });
    });

    it("is turned clockwise, moving its top left corner to the right", async () => {
      expect(await getBrightness(photo.full, 1190, 10)).toBeGreaterThan(250);
      expect(await getBrightness(photo.full, 10, 10)).toBeLessThan(5);
    });

    it("gets a 300 × 400 thumbnail", async () => {
      expect(await sharp(photo.thumbnail).metadata()).toMatchObject({
        width: 300,
        height: 400,
      });
    });

    it.each(["full", "thumbnail"] as const)(
      "loses its EXIF data in the %s image",
      async (variant) => {
        expect((await sharp(file).metadata()).exif?.includes("WGS-84")).toBe(
          true
        );
        expect((await sharp(photo[variant]).metadata()).exif).toBeUndefined();
      }
    );
  });

  it("does not enlarge a small image", async () => {
    const { full } = await encodePhoto(
      await createSolidImage(40, 30).webp().toBuffer()
    );

    expect(await sharp(full).metadata()).toMatchObject({
      width: 40,
      height: 30,
    });
  });

  it.each([
    ["transparent PNG", createSolidImage(8, 8, "transparent").png()],
    [
      "16-bit grey PNG",
      createSolidImage(8, 8, "white").toColourspace("grey16").png(),
    ],
    ["CMYK JPEG", createSolidImage(8, 8, "white").toColourspace("cmyk").jpeg()],
  ])("renders a blank %s as white", async (_description, image) => {
    const { full } = await encodePhoto(await image.toBuffer());

    expect(await getBrightness(full, 0, 0)).toBeGreaterThan(250);
  });

  it("fits random noise in 900 KB", async () => {
    const raw = { width: 1600, height: 1600, channels: 3 } as const;
    const noise = sharp(randomBytes(1600 * 1600 * 3), { raw }).threshold(128, {
      greyscale: false,
    });

    const { full } = await encodePhoto(
      await noise.jpeg({ quality: 90 }).toBuffer()
    );

    expect(full.length).toBeLessThanOrEqual(900_000);
  });

  it.each([
    ["an empty file", async () => Buffer.alloc(0)],
    ["text", async () => Buffer.from("not an image")],
    [
      "an SVG",
      async () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'
        ),
    ],
    [
      "a truncated JPEG",
      async () =>
        (await createSolidImage(800, 600).jpeg().toBuffer()).subarray(0, 1000),
    ],
  ])("refuses %s", async (_description, createFile) => {
    await expect(encodePhoto(await createFile())).rejects.toMatchObject({
      details: { code: "mediaNotAnImage" },
    });
  });

  it("refuses a file over 5 MB", async () => {
    await expect(
      encodePhoto(Buffer.alloc(MAX_PHOTO_BYTES + 1))
    ).rejects.toMatchObject({ details: { code: "mediaTooLarge" } });
  });

  it("refuses an image over 25 megapixels", async () => {
    const file = await createSolidImage(5001, 5000).jpeg().toBuffer();

    await expect(encodePhoto(file)).rejects.toMatchObject({
      details: { code: "mediaTooManyPixels" },
    });
  });
});
