import { randomInt, randomUUID } from "node:crypto";
import path from "node:path";

import { expect } from "@playwright/test";

import { i18n } from "@/i18n";

import { getEmulatorFunctionsOrigin, LOOPBACK_HOST } from "../../dev/emulators";
import { CAIRO_LOCATION } from "../../dev/fakes/locations";
import { WEATHER_PRESETS } from "../../dev/fakes/weatherPresets";
import { connectAdmin } from "../../dev/seed/connectAdmin";
import { seedAccount } from "../../dev/seed/seedAccount";
import { seedGarden } from "../../dev/seed/seedGarden";

const SCREENSHOT_DIRECTORY = path.join(__dirname, "../screenshots");
/** Covers a sheet's fade and the decoding of images. */
const SCREENSHOT_DELAY_MS = 500;
const SEARCH_DELAY_MS = 750;
const IMAGE_TIMEOUT_MS = 3000;
/** Metro compiles the bundle during the first page load. */
const FIRST_LOAD_TIMEOUT_MS = 150_000;

export function createAppDriver({ page, language, variant }) {
  const t = i18n.getFixedT(language);

  /** A string matches the start of the name, which can go on with a subtitle. */
  function getControl(name, role = "button") {
    const pattern =
      typeof name === "string"
        ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\/]/g, "\\$&")}(\\s|$)`)
        : name;
    return page.getByRole(role, { name: pattern }).filter({ visible: true });
  }

  async function pressControl(name, role = "button") {
    const control = getControl(name, role);
    const sheet = page.locator("[aria-modal=true]");
    await control.first().waitFor();
    const controlInSheet = sheet.locator(control);
    await ((await controlInSheet.count()) > 0 ? controlInSheet : control)
      .first()
      .click();
  }

  async function callDevFunction(name, data) {
    const response = await page.request.post(
      `${getEmulatorFunctionsOrigin(LOOPBACK_HOST)}/${name}`,
      { data: { data }, failOnStatusCode: true }
    );
    return (await response.json()).result;
  }

  async function pressDevMenuItem(label) {
    await pressControl("Dev menu");
    await pressControl(label);
    await expect(page.getByRole("heading", { name: "Dev menu" })).toBeHidden();
  }

  async function openApp() {
    const direction = language === "ar" ? "rtl" : "ltr";
    await page.addInitScript(
      (value) => (localStorage.browserDirection ??= value),
      direction
    );
    await page.goto("/", { timeout: FIRST_LOAD_TIMEOUT_MS });
  }

  /** Seeds an account with a weather cell of its own. */
  async function createAccount({
    hasGarden = false,
    role = null,
    weather = WEATHER_PRESETS.mild.weather,
    profile = {},
  } = {}) {
    const admin = connectAdmin();
    const uid = randomUUID();
    const account = {
      uid,
      email: `${uid.slice(0, 8)}@gharsa.test`,
      displayName: language === "ar" ? "سلمى" : "Salma",
      role,
    };
    const coordinates = {
      lat: randomInt(230, 290) / 10,
      lon: randomInt(250, 330) / 10,
    };

    await seedAccount(admin, account, {
      language,
      location: { ...CAIRO_LOCATION, ...coordinates },
      ...profile,
    });
    await callDevFunction("devSetWeather", { ...coordinates, weather });
    if (hasGarden) await seedGarden(admin.firestore, uid, language);
    return account;
  }

  /** Redirects the dev menu's "New gardener" login to `account`. */
  async function switchAccount({ uid, email }) {
    await page.evaluate(
      (key) =>
        (localStorage[key] ??= JSON.stringify({ onboardingStep: "done" })),
      `settings/${uid}`
    );
    await page.route(
      "**/devCreateLoginToken",
      (route) => route.continue({ postData: { data: { email } } }),
      { times: 1 }
    );
    await pressDevMenuItem("New gardener");
    await expect(
      page.getByRole("heading", { name: t("garden.title") })
    ).toBeVisible();
  }

  return {
    openApp,
    createAccount,
    switchAccount,
    callDevFunction,
    getControl,
    pressControl,
    pressDevMenuItem,

    getText: (text) => page.getByText(text).filter({ visible: true }).first(),

    async fillField(label, text) {
      const field = page
        .getByLabel(label, { exact: true })
        .filter({ visible: true })
        .last();
      const isSearchField = (await field.getAttribute("role")) === "searchbox";
      await field.fill(text);
      // Rows move when the debounced query applies, and a click could miss.
      // The page's own timer fires after the debounce, however slow the page is.
      if (isSearchField) {
        await page.evaluate(
          (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
          SEARCH_DELAY_MS
        );
      }
    },

    /** Opens the app on Garden, signed in to a new account. */
    async openSignedIn(accountOptions) {
      const account = await createAccount(accountOptions);
      await openApp();
      await switchAccount(account);
      await expect(page.getByRole("progressbar")).toHaveCount(0);
      return account;
    },

    async toggleDevSwitch(label) {
      await pressControl("Dev menu");
      await page.getByRole("switch", { name: label }).click();
      await pressControl(t("common.close"));
    },

    /** `name` is `<screen>.<state>`. */
    async saveScreenshot(name) {
      await page.waitForTimeout(SCREENSHOT_DELAY_MS);
      await page
        .waitForFunction(
          () =>
            [...document.images].every(
              (image) => image.complete || !image.checkVisibility()
            ),
          null,
          { timeout: IMAGE_TIMEOUT_MS }
        )
        // Some states are captured with a request held open on purpose.
        .catch(() => {});
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, `${name}.${variant}.png`),
        style: '[aria-label="Dev menu"] { display: none }',
      });
    },
  };
}
