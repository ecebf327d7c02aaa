import { captureLoadStates } from "../support/captureLoadStates";
import {
  addCreditedPhoto,
  openEditorConsole,
  toggleSection,
} from "../support/editorSteps";
import {
  expectListAtTop,
  scrollListPast,
  scrollToTop,
} from "../support/listSteps";
import { refuseCallable } from "../support/refuseCallable";
import { expect, test } from "../support/test";

const BASIL_ROW = /Ocimum basilicum/;

test.beforeEach(async ({ app, t }) => {
  await app.openSignedIn({ role: "editor" });
  await openEditorConsole({ app, t });
});

test("plants", async ({ app, page, t }) => {
  await app.saveScreenshot("editor-console.plants");
  const unpublishedFilter = app.getControl(
    new RegExp(`^${t("editor.plants.filters.unpublished").split("(")[0]}`),
    "radio"
  );
  await scrollListPast(page, unpublishedFilter);
  await app.fillField(t("editor.plants.search"), "ca");
  await expectListAtTop(page);
  await app.fillField(t("editor.plants.search"), "");
  await unpublishedFilter.click();
  await app.saveScreenshot("editor-console.unpublished");
  await app.fillField(t("editor.plants.search"), "qqqq");
  await app.saveScreenshot("editor-console.no-results");

  await app.pressControl(t("editor.plants.add"));
  await app.pressControl(t("common.save"));
  await app.saveScreenshot("catalog-plant-editor.invalid");
  await app.pressControl(t("common.close"));

  await app.fillField(t("editor.plants.search"), "basil");
  await app.pressControl(BASIL_ROW);
  await app.saveScreenshot("catalog-plant-editor.overview");
  for (const section of [
    "names",
    "photos",
    "growing",
    "sowing",
    "guide",
    "neighbors",
  ]) {
    await toggleSection({ app, t }, section);
    if (section === "names")
      await app.fillField(t("editor.fields.nameEn"), "Garden basil");
    if (section === "neighbors")
      await app.pressControl(new RegExp(t("editor.pairs.companion")));
    if (section === "photos") {
      await app.pressControl(t("editor.photos.remove", { position: 2 }));
      await addCreditedPhoto({ app, page, t });
      await app.pressControl(t("editor.photos.moveUp", { position: 2 }));
    }
    await scrollToTop(app.getControl(t(`editor.sections.${section}.title`)));
    await app.saveScreenshot(`catalog-plant-editor.${section}`);
    await toggleSection({ app, t }, section);
  }

  await app.pressControl(t("editor.plants.preview"));
  await app.saveScreenshot("catalog-plant-preview.default");
  await app.pressControl(t("editor.plants.closePreview"));

  await refuseCallable(page, "saveCatalogPlant", ({ expected }) => ({
    code: "editConflict",
    current: { ...expected, nameEn: "Sweet basil" },
  }));
  await app.pressControl(t("common.save"));
  await expect(app.getControl(t("editor.conflict.merge"))).toBeVisible();
  await app.saveScreenshot("catalog-plant-editor.conflict");
  await app.pressControl(t("editor.conflict.merge"));
  await app.saveScreenshot("catalog-plant-editor.combined");
});

test("tips and badges", async ({ app, page, t }) => {
  await app.pressControl(t("editor.tips.title"), "tab");
  await app.saveScreenshot("editor-console.tips");
  await app.pressControl(new RegExp(t("editor.tips.schedules.rotation")));
  await app.saveScreenshot("tip-editor.filled");
  await app.pressControl(t("editor.tips.seasons.summer"), "checkbox");
  await scrollToTop(app.getText(t("editor.tips.schedule")));
  await app.saveScreenshot("tip-editor.rotation");
  await app.pressControl(t("catalog.categories.flower"), "checkbox");
  await scrollToTop(app.getText(t("editor.tips.audience")));
  await app.saveScreenshot("tip-editor.audience");
  await app.pressControl(t("editor.tips.schedules.dated"), "radio");
  await refuseCallable(page, "saveDailyTip", () => ({ code: "tipDateTaken" }));
  await app.pressControl(t("common.save"));
  await expect(app.getText(t("errors.tipDateTaken"))).toBeVisible();
  await scrollToTop(app.getText(t("editor.tips.schedule")));
  await app.saveScreenshot("tip-editor.date-taken");
  await app.pressControl(t("common.close"));
  await app.pressControl(t("common.discard.confirm"));
  await app.pressControl(t("editor.tips.add"));
  await app.pressControl(t("common.save"));
  await app.saveScreenshot("tip-editor.invalid");
  await app.pressControl(t("common.close"));

  await captureLoadStates({ app, page, t }, "editor-console", () =>
    app.pressControl(t("editor.badges.title"), "tab")
  );

  const badgeRow = app.getControl(
    new RegExp(t("achievements.badges.goals.streak", { count: 3 }))
  );
  await expect(badgeRow).toBeInViewport();
  await app.saveScreenshot("editor-console.badges");
  await badgeRow.click();
  await app.saveScreenshot("badge-editor.filled");
  await scrollToTop(app.getText(t("editor.fields.threshold")));
  await app.saveScreenshot("badge-editor.artwork");
});
