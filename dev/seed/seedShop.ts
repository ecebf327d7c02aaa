import type { Firestore } from "firebase-admin/firestore";

import { COLLECTION_PATHS, UTC_DAY_MS } from "@gharsa/domain";

import { encodePhoto } from "../../functions/src/media/encodePhoto";
import { saveMedia } from "../../functions/src/media/mediaStorage";
import { saveDeliveryCity } from "../../functions/src/shop/saveDeliveryCity";
import { saveProduct } from "../../functions/src/shop/saveProduct";
import {
  getOrderRef,
  getProductRef,
} from "../../functions/src/shop/shopDocuments";

import type { AdminClient } from "./connectAdmin";
import { SAMPLE_ORDERS } from "./sampleOrders";
import { SAMPLE_POTTED_PLANTS } from "./sampleProducts/plants";
import { SAMPLE_POTS } from "./sampleProducts/pots";
import { SAMPLE_SEEDS } from "./sampleProducts/seeds";
import type { SampleProduct } from "./sampleProducts/types";
import { SAMPLE_OPERATOR, seedOrder } from "./seedOrder";

const SAMPLE_CITIES = [
  { id: "cairo", nameAr: "القاهرة", nameEn: "Cairo", feeMinor: 3000 },
  { id: "giza", nameAr: "الجيزة", nameEn: "Giza", feeMinor: 3500 },
  {
    id: "alexandria",
    nameAr: "الإسكندرية",
    nameEn: "Alexandria",
    feeMinor: 6000,
  },
  {
    id: "mansoura",
    nameAr: "المنصورة",
    nameEn: "Mansoura",
    feeMinor: 5500,
    active: false,
  },
];

async function seedProduct(
  firestore: Firestore,
  { drawPictures, ...fields }: SampleProduct,
  createdAt: number
): Promise<void> {
  if ((await getProductRef(firestore, fields.id).get()).exists) return;

  const photos = await Promise.all(
    drawPictures().map(async (file) =>
      saveMedia(firestore, await encodePhoto(await file), {
        ownerUid: SAMPLE_OPERATOR.uid,
        documentPath: null,
        unreferencedSince: Date.now(),
      })
    )
  );
  await saveProduct(
    { firestore, getCurrentTime: () => createdAt },
    { ...fields, photos, currency: "EGP", active: true, expected: null },
    SAMPLE_OPERATOR.uid
  );
}

/** Leaves the cities, products and orders that exist as they are. */
export async function seedShop({ firestore }: AdminClient): Promise<void> {
  for (const city of SAMPLE_CITIES) {
    const cityRef = firestore
      .collection(COLLECTION_PATHS.deliveryCities)
      .doc(city.id);
    if ((await cityRef.get()).exists) continue;
    await saveDeliveryCity(
      { firestore, getCurrentTime: Date.now },
      { currency: "EGP", active: true, ...city, expected: null }
    );
  }

  // The grid shows the newest first, so these dates interleave the categories.
  const now = Date.now();
  await Promise.all(
    [SAMPLE_SEEDS, SAMPLE_POTTED_PLANTS, SAMPLE_POTS].flatMap(
      (products, categoryIndex) =>
        products.map((product, index) =>
          seedProduct(
            firestore,
            product,
            now - index * UTC_DAY_MS - categoryIndex
          )
        )
    )
  );

  for (const [index, order] of SAMPLE_ORDERS.entries()) {
    const orderId = `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`;
    if (!(await getOrderRef(firestore, orderId).get()).exists) {
      await seedOrder(firestore, orderId, order);
    }
  }
}
