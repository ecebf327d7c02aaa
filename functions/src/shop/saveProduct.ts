import type { Firestore } from "firebase-admin/firestore";

import {
  buildProductSearchTerms,
  getCatalogPlantPath,
  productFieldsSchema,
  productSchema,
  type ShopRequest,
} from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";
import { resolveCatalogPlant } from "../catalog/resolveCatalogPlant";
import { enforceNoEditConflict } from "../documents/enforceNoEditConflict";
import { parseDocument } from "../documents/parseDocument";
import { replaceStaffMedia } from "../media/mediaStorage";

import { getProductRef, type ShopDependencies } from "./shopDocuments";

/** Lets a regional name, such as بندورة, find the tomato's products. */
async function readPlantNames(
  firestore: Firestore,
  catalogPlantId: string
): Promise<string[]> {
  const plant = resolveCatalogPlant(
    await firestore.doc(getCatalogPlantPath(catalogPlantId)).get()
  );
  return plant
    ? [plant.nameAr, plant.nameEn, ...plant.synonymsAr, ...plant.synonymsEn]
    : [];
}

export async function saveProduct(
  { firestore, getCurrentTime }: ShopDependencies,
  { initialStock, expected, ...fields }: ShopRequest<"saveProduct">,
  operatorId: string
): Promise<null> {
  const productRef = getProductRef(firestore, fields.id);
  const plantNames = fields.catalogPlantId
    ? await readPlantNames(firestore, fields.catalogPlantId)
    : [];

  await firestore.runTransaction(async (transaction) => {
    const storedProduct = parseDocument(
      await transaction.get(productRef),
      productSchema
    );
    if (storedProduct) {
      // The schema strips `stock`, so a sale is not a conflict.
      enforceNoEditConflict(productFieldsSchema.parse(storedProduct), {
        content: fields,
        expected,
      });
    }
    const hasAllPhotos = await replaceStaffMedia(transaction, productRef, {
      previousUrls: storedProduct?.photos ?? [],
      urls: fields.photos,
      uploaderUid: operatorId,
    });
    if (!hasAllPhotos) {
      throw createCallableError(
        { code: "productPhotoMissing" },
        "Each new URL in photos must be an unused upload of the caller."
      );
    }
    transaction.set(productRef, {
      ...fields,
      stock: storedProduct?.stock ?? initialStock,
      createdAt: storedProduct?.createdAt ?? getCurrentTime(),
      searchTerms: buildProductSearchTerms([
        fields.nameAr,
        fields.nameEn,
        ...plantNames,
      ]),
    });
  });
  return null;
}
