import { doc, writeBatch } from "firebase/firestore/lite";

import { createShopRemote } from "@/helpers/firebase/createShopRemote";
import {
  buildOrderSearchKeys,
  buildProductSearchTerms,
  getLocalDayRange,
  getOrderQueryKey,
  getProductQueryTerms,
} from "@gharsa/domain";

import { buildOrder, buildProduct } from "../domain/src/test-utils/shop";

import { OWNER_UID, setUpRulesEnvironment } from "./setUpRulesEnvironment";

const clients = setUpRulesEnvironment();
const buyerRemote = createShopRemote({ firestore: clients.owner });
const operatorRemote = createShopRemote({ firestore: clients.store });

function writeDocuments(collection, documents) {
  const batch = writeBatch(clients.server);
  for (const fields of documents) {
    batch.set(doc(clients.server, collection, fields.id), fields);
  }
  return batch.commit();
}

function writeProducts(...overrides) {
  const products = overrides.map(buildProduct).map((product) => ({
    ...product,
    searchTerms: buildProductSearchTerms([product.nameAr, product.nameEn]),
  }));
  return writeDocuments("products", products);
}

function writeOrders(...overrides) {
  const orders = overrides
    .map((fields) => buildOrder(["placed"], { userId: OWNER_UID, ...fields }))
    .map((order) => ({ ...order, searchKeys: buildOrderSearchKeys(order) }));
  return writeDocuments("orders", orders);
}

function createIds(idCount) {
  return Array.from({ length: idCount }, (_id, index) => `id-${10 + index}`);
}

async function readIds(request) {
  return (await request).map(({ id }) => id);
}

async function readTwoPages(fetchPage, filter) {
  const firstPage = await fetchPage(filter, null);
  return readIds([
    ...firstPage,
    ...(await fetchPage(filter, firstPage.at(-1))),
  ]);
}

describe("the product queries", () => {
  it("page through products with one createdAt, without gaps or repeats", async () => {
    const ids = createIds(25);
    await writeProducts(...ids.map((id) => ({ id })));

    expect(
      await readTwoPages(buyerRemote.fetchProductPage, { active: true })
    ).toEqual(ids.reverse());
  });

  it.each(["tomatoes seed", "بذور الطماطم"])(
    "page through every match of %s",
    async (query) => {
      const ids = createIds(25);
      await writeProducts(...ids.map((id) => ({ id })), {
        id: "basil",
        nameAr: "بذور ريحان",
        nameEn: "Basil seeds",
      });

      expect(
        await readTwoPages(buyerRemote.fetchProductPage, {
          active: true,
          searchTerms: getProductQueryTerms(query),
        })
      ).toEqual(ids);
    }
  );

  it.each([
    [{}, ["hidden", "pot", "tree", "seeds"]],
    [{ active: true }, ["pot", "tree", "seeds"]],
    [{ active: true, category: "pots" }, ["pot"]],
    [{ active: true, catalogPlantId: "lemon" }, ["tree"]],
    [{ active: true, isLowStock: true }, ["tree", "pot"]],
  ])("filter by %j", async (filter, expectedIds) => {
    await writeProducts(
      { id: "seeds", createdAt: 1, stock: 6 },
      { id: "tree", createdAt: 2, stock: 0, catalogPlantId: "lemon" },
      { id: "pot", createdAt: 3, stock: 5, category: "pots" },
      { id: "hidden", createdAt: 4, stock: 1, active: false }
    );

    expect(await readIds(buyerRemote.fetchProductPage(filter, null))).toEqual(
      expectedIds
    );
  });

  it("read the 30 products of a full cart", async () => {
    const ids = createIds(30);
    await writeProducts(...ids.map((id) => ({ id })));

    expect(await readIds(buyerRemote.fetchProductsById(ids))).toEqual(ids);
  });
});

describe("the order queries", () => {
  it("cannot list another user's orders", async () => {
    await expect(buyerRemote.fetchOpenOrders("bob")).rejects.toMatchObject({
      details: { code: "forbidden" },
    });
  });

  it("page through one status, oldest first", async () => {
    const ids = createIds(25).reverse();
    await writeOrders(...ids.map((id, createdAt) => ({ id, createdAt })), {
      id: "confirmed",
      status: "confirmed",
    });

    expect(
      await readTwoPages(operatorRemote.fetchOrderPage, { status: "placed" })
    ).toEqual(ids);
  });

  describe("with orders of two buyers", () => {
    beforeEach(() =>
      writeOrders(
        { id: "finished", createdAt: 1, status: "delivered" },
        { id: "open", createdAt: 2 },
        { id: "other", userId: "bob", phone: "01200000456" }
      )
    );

    it("list a buyer's own, newest first", async () => {
      expect(
        await readIds(buyerRemote.fetchOrderPage({ userId: OWNER_UID }, null))
      ).toEqual(["open", "finished"]);
    });

    it("list a buyer's open ones", async () => {
      expect(await readIds(buyerRemote.fetchOpenOrders(OWNER_UID))).toEqual([
        "open",
      ]);
    });

    it("find a local phone number by its international form", async () => {
      const searchKey = getOrderQueryKey("+٢٠ ١٢٠ ٠٠٠ ٠٤٥٦");

      expect(
        await readIds(operatorRemote.fetchOrderPage({ searchKey }, null))
      ).toEqual(["other"]);
    });

    it("count one status", async () => {
      expect(await operatorRemote.countOrders("placed")).toBe(2);
    });
  });

  it("select the delivery attempts of the operator's local day", async () => {
    const orders = [
      ["before", "delivered", "2027-05-15T23:59:59+03:00"],
      ["first", "delivered", "2027-05-16T00:00:00+03:00"],
      ["cancelled", "cancelled", "2027-05-16T12:00:00+03:00"],
      ["last", "refused", "2027-05-16T23:59:59+03:00"],
      ["after", "delivered", "2027-05-17T00:00:00+03:00"],
    ].map(([id, status, at]) => ({
      id,
      status,
      statusChangedAt: Date.parse(at),
    }));
    await writeOrders(...orders);

    const range = getLocalDayRange("2027-05-16", "Africa/Cairo");

    expect(await readIds(operatorRemote.fetchDeliveryAttempts(range))).toEqual([
      "first",
      "last",
    ]);
  });
});
