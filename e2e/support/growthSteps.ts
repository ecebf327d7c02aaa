/** Opens the Growth tab of the seeded plant whose row begins with `plantName`. */
export async function openGrowthTab({ app, t }, plantName) {
  await app.fillField(t("garden.search"), plantName);
  await app.pressControl(plantName);
  await app.pressControl(t("plant.sections.growth"), "tab");
}

/** Answers the open capture sheet's gallery with the JPEG in `buffer`. */
export async function pickFromGallery({ app, page, t }, buffer) {
  const fileChooser = page.waitForEvent("filechooser");
  await app.pressControl(t("photos.sources.gallery"));
  await (
    await fileChooser
  ).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
}

export function scrollToCenter(locator) {
  return locator.evaluate((element) =>
    element.scrollIntoView({ block: "center" })
  );
}
