import { randomInt } from "node:crypto";

import { FieldValue } from "firebase-admin/firestore";

import { connectAdmin } from "../../dev/seed/connectAdmin";
import {
  openAssistantTab,
  sendText,
  waitForRemainingCount,
} from "../support/assistantSteps";
import {
  addCreditedPhoto,
  openEditorConsole,
  toggleSection,
} from "../support/editorSteps";
import { expect, test } from "../support/test";

const SYLLABLES = ["ba", "do", "ki", "lu", "mo", "ne", "ra", "vi"];
/** Plants are never deleted, so each run needs a name of its own. */
const PLANT_NAME = `Zu${Array.from({ length: 5 }, () => SYLLABLES[randomInt(SYLLABLES.length)]).join("")}`;
const GUIDE = {
  Summary: "A scented climber for a warm balcony.",
  Watering: "Water when the top of the soil is dry.",
  Light: "Give it morning sun.",
  Soil: "Mix two parts compost with one part crushed pumice.",
  Feeding: "Feed monthly in spring.",
  "Pruning or harvest": "Trim after flowering.",
  Propagation: "Root cuttings in May.",
  Problems: "Watch for aphids.",
};

// Other tests share the catalogue, so a failed run must unpublish its plant too.
test.afterEach(async () => {
  const { docs } = await connectAdmin()
    .firestore.collection("catalogPlants")
    .where("nameEn", "==", PLANT_NAME)
    .where("published", "==", true)
    .get();
  for (const { ref } of docs) {
    await ref.update({
      published: false,
      updatedAt: FieldValue.serverTimestamp(),
    });
  }
});

test("an editor's new plant is found, added and asked about", async ({
  app,
  page,
  t,
}) => {
  test.slow();
  const editor = await app.openSignedIn({ role: "editor" });
  const gardener = await app.createAccount({ hasGarden: true });

  async function savePlant() {
    await app.pressControl("Save");
    await expect(app.getControl("Save")).toBeHidden({ timeout: 60_000 });
  }

  await test.step("the editor publishes it", async () => {
    await openEditorConsole({ app, t });
    await app.pressControl("Add a plant");
    await page.getByRole("switch", { name: "Published" }).click();

    await toggleSection({ app, t }, "names");
    await app.fillField("Name in English", PLANT_NAME);
    await app.fillField("Name in Arabic", "متسلقة الشرفة");
    await app.fillField("Scientific name", "Exemplum scandens");
    await app.pressControl("Flowers", "radio");

    await toggleSection({ app, t }, "photos");
    await addCreditedPhoto({ app, page, t });

    await toggleSection({ app, t }, "growing");
    await app.fillField("Days between waterings", "4");
    await app.fillField("Lowest temperature", "-2");
    await app.fillField("Highest temperature", "35");
    await app.fillField("Smallest pot", "7,5");
    await app.fillField("Spacing", "40");

    await toggleSection({ app, t }, "guide");
    for (const [topic, text] of Object.entries(GUIDE)) {
      await app.pressControl(topic, "radio");
      await app.fillField(`${topic} in English`, text);
      await app.fillField(`${topic} in Arabic`, "نص الدليل بالعربية.");
    }
    await savePlant();
  });

  await test.step("a gardener finds it and adds it", async () => {
    await app.switchAccount(gardener);
    await app.pressControl("Catalogue", "tab");
    await app.fillField(t("plant.picker.search"), PLANT_NAME);
    await app.pressControl(new RegExp(`^${PLANT_NAME}`));
    await expect(app.getText("Tariq Nasser · CC BY 4.0")).toBeVisible();
    await app.pressControl("Add to garden");
    await expect(app.getText(t("plant.container"))).toBeVisible();
    await app.getControl("Add to garden").last().click();

    await expect(app.getText("1 in your garden")).toBeVisible();
    await app.pressControl("Back");
    await expect(page.getByText(GUIDE.Soil)).toHaveCount(0);
  });

  await test.step("Rayhan answers from its guide", async () => {
    await openAssistantTab({ app, t });
    await sendText({ app, t }, `What soil does ${PLANT_NAME} need?`);
    await waitForRemainingCount({ app, t }, 29);

    await expect(app.getText(GUIDE.Soil)).toBeVisible();
  });

  await test.step("the editor unpublishes it", async () => {
    await app.switchAccount(editor);
    await openEditorConsole({ app, t });
    await app.fillField("Search all plants", PLANT_NAME);
    await app.pressControl(PLANT_NAME);
    await page.getByRole("switch", { name: "Published" }).click();
    await savePlant();

    await expect(app.getControl(PLANT_NAME)).toContainText("Unpublished");
  });
});
