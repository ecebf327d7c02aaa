import * as z from "@gharsa/libraries/zod";

import { HOUR_MS } from "../calendar/dates";
import { instantSchema } from "../calendar/schemas";

export const WEATHER_REFRESH_INTERVAL_MS = 3 * HOUR_MS;
export const WEATHER_RETENTION_DAYS = 45;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const weatherSnapshotSchema = coordinatesSchema.extend({
  fetchedAt: instantSchema,
  maxTempC: z.number().min(-90).max(65),
  rainLast24mm: z.number().min(0).max(2000),
  rainNext24mm: z.number().min(0).max(2000),
  meanHumidity: z.number().min(0).max(100),
});
export type WeatherSnapshot = z.infer<typeof weatherSnapshotSchema>;
