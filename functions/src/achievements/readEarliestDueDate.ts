import type {
  DocumentReference,
  DocumentSnapshot,
  QueryDocumentSnapshot,
} from "firebase-admin/firestore";

import {
  buildWeatherDays,
  type CalendarDate,
  compareDates,
  computeWateringSchedule,
  getLocalDate,
  getWateringInput,
  resolveTimeZone,
  spaceSchema,
  userPlantSchema,
  type WateringInput,
  type WeatherSnapshot,
} from "@gharsa/domain";

import { getWeatherCellRef } from "../weather/weatherCells";

/** Null for a plant that the app does not show either. */
async function readWateringInput(
  userRef: DocumentReference,
  storedPlant: QueryDocumentSnapshot
): Promise<WateringInput | null> {
  const { data: plant } = userPlantSchema.safeParse({
    ...storedPlant.data(),
    id: storedPlant.id,
  });
  if (!plant) return null;

  const [storedSpace, catalogPlant, waterings] = await Promise.all([
    userRef.collection("spaces").doc(plant.spaceId).get(),
    userRef.firestore.doc(`catalogPlants/${plant.catalogPlantId}`).get(),
    userRef
      .collection("careLogs")
      .where("userPlantId", "==", plant.id)
      .where("type", "==", "water")
      .orderBy("at", "desc")
      .limit(1)
      .get(),
  ]);
  const { data: space } = spaceSchema.safeParse({
    ...storedSpace.data(),
    id: storedSpace.id,
  });
  if (!space || !catalogPlant.exists) return null;

  const [watering] = waterings.docs;
  return getWateringInput({
    plant,
    space,
    catalogBaseWaterDays: catalogPlant.get("baseWaterDays"),
    lastWatering: watering
      ? { at: watering.get("at"), date: watering.get("localDate") }
      : null,
  });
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
  const [plants, snapshots] = await Promise.all([
    user.ref.collection("plants").where("archived", "==", false).get(),
    readStoredWeather(user),
  ]);
  const inputs = await Promise.all(
    plants.docs.map((plant) => readWateringInput(user.ref, plant))
  );

  const conditions = {
    weatherDays: buildWeatherDays({ snapshots, timeZone, now }),
    today: getLocalDate(now, timeZone),
  };
  const [earliestDueDate = null] = inputs
    .filter((input) => input !== null)
    .map((input) => computeWateringSchedule({ ...input, ...conditions }))
    .map(({ dueDate }) => dueDate)
    .sort(compareDates);
  return earliestDueDate;
}
