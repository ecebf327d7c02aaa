import { expectListAtTop, scrollListPast } from "../support/listSteps";
import { refuseCallable } from "../support/refuseCallable";
import { FIRESTORE_QUERY, test } from "../support/shopTest";

test("console orders", async ({ app, page, shop, t }) => {
  const account = await app.openSignedIn({ role: "store" });
  const order = await shop.createOrder(account, "placed", 2);
  await app.pressControl(t("garden.profile"));
  await app.pressControl(t("shop.console.title"));
  await shop.captureScreen(
    "shop-console.orders",
    t("shop.console.sections.cities")
  );

  await app.fillField(t("shop.console.orders.search"), "+20 100");
  await shop.captureScreen("shop-console.no-results", t("shop.showAll"));
  await app.fillField(t("shop.console.orders.search"), order.number);
  await shop.openOrder(order);
  await shop.captureScreen("staff-order.placed", t("shop.console.cash.due"));
  await refuseCallable(page, "updateOrderStatus", () => ({
    code: "stockInsufficient",
    shortages: [{ ...order.items[0], stock: 1 }],
  }));
  await app.pressControl(t("shop.console.order.actions.confirmed"));
  await shop.captureScreen("staff-order.shortage", t("shop.console.order.map"));
  await page.unroute("**/updateOrderStatus");
  await app.pressControl(t("shop.console.order.actions.confirmed"));
  await app.pressControl(t("shop.console.order.actions.out_for_delivery"));
  await app.pressControl(t("shop.console.order.actions.refused"));
  await app.saveScreenshot("staff-order.refusing");
  await app.pressControl(t("shop.order.keep"));
  await shop.captureScreen(
    "staff-order.history",
    t("shop.console.order.byBuyer")
  );
  await app.pressControl(t("shop.console.order.actions.delivered"));
  await app.fillField(t("shop.console.cash.amount"), "95");
  await shop.captureScreen("cash-collection.short", t("shop.console.cash.due"));
});

test("console products and cities", async ({ app, page, shop, t }) => {
  await app.openSignedIn({ role: "store" });
  await app.pressControl(t("garden.profile"));
  await app.pressControl(t("shop.console.title"));
  await app.pressControl(t("shop.console.sections.products"), "tab");
  const name = await shop.readProductName("tomato-seeds");
  await shop.captureScreen("shop-console.products", name);

  await scrollListPast(
    page,
    app.getControl(t("shop.console.products.lowStock.label"), "radio")
  );
  await app.fillField(t("shop.console.products.search"), "seeds");
  await shop.captureScreen(
    "shop-console.search",
    t("shop.console.products.add")
  );
  await expectListAtTop(page);
  await app.fillField(t("shop.console.products.search"), "");

  await app.pressControl(name);
  await shop.captureScreen(
    "product-editor.top",
    t("shop.console.product.activeHint")
  );
  await shop.captureScreen(
    "product-editor.middle",
    t("shop.console.product.sections.pricing")
  );
  await shop.captureScreen(
    "product-editor.bottom",
    t("shop.console.fields.catalogPlantId")
  );
  await app.fillField(t("shop.console.product.price"), "38");
  await refuseCallable(page, "saveProduct", ({ expected }) => ({
    code: "editConflict",
    current: { ...expected, priceMinor: 4000 },
  }));
  await app.pressControl(t("common.save"));
  await shop.captureScreen(
    "product-editor.conflict",
    t("editor.conflict.merge")
  );
  await app.pressControl(t("editor.conflict.discard"));
  await app.pressControl(t("common.close"));
  await app.pressControl(t("shop.console.products.add"));
  await app.pressControl(t("common.save"));
  await shop.captureScreen(
    "product-editor.invalid",
    t("validation.shopNameRequired")
  );
  await app.pressControl(t("common.close"));
  await app.pressControl(new RegExp(`. ${name}`));
  await app.pressControl("20", "radio");
  await shop.captureScreen(
    "stock-adjustment.filled",
    t("shop.console.stock.adjusted")
  );
  await app.pressControl(t("shop.console.stock.directions.remove"), "radio");
  await app.fillField(t("shop.console.stock.unitCount"), "900");
  await shop.captureScreen(
    "stock-adjustment.below-zero",
    t("errors.stockBelowZero")
  );
  await app.pressControl(t("common.close"));
  await app.pressControl(t("common.discard.confirm"));
  await app.pressControl(t("shop.console.products.lowStock.label"), "radio");
  await shop.captureScreen(
    "shop-console.low-stock",
    await shop.readProductName("eggplant-seeds")
  );

  await app.pressControl(t("shop.console.sections.cities"), "tab");
  await shop.captureScreen(
    "shop-console.cities",
    t("shop.console.cities.inactive")
  );
  await app.pressControl(/^(Cairo|القاهرة)/);
  await shop.captureScreen(
    "delivery-city-editor.filled",
    t("shop.console.cities.editTitle")
  );
  await app.pressControl(t("common.close"));
  await app.pressControl(t("shop.console.cities.add"));
  await app.pressControl(t("common.save"));
  await shop.captureScreen(
    "delivery-city-editor.invalid",
    t("validation.shopNameRequired")
  );
  await app.pressControl(t("common.close"));

  await page.route(FIRESTORE_QUERY, (route) => route.fulfill({ json: [] }));
  await page.route(/:runAggregationQuery/, (route) =>
    route.fulfill({
      json: [
        { result: { aggregateFields: { aggregate_0: { integerValue: "0" } } } },
      ],
    })
  );
  await app.pressControl(t("shop.console.sections.orders"), "tab");
  await shop.captureScreen(
    "shop-console.no-orders",
    t("shop.console.orders.emptyTitle")
  );
  await app.pressControl(t("shop.console.sections.cities"), "tab");
  await shop.captureScreen(
    "shop-console.no-cities",
    t("shop.console.cities.emptyTitle")
  );
});
