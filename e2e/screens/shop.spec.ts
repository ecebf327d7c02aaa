import { randomUUID } from "node:crypto";

import { getLocalizedField } from "@gharsa/domain";

import { CAIRO_LOCATION } from "../../dev/fakes/locations";
import { connectAdmin } from "../../dev/seed/connectAdmin";
import { SAMPLE_BUYER } from "../../dev/seed/sampleOrders";
import { seedOrder } from "../../dev/seed/seedOrder";
import { seedShop } from "../../dev/seed/seedShop";
import { expect, test as baseTest } from "../support/test";

const FIRESTORE_QUERY = /:runQuery/;
const ARABIC_DETAILS = {
  name: "سلمى حسن",
  address: "12 شارع 9، المعادي، الطابق الثالث، شقة 6",
  notes: "اتصل بي حين تصل إلى العمارة.",
};

const test = baseTest.extend({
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

test("browsing", async ({ app, page, shop, t }) => {
  const account = await app.openSignedIn();
  await shop.createOrder(account, "out_for_delivery");
  await shop.openTab();
  await shop.captureScreen("shop.grid", t("shop.headlines.out_for_delivery"));

  await app.pressControl(await shop.readProductName("tomato-seeds"));
  await shop.captureScreen("product.default", t("shop.product.add"));
  await app.pressControl(t("shop.product.add"));
  await app.pressControl(new RegExp(t("shop.product.guide")));
  await shop.captureScreen(
    "product.inCatalog",
    await shop.readProductName("tomato-plant")
  );
  await shop.goBack();
  await shop.goBack();

  await app.pressControl(t("shop.categories.plants"), "radio");
  await shop.addProduct("lavender-plant");
  await shop.captureScreen("shop.category", t("shop.soldOut"));
  await app.pressControl(await shop.readProductName("lavender-plant"));
  await app.pressControl(t("common.increase"));
  await app.pressControl(t("common.increase"));
  await shop.captureScreen("product.lowStock", t("shop.product.viewCart"));
  await shop.goBack();
  await app.pressControl(await shop.readProductName("snake-plant-plant"));
  await shop.captureScreen("product.soldOut", t("shop.product.soldOut"));
  await shop.goBack();

  await app.fillField(t("shop.search"), "tractor");
  await shop.captureScreen("shop.noResults", t("shop.showAll"));

  const heldRoutes = [];
  await page.route(FIRESTORE_QUERY, (route) => heldRoutes.push(route));
  await app.fillField(t("shop.search"), "mint");
  await page.getByRole("progressbar").first().waitFor();
  await app.saveScreenshot("shop.loading");
  await Promise.all(
    heldRoutes.map((route) => route.fulfill({ status: 503, json: {} }))
  );
  await shop.captureScreen("shop.error", t("common.retry"));
});

test("checkout", async ({ app, page, shop, t }) => {
  const location = {
    ...CAIRO_LOCATION,
    cityNameAr: "أسوان",
    cityNameEn: "Aswan",
  };
  const { uid } = await app.openSignedIn({ profile: { location } });
  await shop.openTab();
  await shop.openCart();
  await shop.captureScreen("cart.empty", t("shop.cart.emptyTitle"));
  await app.pressControl(t("shop.browse"));
  for (const productId of ["tomato-seeds", "lemon-plant", "lavender-plant"]) {
    await shop.addProduct(productId);
  }

  // The stored cart is aged instead of the products, which other tests share.
  await page.evaluate((key) => {
    const cart = JSON.parse(localStorage[key]);
    cart.lines[1].product.priceMinor -= 2000;
    cart.lines[2].qty = 5;
    localStorage[key] = JSON.stringify(cart);
  }, `cart/${uid}`);
  await page.reload();
  await shop.openTab();
  await shop.openCart();
  await shop.captureScreen("cart.changed", t("shop.cart.changes.title"));
  await app.pressControl(t("shop.cart.changes.accept"));
  await shop.captureScreen("cart.default", t("shop.cart.checkout"));
  await app.toggleDevSwitch("Offline");
  await shop.captureScreen("cart.offline", t("shop.cart.offline"));
  await app.toggleDevSwitch("Offline");

  await app.pressControl(t("shop.cart.checkout"));
  await shop.captureScreen("checkout.unserved", t("shop.checkout.submit"));
  await app.pressControl(t("shop.checkout.submit"));
  await shop.captureScreen("checkout.invalid", t("validation.phoneInvalid"));
  await app.pressControl(`${t("shop.checkout.city")}:`);
  await app.saveScreenshot("checkout.cities");
  await app.pressControl(/^(Cairo|القاهرة)/, "radio");
  await app.fillField(t("shop.checkout.address"), shop.details.address);
  await app.fillField(t("shop.checkout.phone"), "+20 101 234 5678");
  await shop.captureScreen("checkout.filled", t("shop.checkout.submit"));
  await page.route("**/placeOrder", (route) => route.abort(), { times: 1 });
  await app.pressControl(t("shop.checkout.submit"));
  await shop.captureScreen("checkout.error", t("errors.unreachable"));
  await app.pressControl(t("shop.checkout.submit"));
  await shop.captureScreen("order.confirmation", t("shop.confirmation.cash"));

  await app.pressControl(t("shop.confirmation.track"));
  await shop.captureScreen("order.placed", t("shop.statuses.placed"));
  await app.pressControl(t("shop.order.cancel"));
  await app.saveScreenshot("order.cancelling");
  await app.pressControl(t("shop.order.confirmCancel"));
  await shop.captureScreen("order.cancelled", t("shop.headlines.cancelled"));
});

test("my orders", async ({ app, shop, t }) => {
  const account = await app.openSignedIn();
  await shop.openTab();
  await app.pressControl(t("shop.orders.title"));
  await shop.captureScreen("orders.empty", t("shop.orders.emptyTitle"));
  await shop.goBack();

  await shop.createOrder(account, "refused", 300);
  await shop.createOrder(account, "placed");
  const deliveredOrder = await shop.createOrder(account, "delivered", 30);
  await app.pressControl(t("shop.orders.title"));
  await shop.captureScreen("orders.list", t("shop.statuses.placed"));
  await shop.openOrder(deliveredOrder);
  await shop.captureScreen("order.delivered", t("plant.addToGarden"));
});

test("console orders", async ({ app, shop, t }) => {
  const account = await app.openSignedIn({ role: "store" });
  const order = await shop.createOrder(account, "placed", 2);
  await app.pressControl(t("garden.profile"));
  await app.pressControl(t("shop.console.title"));
  await shop.captureScreen(
    "shopConsole.orders",
    t("shop.console.sections.cities")
  );

  await app.fillField(t("shop.console.orders.search"), "+20 100");
  await shop.captureScreen("shopConsole.noResults", t("shop.showAll"));
  await app.fillField(t("shop.console.orders.search"), order.number);
  await shop.openOrder(order);
  await shop.captureScreen("staffOrder.placed", t("shop.order.deliverTo"));
  await app.pressControl(t("shop.console.order.actions.confirmed"));
  await app.pressControl(t("shop.console.order.actions.out_for_delivery"));
  await app.pressControl(t("shop.console.order.actions.refused"));
  await app.saveScreenshot("staffOrder.refusing");
  await app.pressControl(t("shop.order.keep"));
  await shop.captureScreen("staffOrder.history", t("shop.statuses.confirmed"));
  await app.pressControl(t("shop.console.order.actions.delivered"));
  await app.fillField(t("shop.console.cash.amount"), "95");
  await shop.captureScreen("staffOrder.cash", t("shop.console.cash.due"));
});

test("console products and cities", async ({ app, page, shop, t }) => {
  await app.openSignedIn({ role: "store" });
  await app.pressControl(t("garden.profile"));
  await app.pressControl(t("shop.console.title"));
  await app.pressControl(t("shop.console.sections.products"), "tab");
  const name = await shop.readProductName("tomato-seeds");
  await shop.captureScreen("shopConsole.products", name);

  await app.pressControl(name);
  await shop.captureScreen(
    "productEditor.top",
    t("shop.console.product.photosHint")
  );
  await shop.captureScreen(
    "productEditor.bottom",
    t("shop.console.product.activeHint")
  );
  await app.pressControl(t("common.close"));
  await app.pressControl(t("shop.console.products.add"));
  await app.pressControl(t("common.save"));
  await shop.captureScreen(
    "productEditor.invalid",
    t("validation.shopNameRequired")
  );
  await app.pressControl(t("common.close"));
  await app.pressControl(new RegExp(`. ${name}`));
  await shop.captureScreen("productEditor.stock", t("shop.console.stock.hint"));
  await app.pressControl(t("common.close"));
  await app.pressControl(t("shop.console.products.lowStock.label"), "radio");
  await shop.captureScreen(
    "shopConsole.lowStock",
    await shop.readProductName("eggplant-seeds")
  );

  await app.pressControl(t("shop.console.sections.cities"), "tab");
  await shop.captureScreen(
    "shopConsole.cities",
    t("shop.console.cities.inactive")
  );
  await app.pressControl(/^(Cairo|القاهرة)/);
  await shop.captureScreen(
    "shopConsole.cityEditor",
    t("shop.console.cities.editTitle")
  );
  await app.pressControl(t("common.close"));

  await page.route(FIRESTORE_QUERY, (route) => route.fulfill({ json: [] }));
  await app.pressControl(t("shop.console.sections.orders"), "tab");
  await shop.captureScreen(
    "shopConsole.noOrders",
    t("shop.console.orders.emptyTitle")
  );
  await app.pressControl(t("shop.console.sections.cities"), "tab");
  await shop.captureScreen(
    "shopConsole.noCities",
    t("shop.console.cities.emptyTitle")
  );
});
