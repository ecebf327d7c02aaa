import { WEATHER_PRESETS } from "../../dev/fakes/weatherPresets";
import { scrollToCenter } from "../support/growthSteps";
import { expect, test } from "../support/test";

test("an empty garden, its first space and its first plant", async ({
  app,
  t,
  language,
}) => {
  const basil = language === "ar" ? "ريحان" : "Basil";
  await app.openSignedIn({ profile: { location: null } });
  await app.saveScreenshot("garden.empty");

  await app.pressControl(t("garden.empty.action"));
  await app.saveScreenshot("space-editor.new");
  await app.fillField(t("space.name"), "   ");
  await app.pressControl(t("common.save"));
  await expect(app.getText(t("validation.spaceNameRequired"))).toBeVisible();
  await app.saveScreenshot("space-editor.invalid");
  await app.pressControl(t("common.close"));
  await app.saveScreenshot("space-editor.discard");
  await app.pressControl(t("common.discard.cancel"));
  await app.fillField(t("space.name"), t("space.types.balcony"));
  await app.pressControl(t("common.save"));
  await app.saveScreenshot("garden.no-location");

  await app.pressControl(new RegExp(t("space.emptyMessage")));
  await app.saveScreenshot("plant-picker.default");
  await app.fillField(t("plant.picker.search"), "xyzzy");
  await app.saveScreenshot("plant-picker.no-results");
  await app.fillField(t("plant.picker.search"), basil);
  await app.pressControl(`${basil} Ocimum`);
  await app.saveScreenshot("new-plant.default");
  await app.getText(t("plant.baseDays.label")).scrollIntoViewIfNeeded();
  await app.saveScreenshot("new-plant.scrolled");
  await app.pressControl(t("plant.addToGarden"));
  await app.saveScreenshot("garden.plant-added");
  await app.pressControl(basil);
  await app.getText(t("care.emptyMessage")).scrollIntoViewIfNeeded();
  await app.saveScreenshot("plant-detail.empty-log");
});

test("a lived-in garden", async ({ app, t, language }) => {
  const [basil, balcony] =
    language === "ar" ? ["ريحان", "الشرفة"] : ["Basil", "Balcony"];
  await app.openSignedIn({
    hasGarden: true,
    weather: WEATHER_PRESETS.hot.weather,
  });
  await expect(app.getText("34°")).toBeVisible();
  await app.saveScreenshot("garden.default");

  await app.pressControl(
    t("watering.stillWet.actionForPlant", { name: basil })
  );
  await app.saveScreenshot("garden.still-wet");
  await app.pressControl(t("common.close"));
  await app.pressControl(t("space.options", { name: balcony }));
  await app.saveScreenshot("garden.space-menu");
  await app.pressControl(t("space.editTitle"));
  await app.pressControl(t("space.delete.action"));
  await app.saveScreenshot("space-editor.destructive");
  await app.pressControl(t("common.cancel"));
  await app.pressControl(t("common.close"));

  await app.fillField(t("garden.search"), "xyzzy");
  await app.saveScreenshot("garden.no-results");
  await app.pressControl(t("garden.noResults.action"));

  await app.getControl(t("garden.archive.title")).scrollIntoViewIfNeeded();
  await app.saveScreenshot("garden.footer");
  await app.pressControl(t("garden.archive.title"));
  await app.saveScreenshot("archived-plants.default");
  await app.pressControl(language === "ar" ? "عباد الشمس" : "Sunflower");
  await app.saveScreenshot("plant-detail.archived");
  await app.pressControl(t("common.back"));
  await app.pressControl(t("plant.restore.action"));
  await app.saveScreenshot("archived-plants.empty");
  await app.pressControl(t("common.dismiss"));
  await app.pressControl(t("common.back"));
  await app.pressControl(t("garden.away.title"));
  await app.saveScreenshot("going-away.default");
  await app
    .getText(t("garden.away.wateringDays"))
    .evaluate((heading) => heading.scrollIntoView());
  await app.saveScreenshot("going-away.plan");
});

