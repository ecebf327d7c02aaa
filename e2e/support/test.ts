import { test as baseTest, expect } from "@playwright/test";

import { i18n } from "@/i18n";

import { createAppDriver } from "./createAppDriver";

/** The insets of a notched phone, and of a small one with a status bar only. */
function getSafeAreaInsets({ height }) {
  return height > 700 ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
}

/** A badge can be celebrated at any moment after a watering or a post. */
async function dismissCelebrations(page) {
  const celebration = page.getByTestId("badge-celebration");
  await page.addLocatorHandler(celebration, () =>
    // Several badges follow one another in the same dialog.
    expect(async () => {
      await celebration
        .getByRole("button")
        .evaluateAll((buttons) => buttons[0]?.click());
      expect(await celebration.count()).toBe(0);
    }).toPass()
  );
  // A screenshot does not run the handler.
  await page.addInitScript(() => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync('[data-testid="badge-celebration"] { opacity: 0 }');
    document.adoptedStyleSheets.push(styleSheet);
  });
}

export const test = baseTest.extend({
  showsCelebrations: [false, { option: true }],

  language: ({ locale }, provideFixture) => provideFixture(locale.slice(0, 2)),

  t: ({ language }, provideFixture) => provideFixture(i18n.getFixedT(language)),

  /** Drives the app, and fails the test on an uncaught or logged error. */
  app: async (
    { page, context, language, viewport, showsCelebrations },
    provideFixture,
    testInfo
  ) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      const isRequestFailure = message
        .text()
        .startsWith("Failed to load resource");
      if (message.type() === "error" && !isRequestFailure)
        errors.push(message.text());
    });
    // Without its sockets, Metro cannot reload the page in the middle of a test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    if (!showsCelebrations) await dismissCelebrations(page);
    const devTools = await context.newCDPSession(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", {
      insets: getSafeAreaInsets(viewport),
    });

    await provideFixture(
      createAppDriver({
        page,
        language,
        variant: testInfo.project.metadata.variant,
      })
    );

    expect(errors).toEqual([]);
  },
});

export { expect };
