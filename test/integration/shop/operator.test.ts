import { randomUUID } from "node:crypto";

import { catalogPlants } from "@gharsa/content";
import { getProductQueryTerms } from "@gharsa/domain";

import { CAIRO_DELIVERY } from "../../../domain/src/test-utils/shop";
import { deleteUserMedia } from "../../../functions/src/media/mediaStorage";
import { getErrorDetails } from "../../support/createTestServer";
import { isPhotoStored, storePhoto } from "../../support/storedPhotos";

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
    return storePhoto(shop.getServer().firestore, ownerUid);
  }

  function isStored(url) {
    return isPhotoStored(shop.getServer().firestore, url);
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

    expect(await isStored(product.photos[0])).toBe(true);
  });

  it("keeps its photo when the uploader's media is deleted", async () => {
    const url = await uploadPhoto();
    await shop.saveProduct({ photos: [url] });

    await deleteUserMedia(shop.getServer().firestore, OPERATOR_UID);

    expect(await isStored(url)).toBe(true);
  });

  it("deletes a photo that was removed", async () => {
    const product = await shop.saveProduct({ photos: [await uploadPhoto()] });

    await shop.saveProduct({ ...product, photos: [] });

    expect(await isStored(product.photos[0])).toBe(false);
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

    await shop.callAsOperator("saveDeliveryCity", {
      ...giza,
      feeMinor: 0,
      expected: giza,
    });

    expect((await shop.readDocument("deliveryCities/giza")).feeMinor).toBe(0);
  });

  it("refuses a second city with another spelling of a name", async () => {
    const city = {
      ...CAIRO_DELIVERY,
      id: "qahira",
      nameAr: "قاهره",
      nameEn: "Qahira",
    };

    expect(
      await getErrorDetails(shop.callAsOperator("saveDeliveryCity", city))
    ).toEqual({ code: "cityNameTaken" });
  });
});
