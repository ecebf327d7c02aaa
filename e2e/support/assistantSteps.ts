import path from "node:path";

import { expect } from "@playwright/test";
import sharp from "sharp";

import { pickFromGallery } from "./growthSteps";

export async function openAssistantTab({ app, t }) {
  await app.pressControl(t("common.tabs.assistant"), "tab");
}

export async function sendText({ app, t }, text) {
  await app.fillField(t("assistant.inputLabel"), text);
  await app.pressControl(t("assistant.send"));
}

/** The count falls when an answer arrives. */
export async function waitForRemainingCount({ app, t }, count) {
  await expect(app.getText(t("assistant.remaining", { count }))).toBeVisible({
    timeout: 30_000,
  });
}

/** Answers the open capture sheet with the illustration of jasmine. */
export async function pickJasminePhoto(fixtures) {
  const photo = await sharp(
    path.join(__dirname, "../../assets/plants/arabian-jasmine.webp")
  )
    .flatten({ background: "#D5EAF4" })
    .jpeg()
    .toBuffer();
  await pickFromGallery(fixtures, photo);
}
