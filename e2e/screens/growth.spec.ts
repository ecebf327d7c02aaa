import { randomUUID } from "node:crypto";
import path from "node:path";

import { FieldValue } from "firebase-admin/firestore";
import sharp from "sharp";

import { addDays, getUtcDate } from "@gharsa/domain";

import { connectAdmin } from "../../dev/seed/connectAdmin";
import {
  openGrowthTab,
  pickFromGallery,
  scrollToCenter,
} from "../support/growthSteps";
import { expect, test } from "../support/test";

const BASIL = { en: "Basil", ar: "ريحان" };
const TOMATO = { en: "Cherry tomato", ar: "طماطم كرزية" };
const LEMON = { en: "Lemon", ar: "ليمون" };
const PAGE_TRANSITION_MS = 400;

function createBasilPhoto() {
  return sharp(path.join(__dirname, "../../assets/plants/basil.webp"))
    .flatten({ background: "#D5EAF4" })
    .jpeg()
    .toBuffer();
}

async function pinchOut(page) {
  const devTools = await page.context().newCDPSession(page);
  for (let offset = 30; offset <= 100; offset += 5) {
    await devTools.send("Input.dispatchTouchEvent", {
      type: offset === 30 ? "touchStart" : "touchMove",
      touchPoints: [
        { id: 0, x: 170 - offset, y: 300 },
        { id: 1, x: 170 + offset, y: 300 },
      ],
    });
  }
  await devTools.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });
}

function waitForPhotos(page) {
  return page.waitForFunction(() =>
    [...document.querySelectorAll("img[src*=serveMedia]")]
      .filter((image) => image.checkVisibility())
      .every((image) => image.complete)
  );
}

function refuseUploads(page) {
  return page.route("**/uploadMedia", (route) =>
    route.continue({ postData: { data: { base64: "AAAA" } } })
  );
}

/** Adds one entry a week, up to last week. */
async function seedHeights(uid, catalogPlantId, heightsCm) {
  const { firestore } = connectAdmin();
  const plants = await firestore
    .collection(`users/${uid}/plants`)
    .where("catalogPlantId", "==", catalogPlantId)
    .get();
  const batch = firestore.batch();
  heightsCm.forEach((heightCm, index) =>
    batch.set(firestore.doc(`users/${uid}/growthEntries/${randomUUID()}`), {
      userPlantId: plants.docs[0].id,
      at: addDays(getUtcDate(Date.now()), (index - heightsCm.length) * 7),
      addedAt: Date.now(),
      heightCm,
      photoUrl: null,
      note: null,
      createdAt: FieldValue.serverTimestamp(),
      updatedAt: FieldValue.serverTimestamp(),
    })
  );
  await batch.commit();
}

test("a growth history and its viewer", async ({ app, page, t, language }) => {
  const account = await app.createAccount({ hasGarden: true });
  await seedHeights(account.uid, "basil", [20, 20, 20]);
  await seedHeights(
    account.uid,
    "lemon",
    Array.from({ length: 60 }, (_, week) => 30 + week + (week % 25) * 2)
  );
  await app.openApp();
  await app.switchAccount(account);
  const plot = page.getByTestId("height-plot");

  await openGrowthTab({ app, t }, BASIL[language]);
  await scrollToCenter(plot);
  await app.saveScreenshot("growth.equal-heights");
  await app.pressControl(t("common.back"));
  await openGrowthTab({ app, t }, LEMON[language]);
  await scrollToCenter(plot);
  await plot.click();
  await app.saveScreenshot("growth.long-history");
  await app.pressControl(t("common.back"));

  await openGrowthTab({ app, t }, TOMATO[language]);
  await scrollToCenter(plot);
  await waitForPhotos(page);
  await app.saveScreenshot("growth.default");
  await scrollToCenter(app.getText(t("growth.timeline")));
  await app.saveScreenshot("growth.timeline");

  await page.route(/serveMedia\/\w+$/, (route) => route.abort());
  await app.pressControl(t("growth.comparison.first"));
  await expect(app.getControl(t("common.retry"))).toBeVisible();
  await app.saveScreenshot("growth-viewer.error");
  await app.pressControl(t("common.close"));
  await page.unroute(/serveMedia\/\w+$/);

  await app.pressControl(t("growth.comparison.first"));
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  await app.saveScreenshot("growth-viewer.default");
  const [startX, endX] = language === "ar" ? [40, 300] : [300, 40];
  await page.mouse.move(startX, 300);
  await page.mouse.down();
  await page.mouse.move(endX, 300, { steps: 20 });
  await page.mouse.up();
  await expect(
    app.getText(t("photos.viewer.position", { position: 2, total: 3 }))
  ).toBeVisible();
  await page.waitForTimeout(PAGE_TRANSITION_MS);
  await pinchOut(page);
  const photo = page.getByRole("img", {
    name: t("growth.photoOfDate", { date: "" }),
  });
  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(page.viewportSize().width);
  await app.saveScreenshot("growth-viewer.zoomed");

  await app.pressControl(t("growth.editTitle"));
  await app.saveScreenshot("growth-editor.edit");
  await app.pressControl(t("growth.delete.action"));
  await app.saveScreenshot("growth-editor.destructive");
});

