import { pickJasminePhoto } from "./assistantSteps";

export async function openEditorConsole({ app, t }) {
  await app.pressControl(t("garden.profile"));
  await app.pressControl(t("editor.title"));
}

export async function toggleSection({ app, t }, section) {
  await app.pressControl(t(`editor.sections.${section}.title`));
}

/** The Photos section must be open. */
export async function addCreditedPhoto({ app, page, t }) {
  await app.pressControl(t("photos.add"));
  const upload = page.waitForResponse("**/uploadMedia", { timeout: 60_000 });
  await pickJasminePhoto({ app, page, t });
  await upload;
  await page.locator("[aria-modal=true]").waitFor({ state: "detached" });
  await app.fillField(t("editor.photos.author"), "Tariq Nasser");
  await app.fillField(t("editor.photos.license"), "CC BY 4.0");
}
