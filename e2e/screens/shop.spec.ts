import { CAIRO_LOCATION } from "../../dev/fakes/locations";
import { captureLoadStates } from "../support/captureLoadStates";
import {
  expectListAtTop,
  scrollListPast,
  scrollToTop,
} from "../support/listSteps";
import { FIRESTORE_QUERY, test } from "../support/shopTest";

test("browsing", async ({ app, page, shop, t }) => {
  const account = await app.openSignedIn();
  await shop.createOrder(account, "out_for_delivery");
  await shop.openTab();
  await shop.captureScreen("shop.grid", t("shop.headlines.out_for_delivery"));

  await scrollListPast(
    page,
    app.getControl(t("shop.categories.pots"), "radio")
  );
  await app.fillField(t("shop.search"), "seeds");
  await shop.captureScreen("shop.search", t("shop.title"));
  await expectListAtTop(page);
  await app.fillField(t("shop.search"), "");

  await app.pressControl(await shop.readProductName("tomato-seeds"));
  await shop.captureScreen("product.default", t("shop.product.add"));
  await scrollToTop(app.getText(t("shop.product.guide")));
  await app.saveScreenshot("product.care");
  await app.pressControl(t("shop.product.add"));
  await app.pressControl(new RegExp(t("shop.product.guide")));
  await shop.captureScreen(
    "catalog-plant.products",
    await shop.readProductName("tomato-plant")
  );
  await shop.goBack();
  await shop.goBack();

  await app.pressControl(t("shop.categories.plants"), "radio");
  await shop.addProduct("lavender-plant");
  await shop.captureScreen("shop.category", t("shop.soldOut"));
  await app.pressControl(await shop.readProductName("lavender-plant"));
  await app.pressControl(t("common.increase"));
  await shop.captureScreen("product.low-stock", t("shop.product.viewCart"));
  await shop.goBack();
  await app.pressControl(await shop.readProductName("snake-plant-plant"));
  await shop.captureScreen("product.sold-out", t("shop.product.soldOut"));
  await shop.goBack();

  await app.toggleDevSwitch("Offline");
  await shop.captureScreen("shop.offline", t("common.offline"));
  await app.toggleDevSwitch("Offline");
  await page.route(FIRESTORE_QUERY, (route) => route.fulfill({ json: [] }));
  await app.pressControl(t("shop.categories.pots"), "radio");
  await shop.captureScreen("shop.empty", t("shop.empty.title"));
  await page.unroute(FIRESTORE_QUERY);

  await app.fillField(t("shop.search"), "tractor");
  await shop.captureScreen(
    "shop.no-category-results",
    t("shop.noCategoryResults.action")
  );
  await app.pressControl(t("shop.noCategoryResults.action"));
  await shop.captureScreen("shop.no-results", t("shop.showAll"));

  await captureLoadStates({ app, page, t }, "shop", () =>
    app.fillField(t("shop.search"), "mint")
  );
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
  await shop.captureScreen("checkout.recipient", t("shop.checkout.notes"));
  await shop.captureScreen(
    "checkout.filled",
    t("shop.unitCount", { count: 5 })
  );
  await page.route("**/placeOrder", (route) => route.abort(), { times: 1 });
  await app.pressControl(t("shop.checkout.submit"));
  await shop.captureScreen("checkout.error", t("shop.checkout.noResponse"));
  await app.pressControl(t("shop.checkout.submit"));
  await shop.captureScreen(
    "order-confirmation.default",
    t("shop.confirmation.cash")
  );

  await app.pressControl(t("shop.confirmation.track"));
  await shop.captureScreen("order.placed", t("shop.statusHints.placed"));
  await app.toggleDevSwitch("Offline");
  await shop.captureScreen("order.offline", t("shop.order.offline"));
  await app.toggleDevSwitch("Offline");
  await app.pressControl(t("shop.order.cancel"));
  await app.saveScreenshot("order.cancelling");
  await app.pressControl(t("shop.order.confirmCancel"));
  await shop.captureScreen("order.cancelled", t("shop.headlines.cancelled"));
});

test("my orders", async ({ app, page, shop, t }) => {
  const account = await app.openSignedIn();
  await shop.openTab();
  await captureLoadStates({ app, page, t }, "my-orders", () =>
    app.pressControl(t("shop.orders.title"))
  );
  await shop.captureScreen("my-orders.empty", t("shop.orders.emptyTitle"));
  await shop.goBack();

  const refusedOrder = await shop.createOrder(account, "refused", 300);
  const openOrder = await shop.createOrder(account, "out_for_delivery", 5);
  const deliveredOrder = await shop.createOrder(account, "delivered", 30);
  await app.pressControl(t("shop.orders.title"));
  await shop.captureScreen(
    "my-orders.list",
    t("shop.statuses.out_for_delivery")
  );
  await shop.openOrder(deliveredOrder);
  await shop.captureScreen("order.delivered", t("shop.statusHints.delivered"));
  await scrollToTop(app.getControl(t("shop.receipt.title"), "heading"));
  await app.saveScreenshot("order.items");
  await scrollToTop(app.getText(t("shop.order.history")));
  await app.saveScreenshot("order.history");
  await shop.goBack();
  await shop.openOrder(refusedOrder);
  await shop.captureScreen("order.refused", t("shop.statusHints.refused"));
  await shop.goBack();
  await shop.openOrder(openOrder);
  await shop.captureScreen(
    "order.out-for-delivery",
    t("shop.statusHints.out_for_delivery")
  );
});
