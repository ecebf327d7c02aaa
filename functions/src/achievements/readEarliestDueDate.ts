import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
} from "firebase-admin/firestore";
import type { z } from "zod";

import {
  buildWeatherDays,
  type CalendarDate,
  computeWateringSchedule,
  findEarliestDueDate,
  getCatalogPlantPath,
  getLocalDate,
  getUserCollectionPath,
  getWateringInput,
  type LastWatering,
  resolveTimeZone,
  spaceSchema,
  userPlantSchema,
  type WateringInput,
  type WeatherSnapshot,
} from "@gharsa/domain";

import { resolveCatalogPlant } from "../catalog/resolveCatalogPlant";
import { getWeatherCellRef } from "../weather/weatherCells";

async function readLastWatering(
  { firestore, id: uid }: DocumentReference,
  plantId: string
): Promise<LastWatering | null> {
  const { docs } = await firestore
    .collection(getUserCollectionPath(uid, "careLogs"))
    .where("userPlantId", "==", plantId)
    .where("type", "==", "water")
    .orderBy("at", "desc")
    .limit(1)
    .get();
  const [log] = docs;
  return log ? { at: log.get("at"), date: log.get("localDate") } : null;
}

/** Omits tombstones and invalid documents, which the app does not show either. */
async function readValidRecords<Entity>(
  query: Query,
  schema: z.ZodType<Entity>
): Promise<Entity[]> {
  const { docs } = await query.get();
  return docs.flatMap(
    (record) => schema.safeParse({ ...record.data(), id: record.id }).data ?? []
  );
}

async function readWateringInputs(
  userRef: DocumentReference
): Promise<WateringInput[]> {
  const { firestore, id: uid } = userRef;
  const [spaces, plants] = await Promise.all([
    readValidRecords(
      firestore.collection(getUserCollectionPath(uid, "spaces")),
      spaceSchema
    ),
    readValidRecords(
      firestore
        .collection(getUserCollectionPath(uid, "plants"))
        .where("archived", "==", false),
      userPlantSchema
    ),
  ]);
  const catalogPlantIds = new Set(plants.map((plant) => plant.catalogPlantId));
  const catalogPlants = await Promise.all(
    [...catalogPlantIds].map(async (id) =>
      resolveCatalogPlant(await firestore.doc(getCatalogPlantPath(id)).get())
    )
  );

  const inputs = await Promise.all(
    plants.map(async (plant) => {
      const space = spaces.find(({ id }) => id === plant.spaceId);
      const catalogPlant = catalogPlants.find(
        (each) => each?.id === plant.catalogPlantId
      );
      if (!space || !catalogPlant) return null;
      return getWateringInput({
        plant,
        space,
        catalogBaseWaterDays: catalogPlant.baseWaterDays,
        lastWatering: await readLastWatering(userRef, plant.id),
      });
    })
  );
  return inputs.filter((input) => input !== null);
}

async function readStoredWeather(
  user: DocumentSnapshot
): Promise<WeatherSnapshot[]> {
  const location = user.get("location");
  if (!location) return [];

  const cell = await getWeatherCellRef(user.ref.firestore, location).get();
  return cell.get("snapshots") ?? [];
}

/** The garden's next watering, as its owner's phone computes it. */
export async function readEarliestDueDate(
  user: DocumentSnapshot,
  now: number
): Promise<CalendarDate | null> {
  const timeZone = resolveTimeZone(user.get("timeZone"));
  const [inputs, snapshots] = await Promise.all([
    readWateringInputs(user.ref),
    readStoredWeather(user),
  ]);
  const conditions = {
    weatherDays: buildWeatherDays({ snapshots, timeZone, now }),
    today: getLocalDate(now, timeZone),
  };
  return findEarliestDueDate(
    inputs.map((input) => computeWateringSchedule({ ...input, ...conditions }))
  );
}
