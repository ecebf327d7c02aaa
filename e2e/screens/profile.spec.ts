import sharp from "sharp";

import { pickFromGallery } from "../support/growthSteps";
import { expect, test } from "../support/test";

test("the profile and its settings", async ({ app, t }) => {
  await app.openSignedIn({ hasGarden: true });
  await app.pressControl(t("garden.profile"));
  await app.saveScreenshot("profile.default");
  await app.pressControl(t("profile.reminders.title"), "switch");

  for (const setting of ["climate", "language", "name"] as const) {
    await app.pressControl(t(`profile.${setting}.title`));
    await app.saveScreenshot(`profile.${setting}`);
    await app.pressControl(t("common.close"));
  }

  await app.toggleDevSwitch("Deny notifications");
  await app.getText(t("profile.reminders.denied")).scrollIntoViewIfNeeded();
  await app.saveScreenshot("profile.reminders-denied");
  await app.pressControl(t("profile.sync.title"));
  await app.saveScreenshot("sync-status.synced");
});

test("city search", async ({ app, page, t, language }) => {
  const searchLabel = t("profile.citySearch.label");
  await app.openSignedIn();
  await app.pressControl(t("garden.profile"));
  await app.pressControl(t("profile.location.title"));
  await app.saveScreenshot("location-editor.default");

  await app.fillField(searchLabel, language === "ar" ? "المن" : "Man");
  await expect(app.getText(t("profile.citySearch.credit"))).toBeVisible();
  await app.saveScreenshot("location-editor.results");
  await app.fillField(searchLabel, "0000");
  await expect(
    app.getText(t("profile.citySearch.noResultsMessage"))
  ).toBeVisible();
  await app.saveScreenshot("location-editor.no-results");

  await page.route("**/searchCities", () => {}, { times: 1 });
  await app.fillField(searchLabel, "Tanta");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await app.saveScreenshot("location-editor.loading");
  await page.route("**/searchCities", (route) => route.abort(), { times: 1 });
  await app.fillField(searchLabel, "Aswan");
  await expect(app.getText(t("profile.citySearch.errorTitle"))).toBeVisible();
  await app.saveScreenshot("location-editor.error");
  await app.toggleDevSwitch("Offline");
  await app.saveScreenshot("location-editor.offline");
});

test("unsynced changes", async ({ app, page, t }) => {
  await app.openSignedIn({ hasGarden: true });
  await app.toggleDevSwitch("Offline");
  await app.pressControl(t("garden.waterAll"));
  await app.pressControl(t("common.dismiss"));
  await app.pressControl(t("garden.profile"));
  await app.pressControl(t("profile.signOut.action"));
  await app.saveScreenshot("profile.sign-out");
  await app.pressControl(t("common.cancel"));
  await app.pressControl(t("profile.sync.title"));
  await app.saveScreenshot("sync-status.pending");

  await page.route("**/documents:commit*", (route) =>
    route.fulfill({
      status: 403,
      headers: {
        "access-control-allow-origin": new URL(page.url()).origin,
        "access-control-allow-credentials": "true",
      },
      json: { error: { status: "PERMISSION_DENIED" } },
    })
  );
  await app.toggleDevSwitch("Offline");
  await expect(app.getText(t("profile.sync.hints.rejected"))).toBeVisible();
  await app.saveScreenshot("sync-status.rejected");
});

test("a refused photo", async ({ app, page, t }) => {
  const photo = await sharp({
    create: { width: 64, height: 64, channels: 3, background: "green" },
  })
    .jpeg()
    .toBuffer();
  await app.openSignedIn();
  await page.route("**/uploadMedia", (route) =>
    route.continue({ postData: { data: { base64: btoa("not an image") } } })
  );
  await app.pressControl(t("garden.profile"));
  await app.pressControl(t("photos.avatar.add"));
  await pickFromGallery({ app, page, t }, photo);

  await app.pressControl(t("profile.sync.title"));
  await expect(app.getText(t("errors.mediaNotAnImage"))).toBeVisible();
  await app.saveScreenshot("sync-status.refused-photo");
});
