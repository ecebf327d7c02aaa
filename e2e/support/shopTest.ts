import { randomUUID } from "node:crypto";

import { getLocalizedField } from "@gharsa/domain";

import { connectAdmin } from "../../dev/seed/connectAdmin";
import { SAMPLE_BUYER } from "../../dev/seed/sampleOrders";
import { seedOrder } from "../../dev/seed/seedOrder";
import { seedShop } from "../../dev/seed/seedShop";

import { expect, test as baseTest } from "./test";

export const FIRESTORE_QUERY = /:runQuery/;
const ARABIC_DETAILS = {
  name: "سلمى حسن",
  address: "12 شارع 9، المعادي، الطابق الثالث، شقة 6",
  notes: "اتصل بي حين تصل إلى العمارة.",
};

/** Adds `shop`: a seeded store, and the steps that its screenshots share. */
export const test = baseTest.extend({
  shop: async ({ app, page, t, language }, provideFixture) => {
    const admin = connectAdmin();
    await seedShop(admin);
    const details = {
      ...SAMPLE_BUYER,
      ...(language === "ar" && ARABIC_DETAILS),
    };

    async function readProductName(productId) {
      const product = await admin.firestore.doc(`products/${productId}`).get();
      return getLocalizedField(product.data(), "name", language);
    }

    await provideFixture({
      details,
      readProductName,
      openTab: () => app.pressControl(t("common.tabs.shop"), "tab"),
      openCart: () =>
        app.pressControl(t("shop.cart.open", { units: "" }).trim()),
      openOrder: ({ number }) => app.pressControl(new RegExp(`#${number}`)),
      goBack: () => app.pressControl(t("common.back")),
      addProduct: async (productId) =>
        app.pressControl(
          t("shop.product.addNamed", { name: await readProductName(productId) })
        ),
      createOrder: ({ uid }, status, ageHours = 0) =>
        seedOrder(admin.firestore, randomUUID(), {
          buyer: { ...details, uid },
          quantities: { "molokhia-seeds": 2, "spearmint-plant": 1 },
          status,
          ageHours,
        }),
      /** Waits for `text`, the data and the photos. */
      async captureScreen(name, text) {
        await app.getText(text).scrollIntoViewIfNeeded();
        await expect(
          page.getByRole("progressbar").filter({ visible: true })
        ).toHaveCount(0);
        await page.waitForFunction(() =>
          [...document.images].every((image) => {
            const { top, bottom } = image.getBoundingClientRect();
            return image.complete || bottom <= 0 || top >= window.innerHeight;
          })
        );
        await app.saveScreenshot(name);
      },
    });
  },
});
