import { readFile } from "node:fs/promises";

import { getEmulatorFunctionsOrigin, LOOPBACK_HOST } from "../../dev/emulators";
import { expect, test } from "../support/test";

test("export, About and account deletion", async ({ app, page, t }) => {
  test.slow();
  // A development bundle reads its build settings at run time.
  await page.addInitScript((env) => (globalThis.process = { env }), {
    EXPO_PUBLIC_OPERATOR_NAME: "Nile Nursery",
    EXPO_PUBLIC_OPERATOR_EMAIL: "privacy@gharsa.test",
  });
  await app.openSignedIn({ hasGarden: true, role: "store" });
  await app.pressControl(t("garden.profile"));
  await expect(app.getControl(t("shop.console.title"))).toBeVisible();
  await app.saveScreenshot("profile.staff");
  await app.getControl(t("profile.signOut.action")).scrollIntoViewIfNeeded();
  await app.saveScreenshot("profile.data");

  await app.pressControl(t("account.export.title"));
  await app.saveScreenshot("profile.export");
  const download = page.waitForEvent("download");
  await app.pressControl(t("account.export.action"));
  const json = await readFile(await (await download).path(), "utf8");
  expect(JSON.parse(json).plants).not.toEqual([]);

  await app.pressControl(t("account.about.title"));
  await app.saveScreenshot("about.default");
  for (const name of ["privacy", "credits"] as const) {
    await app.pressControl(t(`account.${name}.title`));
    await app.saveScreenshot(`about.${name}`);
    await app.pressControl(t("common.back"));
  }
  await app.pressControl(t("common.back"));

  await app.pressControl(t("account.deletion.title"));
  await app.saveScreenshot("delete-account.default");
  await app.toggleDevSwitch("Offline");
  await app.saveScreenshot("delete-account.offline");
  await app.toggleDevSwitch("Offline");
  await app.pressControl(t("account.deletion.action"));
  await app.saveScreenshot("delete-account.confirmation");

  const error = {
    status: "FAILED_PRECONDITION",
    details: { code: "orderOutForDelivery" },
  };
  await page.route(
    "**/deleteUserAccount",
    (route) => route.fulfill({ status: 400, json: { error } }),
    { times: 1 }
  );
  await app.pressControl(t("account.deletion.confirm"));
  await expect(app.getText(t("errors.orderOutForDelivery"))).toBeVisible();
  await app.saveScreenshot("delete-account.refused");
  await app.pressControl(t("common.close"));

  await app.pressControl(t("account.deletion.action"));
  await app.pressControl(t("account.deletion.confirm"));
  await expect(app.getText(t("account.deletion.done"))).toBeVisible({
    timeout: 90_000,
  });
  await app.saveScreenshot("delete-account.done");
});

test("account deletion on the web", async ({ app, page, t }) => {
  const { email } = await app.createAccount();

  async function submitText(text) {
    await page.getByRole("textbox").fill(text);
    await page.getByRole("button").click({ timeout: 90_000 });
  }

  await page.goto(
    `${getEmulatorFunctionsOrigin(LOOPBACK_HOST)}/accountDeletionPage`
  );
  await app.saveScreenshot("deletion-page.default");

  await submitText(email);
  await expect(app.getText(email)).toBeVisible();
  await submitText("123");
  await expect(page.getByRole("alert")).toBeVisible();
  await app.saveScreenshot("deletion-page.invalid");

  const { code } = await app.callDevFunction("devGetLastCode", { email });
  await submitText(code);
  await expect(app.getText(t("account.deletion.done"))).toBeVisible();
  await app.saveScreenshot("deletion-page.done");
});
