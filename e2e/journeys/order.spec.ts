import { connectAdmin } from "../../dev/seed/connectAdmin";
import { seedShop } from "../../dev/seed/seedShop";
import { expect, test } from "../support/test";

test("an order goes from the product grid to delivered", async ({
  app,
  page,
}) => {
  await seedShop(connectAdmin());
  const buyer = await app.openSignedIn();
  const operator = await app.createAccount({ role: "store" });

  const orderNumber = await test.step("the buyer places it", async () => {
    await app.pressControl("Store", "tab");
    await app.pressControl("Tomato seeds");
    await app.pressControl("Increase");
    await app.pressControl("Add to cart");
    await app.pressControl("View cart");
    await app.pressControl("Check out");
    await app.fillField("Phone", "٠١٠١٢٣٤٥٦٧٨");
    await app.fillField("Address", "12 Road 9, Maadi");
    const response = page.waitForResponse("**/placeOrder");
    await app.pressControl("Place order");

    const { number } = (await (await response).json()).result;
    await expect(app.getText(`#${number}`)).toBeVisible();
    await expect(app.getText("100.00 EGP")).toBeVisible();
    return number;
  });

  await test.step("the operator delivers it", async () => {
    await app.switchAccount(operator);
    await app.pressControl("Profile");
    await app.pressControl("Store console");
    await app.fillField("Order number or phone", orderNumber);
    await expect(app.getText("Cash collected today")).toBeHidden();
    await app.pressControl(new RegExp(`#${orderNumber}`));
    await app.pressControl("Confirm order");
    await app.pressControl("Send out for delivery");
    await app.pressControl("Mark as delivered");
    await app.pressControl("Record delivery");

    await expect(page.getByLabel("Paid in cash: 100.00 EGP")).toBeVisible();
  });

  await test.step("the buyer sees it delivered", async () => {
    await app.switchAccount(buyer);
    await app.pressControl("Store", "tab");
    await app.pressControl("My orders");
    await app.pressControl(new RegExp(`#${orderNumber}`));

    await expect(app.getText("Your order was delivered")).toBeVisible();
    await expect(app.getControl("Add to garden: Tomato seeds")).toBeVisible();
  });
});
