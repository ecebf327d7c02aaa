import { FieldValue, type Firestore } from "firebase-admin/firestore";

import { badges } from "@gharsa/content";
import {
  badgeProgressSchema,
  findReachedBadges,
  getPublicProfilePath,
  getUserCollectionPath,
  UTC_DAY_MS,
} from "@gharsa/domain";

import { SAMPLE_SPACES } from "./sampleGarden";

/**
 * Awards the sample garden's badges as already celebrated. Call it before the
 * logs are written, or their trigger awards the badges as new.
 */
export async function seedGardenBadges(
  firestore: Firestore,
  uid: string
): Promise<void> {
  const plants = SAMPLE_SPACES.flatMap((space) => space.plants);
  const harvestAges = plants.flatMap(({ harvests = [] }) =>
    harvests.map(({ ageDays }) => ageDays)
  );
  const logAges = [
    ...plants.flatMap(({ wateringAges }) => wateringAges),
    ...harvestAges,
  ];
  const progress = badgeProgressSchema.parse({
    streak: new Set(logAges).size,
    logs: logAges.length,
    harvests: harvestAges.length,
  });
  const badgeIds = findReachedBadges(badges, progress).map(({ id }) => id);

  const batch = firestore.batch();
  for (const id of badgeIds) {
    batch.set(firestore.doc(`${getUserCollectionPath(uid, "badges")}/${id}`), {
      earnedAt: Date.now() - UTC_DAY_MS,
      isCelebrated: true,
    });
  }
  batch.set(
    firestore.doc(getPublicProfilePath(uid)),
    { badgeIds: FieldValue.arrayUnion(...badgeIds) },
    { merge: true }
  );
  await batch.commit();
}