test("a garden that is offline in a heat wave", async ({ app, t }) => {
  await app.openSignedIn({
    hasGarden: true,
    weather: WEATHER_PRESETS.heatWave.weather,
  });
  await expect(app.getText(t("garden.notices.extremeHeat"))).toBeVisible();
  await app.toggleDevSwitch("Offline");
  await app.pressControl(t("garden.waterAll"));
  await app.saveScreenshot("garden.offline");
});

test("a garden that is being restored", async ({ app, page, t }) => {
  const account = await app.createAccount({ hasGarden: true });
  await app.openApp();
  await page.route(
    "**/*:runQuery*",
    (route) =>
      route.request().postData()?.includes("careLogs") || route.continue()
  );
  await app.switchAccount(account);
  await expect(app.getText(t("garden.restore.title"))).toBeVisible();
  await app.saveScreenshot("garden.loading");
  await app.toggleDevSwitch("Offline");
  await app.saveScreenshot("garden.error");
});

test("a plant and its care log", async ({ app, t, language }) => {
  await app.openSignedIn({
    hasGarden: true,
    weather: WEATHER_PRESETS.hot.weather,
  });
  await expect(app.getText("34°")).toBeVisible();
  await app.pressControl(language === "ar" ? "طماطم كرزية" : "Cherry tomato");
  await app.saveScreenshot("plant-detail.default");
  await scrollToCenter(app.getText(t("care.calendar.title")));
  await app.saveScreenshot("plant-detail.care-overview");
  await app.getControl(t("care.entries.water")).nth(1).scrollIntoViewIfNeeded();
  await app.saveScreenshot("plant-detail.care-log");
  await app.pressControl(t("care.entries.water"));
  await app.saveScreenshot("care-log-editor.edit");
  await app.pressControl(t("care.delete.action"));
  await app.saveScreenshot("care-log-editor.destructive");
  await app.pressControl(t("common.cancel"));
  await app.pressControl(t("common.close"));

  await app.pressControl(t("plant.options"));
  await app.saveScreenshot("plant-detail.menu");
  await app.pressControl(t("plant.move.action"));
  await app.saveScreenshot("plant-detail.move");
  await app.pressControl(t("common.close"));
  await app.pressControl(t("plant.options"));
  await app.pressControl(t("plant.delete.action"));
  await app.saveScreenshot("plant-detail.destructive");
  await app.pressControl(t("common.cancel"));

  await app.pressControl(t("care.log"));
  await app.saveScreenshot("care-log-editor.default");
  await app.pressControl(t("care.types.harvest"), "radio");
  await app.fillField(t("care.quantity"), "1,500");
  await app.pressControl(t("common.save"));
  await app.saveScreenshot("care-log-editor.invalid");
  await app.fillField(t("care.quantity"), "١٥٠");
  await app.pressControl(t("common.save"));

  await app.pressControl(t("plant.options"));
  await app.pressControl(t("plant.editTitle"));
  await app.saveScreenshot("plant-editor.default");
});

test("the plant's top bar stays opaque after a form opened during a scroll", async ({
  app,
  page,
  t,
  language,
}) => {
  const tomato = language === "ar" ? "طماطم كرزية" : "Cherry tomato";
  await app.openSignedIn({ hasGarden: true });
  await app.fillField(t("garden.search"), tomato);
  await app.pressControl(tomato);
  await expect(app.getText(t("care.calendar.title"))).toBeVisible();

  await app.getControl(t("care.log")).evaluate((button) => {
    button.scrollIntoView({ block: "center" });
    requestAnimationFrame(() => button.click());
  });
  await app.pressControl(t("common.close"));

  const barTitle = page.locator("[aria-hidden=true]", { hasText: tomato });
  await expect(barTitle.filter({ visible: true })).toHaveCSS("opacity", "1");
});
