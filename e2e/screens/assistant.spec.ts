import { connectAdmin } from "../../dev/seed/connectAdmin";
import { buildAssistantMessage } from "../../domain/src/test-utils/assistant";
import {
  openAssistantTab,
  pickJasminePhoto,
  sendText,
  waitForRemainingCount,
} from "../support/assistantSteps";
import { captureLoadStates } from "../support/captureLoadStates";
import { expect, test } from "../support/test";

const COMPANION_QUESTION = {
  en: "Can mint share a pot with my basil?",
  ar: "ينفع أزرع النعناع مع الريحان؟",
};
const COMPANION_ANSWER = {
  en: "Better not. Give mint a pot of its own.",
  ar: "الأفضل أن تزرع النعناع في أصيص وحده.",
};
const UNCOVERED_QUESTION = {
  en: "Who discovered the tomato plant?",
  ar: "من اكتشف نبات الطماطم؟",
};

test("questions, their failures and the daily limit", async ({
  app,
  page,
  t,
  language,
}) => {
  const { uid } = await app.openSignedIn({ hasGarden: true });
  await openAssistantTab({ app, t });
  await waitForRemainingCount({ app, t }, 30);
  await app.getText(t("assistant.suggestions.title")).waitFor();
  await app.saveScreenshot("assistant.empty");
  await app.pressControl(t("assistant.modes.identify"), "radio");
  await app.saveScreenshot("assistant.no-model");

  await app.pressControl(t("assistant.modes.ask"), "radio");
  await sendText({ app, t }, COMPANION_QUESTION[language]);
  await waitForRemainingCount({ app, t }, 29);
  await app.saveScreenshot("assistant.answer");
  await app.pressControl(t("community.assistantAnswer.report"));
  await app.saveScreenshot("assistant.report");
  await app.pressControl(t("common.close"));

  let heldRoute;
  await page.route("**/assistantAsk", (route) => (heldRoute = route), {
    times: 1,
  });
  await sendText({ app, t }, UNCOVERED_QUESTION[language]);
  await app.saveScreenshot("assistant.thinking");
  await heldRoute.abort();
  await app.getControl(t("common.retry")).waitFor();
  await app.saveScreenshot("assistant.failed");
  await app.pressControl(t("common.retry"));
  await waitForRemainingCount({ app, t }, 28);
  await app.saveScreenshot("assistant.unknown");

  await app.fillField(
    t("assistant.inputLabel"),
    `${COMPANION_QUESTION[language]} `.repeat(40)
  );
  await app.saveScreenshot("assistant.too-long");
  await app.fillField(t("assistant.inputLabel"), "");
  await app.toggleDevSwitch("Offline");
  await app.saveScreenshot("assistant.offline");
  await app.toggleDevSwitch("Offline");

  await connectAdmin()
    .firestore.doc(`users/${uid}/serverState/assistantQuota`)
    .update({ messageIds: Array(29).fill("earlier") });
  await sendText({ app, t }, "متى أسقي الريحان؟");
  await waitForRemainingCount({ app, t }, 0);
  await app.saveScreenshot("assistant.limit");
});

test("a diagnosis from the symptom picker", async ({ app, t, language }) => {
  await app.openSignedIn({ hasGarden: true });
  await openAssistantTab({ app, t });
  await app.pressControl(t("assistant.modes.diagnose"), "radio");
  await app.getText(t("assistant.picker.partTitle")).waitFor();
  await app.saveScreenshot("assistant.diagnose");
  await app.pressControl(t("assistant.parts.leaves"));
  await app.pressControl(t("assistant.symptoms.speckling"), "checkbox");
  await app.saveScreenshot("symptom-picker.symptom");
  await app.pressControl(t("assistant.picker.next"));
  await app.pressControl(t("assistant.soil.dry"), "radio");
  await app.saveScreenshot("symptom-picker.details");
  await app.pressControl(t("assistant.picker.submit"));
  await waitForRemainingCount({ app, t }, 29);
  await app.saveScreenshot("assistant.diagnosis");
  await expect(
    app.getText(t("assistant.diagnosis.confidence"))
  ).toBeInViewport();
  await app.getText(t("assistant.diagnosis.note")).scrollIntoViewIfNeeded();
  await app.saveScreenshot("assistant.diagnosis-end");

  await app.pressControl(t("common.tabs.garden"), "tab");
  await app.pressControl(language === "ar" ? "ريحان" : "Basil");
  await app.pressControl(t("plant.options"));
  await app.pressControl(t("plant.diagnose"));
  await expect(
    app.getControl(t("assistant.modes.diagnose"), "radio")
  ).toBeInViewport({ ratio: 1 });
  await app.saveScreenshot("assistant.about-plant");
  await app.pressControl(t("assistant.picker.open"));
  await app.saveScreenshot("symptom-picker.part");
});

