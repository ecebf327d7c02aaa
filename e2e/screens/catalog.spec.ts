import sharp from "sharp";

import { catalogPlants } from "@gharsa/content";
import { getLocalizedField } from "@gharsa/domain";

import { CAIRO_LOCATION } from "../../dev/fakes/locations";
import { expect, test as baseTest } from "../support/test";

/** Matches the photo addresses of the dev seed. */
const PHOTO_URL_PATTERN = /Special:FilePath/;

/** A blurred image with the light and dark areas of a garden photo. */
function createPhoto() {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720">
    <rect width="960" height="720" fill="#24461f"/>
    <circle cx="120" cy="620" r="260" fill="#dfeec2"/>
    <circle cx="820" cy="180" r="240" fill="#6fa345"/>
    <circle cx="440" cy="360" r="140" fill="#d9412b"/>
    <circle cx="660" cy="470" r="100" fill="#ee7a35"/>
  </svg>`;
  return sharp(Buffer.from(svg)).blur(18).jpeg().toBuffer();
}

const test = baseTest.extend({
  catalog: ({ app, page, t, language }, provideFixture) =>
    provideFixture({
      openTab: () => app.pressControl(t("common.tabs.catalog"), "tab"),

      async openPlant(plantId) {
        const plant = catalogPlants.find(({ id }) => id === plantId);
        const name = getLocalizedField(plant, "name", language);
        await app.fillField(t("plant.picker.search"), name);
        await app.pressControl(name + t("common.listSeparator").trim());
      },

      /** Scrolls `locator` to just below the top bar. */
      scrollToElement: (locator) =>
        locator.first().evaluate((element) => {
          element.style.scrollMarginTop = "120px";
          element.scrollIntoView({ block: "start" });
        }),

      async servePhotos() {
        const body = await createPhoto();
        await page.route(PHOTO_URL_PATTERN, (route) =>
          route.fulfill({ body, contentType: "image/jpeg" })
        );
      },
    }),
});

test.beforeEach(({ page }) =>
  page.route(PHOTO_URL_PATTERN, (route) => route.abort())
);

test("the grid, its search and its filters", async ({
  app,
  catalog,
  page,
  t,
}) => {
  await app.openSignedIn();
  await catalog.openTab();
  await app.saveScreenshot("catalog.default");
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 3300);
  await expect(
    app.getControl(t("catalog.filters.sowNow"), "checkbox")
  ).not.toBeInViewport();
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete)
  );
  await app.saveScreenshot("catalog.scrolled");

  await app.fillField(t("plant.picker.search"), "حبق");
  await expect(
    app.getControl(t("catalog.filters.sowNow"), "checkbox")
  ).toBeInViewport();
  await app.saveScreenshot("catalog.search");
  await app.fillField(t("plant.picker.search"), "xyzzy");
  await app.saveScreenshot("catalog.no-results");
  await app.pressControl(t("catalog.noResults.query.action"));

  await app.pressControl(t("catalog.filters.sowNow"), "checkbox");
  await app.saveScreenshot("catalog.sow-now");
  await app.pressControl(t("catalog.filters.title"));
  await app.pressControl(t("catalog.categories.vegetable"), "checkbox");
  await app.saveScreenshot("catalog.filters");
  await app.pressControl(t("plant.sun.shade"), "checkbox");
  await app.pressControl(t("common.close"));
  await app.saveScreenshot("catalog.no-filter-results");
  await app.pressControl(t("catalog.noResults.filters.action"));

  await app.toggleDevSwitch("Offline");
  await app.saveScreenshot("catalog.offline");
});

test("a plant page, and adding its plant", async ({ app, catalog, t }) => {
  await app.openSignedIn({ hasGarden: true });
  await catalog.openTab();
  await catalog.openPlant("basil");
  await app.saveScreenshot("catalog-plant.default");

  for (const [state, heading] of [
    ["sowing", t("catalog.sowing.title")],
    ["conditions", t("catalog.facts.title")],
    ["guide", t("catalog.guide.title")],
    ["companions", t("catalog.neighbors.companion.title")],
    ["other-names", t("catalog.otherNames")],
  ]) {
    await catalog.scrollToElement(app.getControl(heading, "heading"));
    await app.saveScreenshot(`catalog-plant.${state}`);
  }

  await app.pressControl(t("plant.addToGarden"));
  await expect(app.getText(t("plant.container"))).toBeVisible();
  await app.saveScreenshot("new-plant.neighbors");
  await app.getControl(t("plant.addToGarden")).last().click();
  await app.saveScreenshot("catalog-plant.added");
});

test("photos, toxicity and the southern hemisphere", async ({
  app,
  catalog,
  page,
  t,
}) => {
  await catalog.servePhotos();
  await app.openSignedIn({
    profile: { location: { ...CAIRO_LOCATION, lat: -33.9, lon: 18.4 } },
  });
  await catalog.openTab();
  await catalog.openPlant("tomato");
  await expect(app.getText("Softeis")).toBeInViewport();
  await app.saveScreenshot("catalog-plant.photos");
  await app.getText("Kolforn").scrollIntoViewIfNeeded();
  await app.saveScreenshot("catalog-plant.second-photo");
  await catalog.scrollToElement(app.getText(t("catalog.sowing.title")));
  await app.saveScreenshot("catalog-plant.southern");

  await app.pressControl(t("common.back"));
  await catalog.openPlant("mango");
  await page.getByRole("note").last().scrollIntoViewIfNeeded();
  await app.saveScreenshot("catalog-plant.safety");
  await app.pressControl(t("plant.addToGarden"));
  await app.saveScreenshot("new-plant.no-space");
});

test("the guide and companions of a garden plant", async ({
  app,
  catalog,
  t,
  language,
}) => {
  await app.openSignedIn({ hasGarden: true });
  await app.pressControl(language === "ar" ? "ريحان" : "Basil");
  await app.saveScreenshot("plant-detail.illustration");

  for (const section of ["guide", "companions"] as const) {
    const tabName = t(`plant.sections.${section}`);
    await app.pressControl(tabName, "tab");
    await catalog.scrollToElement(app.getControl(tabName, "tab"));
    await app.saveScreenshot(`plant-detail.${section}`);
  }

  await app.pressControl(t("common.back"));
  await catalog.servePhotos();
  await app.pressControl(language === "ar" ? "طماطم كرزية" : "Cherry tomato");
  await expect(app.getText(t("catalog.gallery.ownPhoto"))).toBeInViewport();
  await app.saveScreenshot("plant-detail.own-photo");
});

test("a plant that is unpublished with its page open", async ({
  app,
  catalog,
  page,
  t,
}) => {
  // Rewrites this page's responses, because other tests read the same documents.
  await page.route("**/*:runQuery*", async (route) => {
    if (!route.request().postData()?.includes("catalogPlants"))
      return route.continue();
    const response = await route.fetch();
    const results = await response.json();
    for (const { document } of results) {
      if (document) document.fields.published = { booleanValue: false };
    }
    await app.getText(t("catalog.facts.title")).waitFor();
    await route.fulfill({ response, json: results });
  });
  await app.openSignedIn();
  await catalog.openTab();
  await catalog.openPlant("bunch-flowered-narcissus");

  await expect(app.getText(t("catalog.unpublished"))).toBeVisible();
  await app.saveScreenshot("catalog-plant.unpublished");
  await app.getText(t("catalog.neighbors.emptyTitle")).scrollIntoViewIfNeeded();
  await app.saveScreenshot("catalog-plant.no-companions");
});
