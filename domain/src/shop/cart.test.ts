import { buildProduct } from "../test-utils/shop";

import { addCartLine, reviewCart } from "./cart";

const seeds = buildProduct();

describe("addCartLine", () => {
  it("adds to the product's existing line", () => {
    expect(
      addCartLine([{ product: seeds, qty: 2 }], { product: seeds, qty: 3 })
    ).toEqual({ lines: [{ product: seeds, qty: 5 }], limit: null });
  });

  it.each([
    [100, 20, "quantity"],
    [20, 20, "quantity"],
    [7, 7, "stock"],
  ])("caps 25 units from a stock of %d at %d", (stock, qty, limit) => {
    const product = buildProduct({ stock });

    expect(addCartLine([], { product, qty: 25 })).toEqual({
      lines: [{ product, qty }],
      limit,
    });
  });

  it.each([
    [{ stock: 0 }, "stock"],
    [{ active: false }, "stock"],
    [{ currency: "JOD" }, "currency"],
  ])("leaves out a product with %j", (overrides, limit) => {
    const lines = [{ product: seeds, qty: 1 }];
    const product = buildProduct({ id: "other", ...overrides });

    expect(addCartLine(lines, { product, qty: 1 })).toEqual({ lines, limit });
  });

  describe("with 30 lines", () => {
    const lines = Array.from({ length: 30 }, (_line, index) => ({
      product: buildProduct({ id: `product-${index}` }),
      qty: 1,
    }));

    it("leaves out another product", () => {
      expect(addCartLine(lines, { product: seeds, qty: 1 })).toEqual({
        lines,
        limit: "lineCount",
      });
    });

    it("still adds to one of them", () => {
      expect(addCartLine(lines, lines[0]).lines[0].qty).toBe(2);
    });
  });
});

describe("reviewCart", () => {
  const savedLines = [{ product: seeds, qty: 4 }];

  it("reports nothing for a renamed product", () => {
    const product = { ...seeds, nameEn: "Cherry tomato seeds" };

    expect(reviewCart(savedLines, [product])).toEqual({
      lines: [{ product, qty: 4 }],
      changes: [],
    });
  });

  it("reports a changed price with the previous one", () => {
    const product = { ...seeds, priceMinor: 6000 };

    expect(reviewCart(savedLines, [product]).changes).toEqual([
      { kind: "priceChanged", product, previousPriceMinor: 5000 },
    ]);
  });

  it("lowers a quantity to the stock", () => {
    const product = { ...seeds, stock: 3 };

    expect(reviewCart(savedLines, [product])).toEqual({
      lines: [{ product, qty: 3 }],
      changes: [{ kind: "stockReduced", product }],
    });
  });

  it.each([
    [{ stock: 0 }, "soldOut"],
    [{ active: false }, "unavailable"],
    [{ currency: "JOD" }, "unavailable"],
    [{ id: "other" }, "unavailable"],
  ])("drops the line after the change %j", (overrides, kind) => {
    expect(reviewCart(savedLines, [{ ...seeds, ...overrides }])).toMatchObject({
      lines: [],
      changes: [{ kind }],
    });
  });
});
