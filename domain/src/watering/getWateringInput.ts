import { getLaterDate } from "../calendar/dates";
import type { CalendarDate } from "../calendar/schemas";
import type { Space, UserPlant } from "../garden/schemas";

import type { WateringInput } from "./types";

/** The `at` and `localDate` of a plant's water log with the greatest `at`. */
export interface LastWatering {
  at: number;
  date: CalendarDate;
}

/** The plant's arguments to `computeWateringSchedule`. */
export function getWateringInput({
  plant,
  space,
  catalogBaseWaterDays,
  lastWatering,
}: {
  plant: Pick<
    UserPlant,
    | "addedDate"
    | "baseWaterDaysOverride"
    | "container"
    | "initialWateredDate"
    | "postponement"
  >;
  space: Pick<Space, "outdoor" | "hasRainCover">;
  catalogBaseWaterDays: number;
  lastWatering: LastWatering | null;
}): WateringInput {
  const { initialWateredDate, postponement } = plant;
  const isPostponed =
    postponement !== null &&
    (lastWatering === null || lastWatering.at <= postponement.at);

  return {
    baseWaterDays: plant.baseWaterDaysOverride ?? catalogBaseWaterDays,
    container: plant.container,
    outdoor: space.outdoor,
    hasRainCover: space.hasRainCover,
    addedDate: plant.addedDate,
    lastWateredDate:
      lastWatering && initialWateredDate
        ? getLaterDate(lastWatering.date, initialWateredDate)
        : (lastWatering?.date ?? initialWateredDate),
    postponedUntilDate: isPostponed ? postponement.untilDate : null,
  };
}
