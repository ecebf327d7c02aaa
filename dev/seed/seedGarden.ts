import { randomUUID } from "node:crypto";

import { FieldValue, type Firestore } from "firebase-admin/firestore";

import type { GardenRecords } from "@/helpers/database/types";
import {
  addDays,
  getInstant,
  getLocalDate,
  getUserCollectionPath,
  type Language,
} from "@gharsa/domain";

import {
  SAMPLE_SPACES,
  type SampleGrowthEntry,
  type SamplePlant,
} from "./sampleGarden";
import { SEED_TIME_ZONE } from "./seedAccount";
import { seedGardenBadges } from "./seedGardenBadges";
import { seedTomatoPhoto } from "./seedTomatoPhoto";

const GARDEN_AGE_DAYS = 46;

type AddDocument = <Collection extends keyof GardenRecords>(
  collection: Collection,
  fields: Omit<GardenRecords[Collection], "id">
) => string;

function getPastMorning(ageDays: number): { at: number; localDate: string } {
  const localDate = addDays(getLocalDate(Date.now(), SEED_TIME_ZONE), -ageDays);
  return {
    at: getInstant({
      date: localDate,
      hour: 8,
      minute: 10 + ageDays,
      timeZone: SEED_TIME_ZONE,
    }),
    localDate,
  };
}

function addHistory(
  addDocument: AddDocument,
  userPlantId: string,
  { wateringAges, harvests = [] }: SamplePlant
): void {
  const logFields = {
    userPlantId,
    earliestDueDate: null,
    quantity: null,
    unit: null,
    note: null,
  };
  for (const ageDays of wateringAges) {
    addDocument("careLogs", {
      ...logFields,
      ...getPastMorning(ageDays),
      type: "water",
    });
  }
  for (const { ageDays, grams } of harvests) {
    addDocument("careLogs", {
      ...logFields,
      ...getPastMorning(ageDays),
      type: "harvest",
      quantity: grams,
      unit: "g",
    });
  }
}

/** Gives the account a garden that has been cared for over several weeks. */
export async function seedGarden(
  firestore: Firestore,
  uid: string,
  language: Language
): Promise<void> {
  const batch = firestore.batch();
  const addDocument: AddDocument = (collection, fields) => {
    const id = randomUUID();
    const timestamp = FieldValue.serverTimestamp();
    batch.set(
      firestore.doc(`${getUserCollectionPath(uid, collection)}/${id}`),
      {
        ...fields,
        createdAt: timestamp,
        updatedAt: timestamp,
      }
    );
    return id;
  };
  const { at: addedAt, localDate: addedDate } = getPastMorning(GARDEN_AGE_DAYS);

  async function addGrowthEntry(
    userPlantId: string,
    { ageDays, heightCm, hasPhoto, note }: SampleGrowthEntry
  ): Promise<void> {
    const { at, localDate } = getPastMorning(ageDays);
    addDocument("growthEntries", {
      userPlantId,
      at: localDate,
      addedAt: at,
      heightCm,
      photoUrl: hasPhoto
        ? await seedTomatoPhoto(firestore, uid, heightCm)
        : null,
      note: note?.[language] ?? null,
    });
  }

  for (const [spaceIndex, space] of SAMPLE_SPACES.entries()) {
    const { name, type, outdoor, plants } = space;
    const spaceId = addDocument("spaces", {
      name: name[language],
      type,
      outdoor,
      hasRainCover: false,
      addedAt: addedAt + spaceIndex,
    });
    for (const [plantIndex, plant] of plants.entries()) {
      const plantId = addDocument("plants", {
        spaceId,
        catalogPlantId: plant.catalogPlantId,
        nickname: plant.nickname?.[language] ?? null,
        container: plant.container,
        archived: plant.archived ?? false,
        plantedAt: addedDate,
        addedAt: addedAt + plantIndex,
        addedDate,
        initialWateredDate: null,
        baseWaterDaysOverride: null,
        postponement: null,
      });
      addHistory(addDocument, plantId, plant);
      for (const entry of plant.growthEntries ?? []) {
        await addGrowthEntry(plantId, entry);
      }
    }
  }
  await seedGardenBadges(firestore, uid);
  await batch.commit();
}
