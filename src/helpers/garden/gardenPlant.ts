import {
  type CalendarDate,
  type CatalogPlant,
  computeWateringSchedule,
  getLocalizedField,
  getWateringInput,
  type Language,
  type WateringSchedule,
  type WeatherDays,
} from "@gharsa/domain";

import type { PlantSummary, StoredSpace } from "../database/types";

/** A plant with everything that a screen shows about it. */
export interface GardenPlant extends PlantSummary {
  space: StoredSpace;
  catalogPlant: CatalogPlant;
  schedule: WateringSchedule;
}

export function getPlantName(
  plant: Pick<GardenPlant, "nickname" | "catalogPlant">,
  language: Language
): string {
  return (
    plant.nickname ?? getLocalizedField(plant.catalogPlant, "name", language)
  );
}

type SchedulablePlant = Pick<
  GardenPlant,
  | "space"
  | "catalogPlant"
  | "container"
  | "addedDate"
  | "initialWateredDate"
  | "baseWaterDaysOverride"
  | "lastWatering"
  | "postponement"
>;

export function computePlantSchedule(
  plant: SchedulablePlant,
  weatherDays: WeatherDays,
  today: CalendarDate
): WateringSchedule {
  const input = getWateringInput({
    plant,
    space: plant.space,
    catalogBaseWaterDays: plant.catalogPlant.baseWaterDays,
    lastWatering: plant.lastWatering,
  });
  return computeWateringSchedule({ ...input, weatherDays, today });
}
