import { randomUUID } from "node:crypto";

import { i18n } from "@/i18n";
import { LANGUAGE_OPTIONS } from "@/i18n/languageOptions";

import { expect, test } from "../support/test";

const MAX_CODE_ATTEMPTS = 5;
const RESEND_DELAY_MS = 60_000;

test("signing in", async ({ app, page, t }) => {
  const email = `${randomUUID().slice(0, 8)}@gharsa.test`;
  await app.openApp();
  await expect(app.getText(t("auth.welcome.title"))).toBeVisible();
  await app.saveScreenshot("welcome.default");

  await app.pressControl(t("auth.welcome.action"));
  await app.saveScreenshot("email.default");
  await app.fillField(t("auth.email.label"), "salma@");
  await app.pressControl(t("auth.email.action"));
  await app.saveScreenshot("email.invalid");
  await app.fillField(t("auth.email.label"), email);
  await app.toggleDevSwitch("Offline");
  await app.saveScreenshot("email.offline");
  await app.toggleDevSwitch("Offline");

  await page.route(
    "**/requestCode",
    (route) => app.saveScreenshot("email.saving").then(() => route.continue()),
    { times: 1 }
  );
  await app.pressControl(t("auth.email.action"));
  await app.fillField(t("auth.code.label"), "١٢٣");
  await app.saveScreenshot("code.default");
  await app.pressControl(t("auth.code.changeAddress"));
  await app.pressControl(t("auth.email.action"));
  await expect(
    app.getText(t("auth.code.deliveries.rateLimited"))
  ).toBeVisible();
  await app.saveScreenshot("code.rate-limited");

  const { code } = await app.callDevFunction("devGetLastCode", { email });
  const wrongCode = code === "123456" ? "654321" : "123456";
  await page.route("**/verifyCode", (route) => route.abort(), { times: 1 });
  await app.fillField(t("auth.code.label"), wrongCode);
  await expect(app.getText(t("errors.unreachable"))).toBeVisible();
  await app.saveScreenshot("code.error");

  await app.pressControl(t("auth.code.action"));
  for (let count = MAX_CODE_ATTEMPTS - 1; count > 0; count -= 1) {
    await expect(app.getText(t("errors.codeWrong", { count }))).toBeVisible();
    if (count === 1) await app.saveScreenshot("code.wrong");
    await app.fillField(t("auth.code.label"), wrongCode);
  }
  await expect(app.getText(t("errors.codeLocked"))).toBeVisible();
  await page.clock.setFixedTime(Date.now() + RESEND_DELAY_MS);
  await expect(app.getControl(t("auth.code.resend"))).toBeVisible();
  await app.saveScreenshot("code.locked");
});

test("onboarding", async ({ app, page, t }) => {
  await app.openApp();
  await app.toggleDevSwitch("Deny location");
  // The request is never answered, so the first sync exceeds its timeout.
  await page.route("**/*:runAggregationQuery*", () => {}, { times: 1 });
  await app.pressDevMenuItem("New gardener");
  await expect(app.getText(t("auth.onboarding.loading"))).toBeVisible();
  await app.saveScreenshot("onboarding.loading");

  await expect(app.getText(t("auth.onboarding.name.title"))).toBeVisible();
  await app.saveScreenshot("onboarding.name");
  await app.fillField(t("profile.name.label"), "Salma");
  await app.pressControl(t("auth.onboarding.continue"));
  await expect(app.getText(t("auth.onboarding.language.title"))).toBeVisible();
  await app.saveScreenshot("onboarding.language");
  await app.pressControl(t("auth.onboarding.continue"));

  await expect(app.getText(t("auth.onboarding.location.title"))).toBeVisible();
  await app.saveScreenshot("onboarding.location");
  await app.pressControl(t("profile.location.useDevice"));
  await app.saveScreenshot("onboarding.location-denied");
  await app.toggleDevSwitch("Deny location");
  await app.pressControl(t("profile.location.useDevice"));
  await expect(app.getText(t("profile.location.current"))).toBeVisible();
  await app.saveScreenshot("onboarding.location-found");
  await app.pressControl(t("auth.onboarding.continue"));

  await app.saveScreenshot("onboarding.reminders");
  await app.toggleDevSwitch("Deny notifications");
  await app.saveScreenshot("onboarding.reminders-denied");
});

test("onboarding resumes after a change of direction", async ({
  app,
  t,
  language,
}) => {
  const otherLanguage = LANGUAGE_OPTIONS.find(
    ({ value }) => value !== language
  );
  await app.openApp();
  await app.pressDevMenuItem("New gardener");
  await app.fillField(t("profile.name.label"), "Salma");
  await app.pressControl(t("auth.onboarding.continue"));
  await app.pressControl(otherLanguage.label, "radio");

  await app.pressControl(t("auth.onboarding.continue"));

  const locationTitle = i18n.t("auth.onboarding.location.title", {
    lng: otherLanguage.value,
  });
  await expect(app.getText(locationTitle)).toBeVisible();
});
