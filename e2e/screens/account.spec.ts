import { readFile } from "node:fs/promises";

import { expect, test } from "../support/test";

test("export, About and account deletion", async ({ app, page, t }) => {
  test.slow();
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
