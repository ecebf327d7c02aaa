import { useEffect } from "react";

import type { GardenPlant } from "@/helpers/garden/gardenPlant";
import type { CareLogDay } from "@/helpers/garden/groupCareLogs";
import type { CalendarDate, CareType } from "@gharsa/domain";

import { useCareLogDays } from "./useCareLogDays";

/** The dates of each kind of care, newest first; undefined while loading. */
export type CareDates = Record<CareType | "rain", CalendarDate[] | undefined>;

/** Loads further pages until they reach back past `firstDate`. */
function useDaysSince(
  plant: GardenPlant,
  type: CareType,
  firstDate: CalendarDate
): CareLogDay[] | undefined {
  const { days, hasOlderLogs, loadOlderLogs } = useCareLogDays(plant, type);
  const oldestLog = days?.at(-1)?.logs.at(-1);

  useEffect(() => {
    if (hasOlderLogs && oldestLog && oldestLog.localDate >= firstDate)
      loadOlderLogs();
  }, [hasOlderLogs, oldestLog, firstDate, loadOlderLogs]);

  return days;
}

function getDates(days: CareLogDay[] | undefined): CalendarDate[] | undefined {
  return days?.map(({ date }) => date);
}

/** Has every date from `firstDate` on, and each type's latest date of any age. */
export function useRecentCare(
  plant: GardenPlant,
  firstDate: CalendarDate
): CareDates {
  const wateredDays = useDaysSince(plant, "water", firstDate);

  return {
    water: getDates(wateredDays?.filter(({ logs }) => logs.length > 0)),
    rain: getDates(wateredDays?.filter(({ rain }) => rain !== undefined)),
    fertilize: getDates(useDaysSince(plant, "fertilize", firstDate)),
    harvest: getDates(useDaysSince(plant, "harvest", firstDate)),
  };
}
