import { getCalendars } from "expo-localization";

import type { Clock } from "./types";

export const phoneClock: Clock = {
  getNow: () => Date.now(),
  // Hermes caches Intl's time zone for the life of the process.
  getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
};
