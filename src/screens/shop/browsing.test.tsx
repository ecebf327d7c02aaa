import { screen } from "@testing-library/react-native";

import { fillField, pressControl, pullToRefresh } from "@/test-utils";
import {
  buildProduct,
  CLAY_POT,
  createFailingCallable,
  queryButton,
  renderShop,
  TOMATO_SEEDS,
} from "@/test-utils/shopFixtures";

describe("the product grid", () => {
  it("filters by category", async () => {
    await renderShop();

    await pressControl("Pots", "radio");

    expect(screen.getByText("Clay pot")).toBeOnTheScreen();
    expect(screen.queryByText("Tomato seeds")).not.toBeOnTheScreen();
  });

  it("loads a second page when the end of the first is in view", async () => {
    const firstPage = Array.from({ length: 20 }, (_product, index) =>
      buildProduct({ id: `product-${index}` })
    );

    await renderShop({ products: [...firstPage, CLAY_POT] });

    expect(await screen.findByText("Clay pot")).toBeOnTheScreen();
  });

  it("marks a low stock", async () => {
    await renderShop();

    expect(queryButton("Clay pot")).toHaveTextContent(/Only 2 left/);
  });

  it("cannot add a sold-out product", async () => {
    await renderShop({ products: [{ ...CLAY_POT, stock: 0 }] });

    expect(screen.getByText("Sold out")).toBeOnTheScreen();
    expect(queryButton("Add Clay pot to cart")).not.toBeOnTheScreen();
  });

  it("hides an inactive product", async () => {
    await renderShop({ products: [{ ...CLAY_POT, active: false }] });

    expect(screen.getByText("Nothing on this shelf yet")).toBeOnTheScreen();
  });

  it("offers every product from an empty category", async () => {
    await renderShop();
    await pressControl("Plants", "radio");

    await pressControl("Show all");

    expect(screen.getByText("Tomato seeds")).toBeOnTheScreen();
  });

  it("clears a search without results", async () => {
    await renderShop();
    await fillField("Search seeds, plants and pots", "tractor");
    await screen.findByText("Nothing for “tractor”");

    await pressControl("Show all");

    expect(screen.getByText("Tomato seeds")).toBeOnTheScreen();
  });

  it("widens a search without results in its category", async () => {
    await renderShop();
    await pressControl("Pots", "radio");
    await fillField("Search seeds, plants and pots", "tomato");
    await screen.findByText("Nothing for “tomato” in Pots");

    await pressControl("Search the whole store");

    expect(screen.getByText("Tomato seeds")).toBeOnTheScreen();
    expect(screen.queryByText("Clay pot")).not.toBeOnTheScreen();
  });

  it("retries a failed load", async () => {
    const { services } = await renderShop();
    jest
      .spyOn(services.backend.shopRemote, "fetchProductPage")
      .mockImplementationOnce(createFailingCallable({ code: "unreachable" }));
    await pressControl("Pots", "radio");

    await pressControl("Retry");

    expect(screen.getByText("Clay pot")).toBeOnTheScreen();
  });
});

describe("a product page", () => {
  it("shows the gallery and the description", async () => {
    const photos = ["/serveMedia/first", "/serveMedia/second"];
    await renderShop({ products: [{ ...TOMATO_SEEDS, photos }] });

    await pressControl("Tomato seeds");

    expect(screen.getByText("1 of 2")).toBeOnTheScreen();
    expect(screen.getByText("About 40 seeds.")).toBeOnTheScreen();
  });

  it("warns that its plant harms pets", async () => {
    await renderShop();

    await pressControl("Tomato seeds");

    expect(screen.getByRole("note")).toHaveTextContent(
      /Cats and dogs.*harmful/
    );
  });

  it("says when seeds can be sown", async () => {
    await renderShop();

    await pressControl("Tomato seeds");

    expect(screen.getByText("Next sowing in August")).toBeOnTheScreen();
  });

  it("quotes no delivery to a city that uses another currency", async () => {
    await renderShop({ products: [{ ...TOMATO_SEEDS, currency: "JOD" }] });

    await pressControl("Tomato seeds");

    expect(screen.queryByText(/^Delivery to Cairo/)).not.toBeOnTheScreen();
  });

  it("adds the chosen quantity", async () => {
    await renderShop();
    await pressControl("Tomato seeds");
    await pressControl("Increase");

    await pressControl("Add to cart");

    expect(screen.getByText("2 in your cart")).toBeOnTheScreen();
  });

  it("offers no more than the stock less the cart's quantity", async () => {
    await renderShop({ products: [{ ...TOMATO_SEEDS, stock: 2 }] });
    await pressControl("Tomato seeds");

    await pressControl("Add to cart");

    expect(queryButton("Increase")).toBeDisabled();
  });

  it("lowers the chosen quantity to a reduced stock", async () => {
    const { data } = await renderShop();
    await pressControl("Tomato seeds");
    await pressControl("Increase");
    data.products = [{ ...TOMATO_SEEDS, stock: 1 }];

    await pullToRefresh();

    expect(screen.getByText("1")).toBeOnTheScreen();
  });

  it("opens the plant's guide, which lists only that plant's products", async () => {
    await renderShop();
    await pressControl("Tomato seeds");

    await pressControl("Read the care guide");

    expect(screen.getByText("Seeds and seedlings")).toBeOnTheScreen();
    expect(screen.getAllByRole("button", { name: /to cart$/ })).toEqual([
      queryButton("Add Tomato seeds to cart"),
    ]);
  });

  it("says that a product was withdrawn after the grid loaded", async () => {
    const { data } = await renderShop();
    data.products = [{ ...TOMATO_SEEDS, active: false }];

    await pressControl("Tomato seeds");

    expect(
      screen.getByText("This product is no longer sold.")
    ).toBeOnTheScreen();
  });
});
