import { HOUR_MS } from "@gharsa/domain";

import { createAccountFunctions } from "../../../functions/src/account/createAccountFunctions";
import {
  getErrorDetails,
  runCallable,
  SCHEDULED_EVENT,
} from "../../support/createTestServer";
import { setUpShop } from "../shop/setUpShop";

jest.mock("firebase-functions/logger");

const shop = setUpShop();
let uid: string;

beforeEach(async () => {
  ({ uid } = await shop.createUser(null));
  await shop.getServer().firestore.doc(`users/${uid}`).set({ language: "ar" });
});
afterEach(() => jest.restoreAllMocks());

function requestDeletion() {
  const { deleteUserAccount } = createAccountFunctions(shop.getServer());
  return runCallable(deleteUserAccount, {}, { uid });
}

async function interruptDeletion() {
  jest
    .spyOn(shop.getServer().firestore, "recursiveDelete")
    .mockRejectedValueOnce(new Error("Interrupted"));
  await expect(requestDeletion()).rejects.toThrow("Interrupted");
}

function runSweep() {
  shop.getServer().advanceClock(HOUR_MS);
  return createAccountFunctions(shop.getServer()).finishAccountDeletions.run(
    SCHEDULED_EVENT
  );
}

async function hasAuthUser() {
  return (await shop.getServer().auth.getUsers([{ uid }])).users.length > 0;
}

async function createOrder(...statuses: string[]) {
  const product = await shop.saveProduct({ stock: 5 });
  const order = await shop.placeOrder([[product, 2]], { uid });
  return { product, order: await shop.advanceOrder(order, ...statuses) };
}

describe("orders", () => {
  it("cancels a placed order", async () => {
    const { order } = await createOrder();

    await requestDeletion();

    expect(await shop.readStatus(order)).toBe("cancelled");
  });

  it("returns a confirmed order's stock once, however often it runs", async () => {
    const { product } = await createOrder("confirmed");

    await interruptDeletion();
    await requestDeletion();

    expect(await shop.readStock(product)).toBe(5);
  });

  it("refuses, and changes nothing, while an order is out for delivery", async () => {
    await createOrder("confirmed", "out_for_delivery");
    const { order: placedOrder } = await createOrder();

    expect(await getErrorDetails(requestDeletion())).toEqual({
      code: "orderOutForDelivery",
    });
    expect(await shop.readDocument(`deletedUsers/${uid}`)).toBeUndefined();
    expect(await shop.readStatus(placedOrder)).toBe("placed");
  });

  it("keeps the address of an order dispatched as the deletion began, until it arrives", async () => {
    const { order } = await createOrder("confirmed", "out_for_delivery");
    await shop
      .getServer()
      .firestore.doc(`deletedUsers/${uid}`)
      .set({ sweepAt: 0 });
    const readAddress = async () =>
      (await shop.readDocument(`orders/${order.id}`)).address;

    await runSweep();
    expect(await readAddress()).toBe(order.address);

    await shop.advanceOrder(order, "delivered");
    await runSweep();
    expect(await readAddress()).toBe("");
  });
});

describe("an interrupted deletion", () => {
  beforeEach(interruptDeletion);

  it("keeps the Auth user", async () => {
    expect(await hasAuthUser()).toBe(true);
  });

  it("already refuses other callables", async () => {
    expect(await getErrorDetails(createOrder())).toEqual({ code: "forbidden" });
  });

  it("is finished by the scheduled function", async () => {
    await runSweep();

    expect(await shop.readDocument(`users/${uid}`)).toBeUndefined();
    expect(await hasAuthUser()).toBe(false);
  });
});

describe("a finished deletion", () => {
  beforeEach(requestDeletion);

  it("succeeds again", async () => {
    expect(await requestDeletion()).toBeNull();
  });

  it("loses, at the sweep, a photo whose upload was in flight", async () => {
    const path = `media/${"a".repeat(32)}`;
    await shop.getServer().firestore.doc(path).set({ ownerUid: uid });

    await runSweep();

    expect(await shop.readDocument(path)).toBeUndefined();
  });

  it("is not due again after its sweep", async () => {
    await runSweep();

    expect(await shop.readDocument(`deletedUsers/${uid}`)).toEqual({
      deletedAt: expect.any(Number),
      sweepAt: null,
    });
  });
});

it("deletes matches beyond the first page", async () => {
  const follows = shop.getServer().firestore.collection("follows");
  await Promise.all(
    Array.from({ length: 60 }, () => follows.add({ followeeId: uid }))
  );

  await requestDeletion();

  expect((await follows.get()).size).toBe(0);
});
