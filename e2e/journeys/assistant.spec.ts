import {
  openAssistantTab,
  pickJasminePhoto,
  sendText,
  waitForRemainingCount,
} from "../support/assistantSteps";
import { expect, test } from "../support/test";

test("a photographed plant is identified, added with its photo and asked about", async ({
  app,
  page,
  t,
}) => {
  await app.openSignedIn({ hasGarden: true });
  await openAssistantTab({ app, t });

  await test.step("the photo is identified after consent", async () => {
    await app.pressDevMenuItem("Confident matches");
    await app.pressControl("Identify", "radio");
    await app.pressControl("Add a photo");
    await pickJasminePhoto({ app, page, t });
    await app.pressControl("Send");
    await app.pressControl("Allow");
    await waitForRemainingCount({ app, t }, 29);
  });

  await test.step("a match is added after a restart", async () => {
    await page.reload();
    await openAssistantTab({ app, t });
    await app.pressControl("Add Gardenia to garden");
    await app.pressControl("Add to garden");
    await expect(app.getControl("Add to garden")).toBeHidden();
  });

  await test.step("an answer links to the plant, which has the photo", async () => {
    await sendText({ app, t }, "When do I water my gardenia?");
    await app.pressControl("My gardenia");
    await app.pressControl("Growth", "tab");
    const photo = page
      .locator('img[src*="/serveMedia/"]')
      .filter({ visible: true })
      .last();
    await expect
      .poll(() => photo.evaluate((image) => image.naturalWidth))
      .toBeGreaterThan(0);
  });
});
