import { randomUUID } from "node:crypto";

import { productFieldsSchema } from "@gharsa/domain";

import { CAIRO_DELIVERY } from "../../../domain/src/test-utils/shop";
import { getErrorDetails } from "../../support/createTestServer";

import { setUpShop } from "./setUpShop";

const shop = setUpShop();

async function createProduct() {
  return productFieldsSchema.parse(await shop.saveProduct());
}

function saveProduct(product, expected) {
  return shop.callAsOperator("saveProduct", {
    ...product,
    initialStock: 0,
    expected,
  });
}

async function createCity() {
  const id = randomUUID();
  const city = { ...CAIRO_DELIVERY, id, nameAr: id, nameEn: id };
  await saveCity(city, null);
  return city;
}

function saveCity(city, expected) {
  return shop.callAsOperator("saveDeliveryCity", { ...city, expected });
}

describe.each([
  {
    collection: "products",
    createRecord: createProduct,
    saveRecord: saveProduct,
  },
  {
    collection: "deliveryCities",
    createRecord: createCity,
    saveRecord: saveCity,
  },
])("an edit in $collection", ({ collection, createRecord, saveRecord }) => {
  let original;
  let firstEdit;
  let secondEdit;

  beforeEach(async () => {
    original = await createRecord();
    firstEdit = { ...original, active: false };
    secondEdit = { ...original, currency: "JOD" };
  });

  it("is refused over a newer edit, which the error holds", async () => {
    await saveRecord(firstEdit, original);

    expect(await getErrorDetails(saveRecord(secondEdit, original))).toEqual({
      code: "editConflict",
      current: firstEdit,
    });
  });

  it("is applied for only one of two simultaneous callers", async () => {
    const results = await Promise.allSettled([
      saveRecord(firstEdit, original),
      saveRecord(secondEdit, original),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual([
      "fulfilled",
      "rejected",
    ]);
  });

  it("can be retried after it was applied", async () => {
    await saveRecord(firstEdit, original);

    expect(await saveRecord(firstEdit, original)).toBeNull();
  });

  it("is refused over a stored record without expected", async () => {
    expect(await getErrorDetails(saveRecord(firstEdit, undefined))).toEqual({
      code: "editConflict",
      current: original,
    });
  });
});

it("does not treat a stock change as a conflict", async () => {
  const product = await createProduct();
  await shop.callAsOperator("adjustStock", {
    adjustmentId: randomUUID(),
    productId: product.id,
    delta: -1,
  });

  expect(await saveProduct({ ...product, active: false }, product)).toBeNull();
});
