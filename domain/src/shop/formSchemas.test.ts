import { getFieldErrors } from "../test-utils/getFieldErrors";
import { buildProduct, DELIVERY_DETAILS } from "../test-utils/shop";

import {
  createCheckoutFormSchema,
  productFormSchema,
  stockFormSchema,
} from "./formSchemas";

describe("the checkout form", () => {
  const schema = createCheckoutFormSchema(["cairo"]);

  it.each([
    ["٠١٠١٢٣٤٥٦٧٨", "01012345678"],
    ["+20 (101) 234-5678", "+201012345678"],
  ])("normalizes the phone number %s", (phone, expectedPhone) => {
    expect(schema.parse({ ...DELIVERY_DETAILS, phone }).phone).toBe(
      expectedPhone
    );
  });

  it.each([
    ["name", "shopNameRequired", "   "],
    ["name", "shopNameTooLong", "a".repeat(61)],
    ["phone", "phoneInvalid", "1234567"],
    ["cityId", "deliveryCityRequired", "aswan"],
    ["address", "addressRequired", "\u200F\n"],
    ["address", "addressTooLong", "a".repeat(301)],
    ["notes", "orderNotesTooLong", "a".repeat(301)],
  ])("reports on %s: %s", (field, message, text) => {
    expect(
      getFieldErrors(schema, { ...DELIVERY_DETAILS, [field]: text })
    ).toEqual({ [field]: message });
  });
});

describe("the product form", () => {
  const input = { ...buildProduct(), amount: "25", initialStock: "10" };

  it("converts typed numbers to minor units and a count", () => {
    expect(
      productFormSchema.parse({ ...input, amount: "٢٥٫٥", initialStock: "١٢" })
    ).toMatchObject({ priceMinor: 2550, initialStock: 12 });
  });

  it("reports every invalid field at once", () => {
    expect(
      getFieldErrors(productFormSchema, {
        ...input,
        nameAr: " ",
        amount: "0",
        initialStock: "1.000",
      })
    ).toEqual({
      nameAr: "shopNameRequired",
      amount: "priceZero",
      initialStock: "unitCountInvalid",
    });
  });

  it("unlinks the catalogue plant of a pot", () => {
    expect(
      productFormSchema.parse({ ...input, category: "pots" }).catalogPlantId
    ).toBeNull();
  });
});

it("the stock form makes a removal a negative delta", () => {
  expect(
    stockFormSchema.parse({ direction: "remove", unitCount: "3" })
  ).toEqual({ delta: -3 });
});