test("a first entry from the camera", async ({
  app,
  page,
  context,
  t,
  language,
}) => {
  await app.openSignedIn({ hasGarden: true });
  await app.toggleDevSwitch("Offline");
  await openGrowthTab({ app, t }, BASIL[language]);
  await scrollToCenter(app.getText(t("growth.emptyTitle")));
  await app.saveScreenshot("growth.empty");

  await app.pressControl(t("growth.add"));
  await app.saveScreenshot("growth-editor.new");
  await app.pressControl(t("common.save"));
  await expect(app.getText(t("validation.growthEntryEmpty"))).toBeVisible();
  await app.saveScreenshot("growth-editor.invalid");

  await app.pressControl(t("photos.add"));
  await app.pressControl(t("photos.sources.camera"));
  await app.saveScreenshot("photo-capture.rationale");
  await context.grantPermissions(["camera"]);
  await app.pressControl(t("photos.permission.continue"));
  await app.pressControl(t("photos.camera.flash.off"));
  await expect(page.locator("video")).toHaveJSProperty("readyState", 4);
  await app.saveScreenshot("photo-capture.camera");
  await app.pressControl(t("photos.camera.shutter"));
  await app.saveScreenshot("photo-capture.review");
  await app.pressControl(t("photos.camera.use"));
  await app.pressControl(t("common.save"));
  await scrollToCenter(app.getText(t("photos.pending")));
  await app.saveScreenshot("growth.pending");

  await app.getText(t("photos.pending")).click();
  await app.fillField(t("growth.height"), "12,5");
  await app.pressControl(t("common.save"));
  await refuseUploads(page);
  await app.toggleDevSwitch("Offline");
  await scrollToCenter(app.getText(t("errors.mediaNotAnImage")));
  await app.saveScreenshot("growth.rejected");
});

test("the avatar and denied permissions", async ({ app, page, t }) => {
  await app.openSignedIn();
  await refuseUploads(page);
  await app.pressControl(t("garden.profile"));
  await app.pressControl(t("photos.avatar.add"));
  await pickFromGallery({ app, page, t }, Buffer.from("not a photo"));
  await expect(app.getText(t("errors.mediaNotAnImage"))).toBeVisible();
  await app.saveScreenshot("photo-capture.error");
  await pickFromGallery({ app, page, t }, await createBasilPhoto());
  await expect(app.getText(t("photos.rejected"))).toBeVisible();
  await app.saveScreenshot("avatar.rejected");

  await app.pressControl(t("photos.avatar.change"));
  await app.saveScreenshot("photo-capture.sources");
  await app.pressControl(t("photos.remove"));
  await app.saveScreenshot("avatar.destructive");
  await app.pressControl(t("common.delete"));

  for (const [devSwitch, source, state] of [
    ["Deny camera", "camera", "camera-denied"],
    ["Deny photos", "camera", "both-denied"],
    ["Deny camera", "gallery", "gallery-denied"],
  ]) {
    await app.toggleDevSwitch(devSwitch);
    await app.pressControl(t("photos.avatar.add"));
    await app.pressControl(t(`photos.sources.${source}`));
    await expect(app.getControl(t("common.openSettings"))).toBeVisible();
    await app.saveScreenshot(`photo-capture.${state}`);
    await app.pressControl(t("common.close"));
  }
});
