import type { JsonFile, Services } from "@/services/types";
import { getLocalDate } from "@gharsa/domain";

import { type GardenDatabase, loadGardenRecords } from "../database";

const EXPORT_FORMAT = "gharsa-garden";
/** Increment it when a field is removed or changes its meaning. */
const EXPORT_VERSION = 1;

export async function buildGardenExport(
  database: GardenDatabase,
  { clock, media }: Pick<Services, "clock" | "media">
): Promise<JsonFile> {
  const records = await loadGardenRecords(database);
  const exportedAt = clock.getNow();
  const localDate = getLocalDate(exportedAt, clock.getTimeZone());

  return {
    fileName: `${EXPORT_FORMAT}-${localDate}.json`,
    json: JSON.stringify({
      format: EXPORT_FORMAT,
      version: EXPORT_VERSION,
      exportedAt,
      ...records,
      // A stored URL is relative, so it would not open outside the app.
      growthEntries: records.growthEntries.map((entry) => ({
        ...entry,
        photoUrl: entry.photoUrl && media.resolveUri(entry.photoUrl, "full"),
      })),
    }),
  };
}
