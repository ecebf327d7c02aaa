import {
  COLLECTION_PATHS,
  type DeliveryCity,
  deliveryCitySchema,
  hasSameCityName,
} from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";

import type { ShopDependencies } from "./shopDocuments";

export async function saveDeliveryCity(
  { firestore }: ShopDependencies,
  city: DeliveryCity
): Promise<null> {
  const citiesRef = firestore.collection(COLLECTION_PATHS.deliveryCities);

  await firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(citiesRef);
    // Otherwise the buyer could choose between two fees for one city.
    const duplicate = docs
      .map((snapshot) => deliveryCitySchema.parse(snapshot.data()))
      .find((other) => other.id !== city.id && hasSameCityName(other, city));
    if (duplicate) {
      throw createCallableError(
        { code: "cityNameTaken" },
        `Delivery city ${duplicate.id} has the same nameAr or nameEn.`
      );
    }
    transaction.set(citiesRef.doc(city.id), city);
  });
  return null;
}
