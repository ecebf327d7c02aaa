import { getEmulatorFunctionsOrigin, LOOPBACK_HOST } from "../../dev/emulators";
import { expect, test } from "../support/test";

const PAGE_URL = `${getEmulatorFunctionsOrigin(LOOPBACK_HOST)}/accountDeletionPage`;

test("the deletion page takes no second press", async ({ page }) => {
  await page.goto(PAGE_URL);
  // After a 204 the browser stays on the page, as it does during a slow request.
  await page.route(PAGE_URL, (route) => route.fulfill({ status: 204 }));
  await page.getByLabel("E-mail address").fill("salma@example.com");

  await page.getByRole("button").click();

  await expect(page.getByRole("button")).toBeDisabled();
});
