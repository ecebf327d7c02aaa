import sharp from "sharp";

import { MAX_PHOTO_BYTES } from "@gharsa/domain";

import { getEmulatorFunctionsOrigin, LOOPBACK_HOST } from "../../dev/emulators";
import { openGrowthTab, pickFromGallery } from "../support/growthSteps";
import { expect, test } from "../support/test";

const GPS_MAP_DATUM = "WGS-84";
const UPRIGHT_PHOTO = {
  width: 1200,
  height: 1600,
  topColor: "red",
  bottomColor: "blue",
  hasExif: false,
  hasGps: false,
};

/** Stored with its red half on the left, which orientation 6 turns to the top. */
function createRotatedPhoto() {
  return sharp({
    create: { width: 2016, height: 3024, channels: 3, background: "red" },
  })
    .extend({ right: 2016, background: "blue" })
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: {
        GPSLatitudeRef: "N",
        GPSLatitude: "30/1 2/1 40/1",
        GPSLongitudeRef: "E",
        GPSLongitude: "31/1 14/1 9/1",
        GPSMapDatum: GPS_MAP_DATUM,
      },
    })
    .jpeg()
    .toBuffer();
}

async function readLeftEdgeColor(bytes, top) {
  const [red, , blue] = await sharp(bytes)
    .extract({ left: 0, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return red > blue ? "red" : "blue";
}

async function inspectPhoto(bytes) {
  const { width, height, orientation, exif } = await sharp(bytes).metadata();
  return {
    width,
    height,
    orientation,
    topColor: await readLeftEdgeColor(bytes, 0),
    bottomColor: await readLeftEdgeColor(bytes, height - 1),
    hasExif: exif !== undefined,
    hasGps: bytes.includes(GPS_MAP_DATUM),
  };
}

test("a rotated photo picked offline uploads upright and without GPS", async ({
  app,
  page,
  t,
}) => {
  const original = await createRotatedPhoto();
  expect(await inspectPhoto(original)).toMatchObject({
    width: 4032,
    height: 3024,
    orientation: 6,
    hasGps: true,
  });
  await app.openSignedIn({ hasGarden: true });

  await test.step("it is pending while offline", async () => {
    await app.toggleDevSwitch("Offline");
    await openGrowthTab({ app, t }, "Basil");
    await app.pressControl(t("growth.add"));
    await app.pressControl(t("photos.add"));
    await pickFromGallery({ app, page, t }, original);
    await app.getControl(t("photos.change")).waitFor();
    await app.pressControl(t("common.save"));
    await expect(app.getText(t("photos.pending"))).toBeVisible();
  });

  await test.step("it is still pending after a restart", async () => {
    await page.reload();
    await openGrowthTab({ app, t }, "Basil");
    await expect(app.getText(t("photos.pending"))).toBeVisible();
  });

  const upload = await test.step("it uploads after reconnecting", async () => {
    const response = page.waitForResponse("**/uploadMedia");
    await app.toggleDevSwitch("Offline");
    await response;
    await expect(app.getText(t("photos.pending"))).toBeHidden();
    return response;
  });

  const { base64 } = upload.request().postDataJSON().data;
  const sentBytes = Buffer.from(base64, "base64");
  expect(await inspectPhoto(sentBytes)).toEqual(UPRIGHT_PHOTO);
  expect(sentBytes.length).toBeLessThanOrEqual(MAX_PHOTO_BYTES);

  const { url } = (await upload.json()).result;
  const download = await page.request.get(
    getEmulatorFunctionsOrigin(LOOPBACK_HOST) + url
  );
  expect(await inspectPhoto(await download.body())).toEqual(UPRIGHT_PHOTO);
});
