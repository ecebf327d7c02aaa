import type { GardenPlant } from "@/helpers/garden/gardenPlant";
import { type CareLogDay, groupCareLogs } from "@/helpers/garden/groupCareLogs";
import { useGetCareLogsInfiniteQuery } from "@/store/garden/historyApi";
import { selectWeatherDays } from "@/store/weather/weatherSelectors";
import { type CareType, isExposedToRain } from "@gharsa/domain";

import { useAppSelector } from "../useAppStore";

interface CareLogDays {
  /** Undefined until the first page has loaded. */
  days: CareLogDay[] | undefined;
  isError: boolean;
  hasOlderLogs: boolean;
  loadOlderLogs: () => void;
  reloadLogs: () => void;
}

/** A plant's paged care log, with the rain that watered it in those pages. */
export function useCareLogDays(
  plant: GardenPlant,
  type: CareType | undefined
): CareLogDays {
  const { data, isError, hasNextPage, fetchNextPage, refetch } =
    useGetCareLogsInfiniteQuery({ plantId: plant.id, type });
  const { rainEvents } = useAppSelector(selectWeatherDays);

  const logs = data?.pages.flat();
  const oldestLoadedLog = hasNextPage ? logs?.at(-1) : undefined;
  const firstDate =
    oldestLoadedLog?.localDate ?? plant.initialWateredDate ?? plant.addedDate;
  const showsRain =
    isExposedToRain(plant.space) && (type ?? "water") === "water";
  const visibleRain = rainEvents.filter(
    ({ date }) => showsRain && date >= firstDate
  );

  return {
    days: logs && groupCareLogs(logs, visibleRain),
    isError,
    hasOlderLogs: hasNextPage,
    loadOlderLogs: fetchNextPage,
    reloadLogs: refetch,
  };
}
