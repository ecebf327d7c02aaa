import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { promisify } from "node:util";

import { catalogPlants } from "@gharsa/content";
import { getProductQueryTerms } from "@gharsa/domain";

import { CAIRO_DELIVERY } from "../../../domain/src/test-utils/shop";
import {
  deleteUserMedia,
  readMedia,
  saveMedia,
} from "../../../functions/src/media/mediaStorage";
import { writeRoleClaim } from "../../../scripts/admin/writeRoleClaim";
import { getErrorDetails } from "../../support/createTestServer";

import { OPERATOR_UID, setUpShop } from "./setUpShop";

const shop = setUpShop();

function adjustStock({ id }, delta, adjustmentId = randomUUID()) {
  const request = { adjustmentId, productId: id, delta };
  return shop.callAsOperator("adjustStock", request);
}

describe("adjustStock", () => {
  let product;

  beforeEach(async () => {
    product = await shop.saveProduct({ stock: 10 });
  });

  it("adds 5 to a stock of 10 from which 2 were confirmed, giving 13", async () => {
    await shop.advanceOrder(await shop.placeOrder([[product, 2]]), "confirmed");

    expect(await adjustStock(product, 5)).toEqual({ stock: 13 });
  });

  it("applies a retried adjustment once", async () => {
    const adjustmentId = randomUUID();
    await adjustStock(product, 5, adjustmentId);

    expect(await adjustStock(product, 5, adjustmentId)).toEqual({ stock: 15 });
  });

  it("refuses a used adjustmentId with another delta", async () => {
    const adjustmentId = randomUUID();
    await adjustStock(product, 5, adjustmentId);

    expect(
      await getErrorDetails(adjustStock(product, 7, adjustmentId))
    ).toEqual({ code: "adjustmentIdUsed" });
  });

  it("refuses to remove more than the stock", async () => {
    expect(await getErrorDetails(adjustStock(product, -11))).toEqual({
      code: "stockBelowZero",
    });
  });
});

describe("saveProduct", () => {
  function uploadPhoto(ownerUid = OPERATOR_UID) {
    const bytes = Buffer.from("photo");
    return saveMedia(
      shop.getServer().firestore,
      { full: bytes, thumbnail: bytes },
      { ownerUid, documentPath: null, unreferencedSince: 0 }
    );
  }

  function readPhoto(url) {
    return readMedia(shop.getServer().firestore, { url, variant: "full" });
  }

  it("leaves the stock of an existing product alone", async () => {
    const product = await shop.saveProduct({ stock: 10 });
    await adjustStock(product, -2);

    await shop.saveProduct({ ...product, nameEn: "Renamed" });

    expect(await shop.readDocument(`products/${product.id}`)).toMatchObject({
      nameEn: "Renamed",
      stock: 8,
    });
  });

  it("indexes the regional names of its catalogue plant", async () => {
    const tomato = catalogPlants.find(({ id }) => id === "tomato");
    await shop.getServer().firestore.doc("catalogPlants/tomato").set(tomato);

    const { id } = await shop.saveProduct({ catalogPlantId: "tomato" });

    const { searchTerms } = await shop.readDocument(`products/${id}`);
    expect(searchTerms).toHaveProperty(getProductQueryTerms("بندورة"));
  });

  it("keeps its photo when the request is retried", async () => {
    const product = await shop.saveProduct({ photos: [await uploadPhoto()] });

    await shop.saveProduct(product);

    expect(await readPhoto(product.photos[0])).not.toBeNull();
  });

  it("keeps its photo when the uploader's media is deleted", async () => {
    const url = await uploadPhoto();
    await shop.saveProduct({ photos: [url] });

    await deleteUserMedia(shop.getServer().firestore, OPERATOR_UID);

    expect(await readPhoto(url)).not.toBeNull();
  });

  it("deletes a photo that was removed", async () => {
    const product = await shop.saveProduct({ photos: [await uploadPhoto()] });

    await shop.saveProduct({ ...product, photos: [] });

    expect(await readPhoto(product.photos[0])).toBeNull();
  });

  it("refuses another user's photo", async () => {
    const photos = [await uploadPhoto("gardener")];

    expect(await getErrorDetails(shop.saveProduct({ photos }))).toEqual({
      code: "productPhotoMissing",
    });
  });
});

describe("saveDeliveryCity", () => {
  const giza = {
    ...CAIRO_DELIVERY,
    id: "giza",
    nameAr: "الجيزة",
    nameEn: "Giza",
  };

  it("changes a city's fee", async () => {
    await shop.callAsOperator("saveDeliveryCity", giza);

    await shop.callAsOperator("saveDeliveryCity", { ...giza, feeMinor: 0 });

    expect((await shop.readDocument("deliveryCities/giza")).feeMinor).toBe(0);
  });

  it("refuses a second city with another spelling of a name", async () => {
    const city = { ...giza, nameAr: "قاهره" };

    expect(
      await getErrorDetails(shop.callAsOperator("saveDeliveryCity", city))
    ).toEqual({ code: "cityNameTaken" });
  });
});

describe.each([null, "moderator", "editor"])("the role %s", (role) => {
  it.each([
    "updateOrderStatus",
    "saveProduct",
    "adjustStock",
    "saveDeliveryCity",
  ])("cannot call %s", async (name) => {
    const { uid } = await shop.createUser(role);

    expect(await getErrorDetails(shop.callAsUser(uid, name, {}))).toEqual({
      code: "forbidden",
    });
  });
});

describe("admin:set-role", () => {
  function runSetRole(email, role) {
    return promisify(execFile)(
      process.execPath,
      [
        require.resolve("tsx/cli"),
        require.resolve("../../../scripts/admin/setRole"),
        ...["--project", shop.getProjectId(), "--email", email, "--role", role],
      ],
      { env: process.env }
    );
  }

  function saveCityAs(uid) {
    const call = shop.callAsUser(uid, "saveDeliveryCity", CAIRO_DELIVERY);
    return getErrorDetails(call);
  }

  it("grants a role to an address typed in upper case", async () => {
    const { uid, email } = await shop.createUser(null);

    await runSetRole(email.toUpperCase(), "store");

    expect(await saveCityAs(uid)).toBeNull();
  });

  it("revokes a role, and the operator's next call is refused", async () => {
    const { uid, email } = await shop.createUser("store");

    await runSetRole(email, "none");

    expect(await saveCityAs(uid)).toEqual({ code: "forbidden" });
  });

  it("prints its usage for an unknown role", async () => {
    await expect(runSetRole("a@example.com", "admin")).rejects.toMatchObject({
      code: 2,
      stderr: expect.stringContaining("--role store|moderator|editor|none"),
    });
  });

  it("keeps the account's other claims", async () => {
    const { auth } = shop.getServer();
    const { uid, email } = await shop.createUser(null);
    await auth.setCustomUserClaims(uid, { role: "store", isTester: true });

    await writeRoleClaim(auth, email, null);

    expect((await auth.getUser(uid)).customClaims).toEqual({ isTester: true });
  });

  it("refuses an address without an account", async () => {
    await expect(
      writeRoleClaim(shop.getServer().auth, "nobody@example.com", "store")
    ).rejects.toThrow("No account has the address nobody@example.com.");
  });

  it("refuses an unverified address", async () => {
    const { auth } = shop.getServer();
    await auth.createUser({ email: "unverified@example.com" });

    await expect(
      writeRoleClaim(auth, "unverified@example.com", "store")
    ).rejects.toThrow("is not verified");
  });
});