test("an identification from a photo", async ({ app, page, t }) => {
  await app.openSignedIn({ hasGarden: true });
  await app.pressDevMenuItem("Confident matches");
  await openAssistantTab({ app, t });
  await waitForRemainingCount({ app, t }, 30);
  await app.pressControl(t("assistant.modes.identify"), "radio");
  await app.saveScreenshot("assistant.identify");
  await app.pressControl(t("assistant.viewfinder.start"));
  await pickJasminePhoto({ app, page, t });
  await app.getControl(t("photos.remove")).waitFor();
  await app.saveScreenshot("assistant.photo-preview");
  await app.pressControl(t("assistant.send"));
  await app.getControl(t("assistant.consent.allow")).waitFor();
  await app.saveScreenshot("assistant.consent");
  await app.pressControl(t("assistant.consent.allow"));
  await waitForRemainingCount({ app, t }, 29);
  await app.saveScreenshot("assistant.matches");
  await app.pressControl(t("assistant.menu"));
  await app.saveScreenshot("assistant.menu");
  await app.pressControl(t("common.close"));

  await app.pressDevMenuItem("Confidence 0.3");
  await app.pressControl(t("photos.add"));
  await pickJasminePhoto({ app, page, t });
  await app.pressControl(t("assistant.send"));
  await waitForRemainingCount({ app, t }, 28);
  await app.saveScreenshot("assistant.not-sure");

  await app.pressDevMenuItem("Confident matches");
  await app.pressControl(t("assistant.alternatives.searchCatalog"));
  await app.pressControl(t("photos.remove"));
  await app.saveScreenshot("plant-picker.photo-start");
  await app.pressControl(t("assistant.newPlantPhoto.start"));
  await pickJasminePhoto({ app, page, t });
  await app.getText(t("assistant.newPlantPhoto.searchInstead")).waitFor();
  await app.saveScreenshot("plant-picker.photo-matches");
  await app.pressControl(/86%/);
  await app.saveScreenshot("new-plant.photo");
});

test("a long chat history", async ({ app, page, t, language }) => {
  const { uid } = await app.openSignedIn();
  const { firestore } = connectAdmin();
  const batch = firestore.batch();
  for (let index = 1; index <= 40; index += 1) {
    const { id, ...fields } = buildAssistantMessage({
      questionText: `${COMPANION_QUESTION[language]} (${index})`,
      text: COMPANION_ANSWER[language],
      createdAt: Date.now() - (40 - index) * 8 * 3_600_000,
    });
    batch.set(firestore.doc(`users/${uid}/assistantMessages/${id}`), fields);
  }
  await batch.commit();

  await captureLoadStates({ app, page, t }, "assistant", () =>
    openAssistantTab({ app, t })
  );
  await expect(app.getText("(40)")).toBeInViewport();
  await app.saveScreenshot("assistant.history");
  await app.getText("(40)").hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(app.getText("(1)")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
  await sendText({ app, t }, UNCOVERED_QUESTION[language]);
  await waitForRemainingCount({ app, t }, 29);
  await expect(app.getText(UNCOVERED_QUESTION[language])).toBeInViewport();
});
