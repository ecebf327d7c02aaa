import {
  COLLECTION_PATHS,
  deliveryCitySchema,
  hasSameCityName,
  type ShopRequest,
} from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";
import { enforceNoEditConflict } from "../documents/enforceNoEditConflict";

import type { ShopDependencies } from "./shopDocuments";

export async function saveDeliveryCity(
  { firestore }: ShopDependencies,
  { expected, ...city }: ShopRequest<"saveDeliveryCity">
): Promise<null> {
  const citiesRef = firestore.collection(COLLECTION_PATHS.deliveryCities);

  await firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(citiesRef);
    const storedCities = docs.map((snapshot) =>
      deliveryCitySchema.parse(snapshot.data())
    );
    const storedCity = storedCities.find(({ id }) => id === city.id);
    enforceNoEditConflict(storedCity ?? null, { content: city, expected });
    // Otherwise the buyer could choose between two fees for one city.
    const duplicate = storedCities.find(
      (other) => other.id !== city.id && hasSameCityName(other, city)
    );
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
