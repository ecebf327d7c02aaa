import * as logger from "firebase-functions/logger";
import {
  onSchedule,
  type ScheduleFunction,
} from "firebase-functions/scheduler";

import { HOUR_MS } from "@gharsa/domain";

import { type Callable, defineCallable } from "../callables/defineCallable";
import type { FunctionDependencies } from "../dependencies";
import { SCHEDULED_FUNCTION_OPTIONS } from "../runtimeOptions";

import { getWeatherSnapshots, refreshRecentCells } from "./weatherCells";

interface WeatherFunctions {
  getWeather: Callable<"getWeather">;
  refreshWeather: ScheduleFunction;
}

export function createWeatherFunctions(
  dependencies: FunctionDependencies
): WeatherFunctions {
  return {
    getWeather: defineCallable(dependencies, {
      name: "getWeather",
      access: "signedIn",
      limit: { maxRequests: 60, windowMs: HOUR_MS },
      async handleRequest(position) {
        return { snapshots: await getWeatherSnapshots(dependencies, position) };
      },
    }),

    refreshWeather: onSchedule(
      // 03:00 UTC is before the 08:00 reminder from the Gulf westwards.
      { ...SCHEDULED_FUNCTION_OPTIONS, schedule: "0 3,15 * * *" },
      async () => {
        const cellCount = await refreshRecentCells(dependencies);
        logger.info("Refreshed weather cells", { cellCount });
      }
    ),
  };
}
