import type { DocumentReference, Firestore } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

import {
  COLLECTION_PATHS,
  type Coordinates,
  roundCoordinates,
  UTC_DAY_MS,
  WEATHER_REFRESH_INTERVAL_MS,
  WEATHER_RETENTION_DAYS,
  type WeatherSnapshot,
} from "@gharsa/domain";

import type { FunctionDependencies } from "../dependencies";

const RETENTION_MS = WEATHER_RETENTION_DAYS * UTC_DAY_MS;
const RECENT_USE_MS = 30 * UTC_DAY_MS;
const PARALLEL_REFRESH_COUNT = 10;

/** Names the 0.1° cell that contains `coordinates`. */
export function getWeatherCellId(coordinates: Coordinates): string {
  const { lat, lon } = roundCoordinates(coordinates);
  return `${lat.toFixed(1)}_${lon.toFixed(1)}`;
}

export function getWeatherCellRef(
  firestore: Firestore,
  coordinates: Coordinates
): DocumentReference {
  return firestore
    .collection(COLLECTION_PATHS.weatherCells)
    .doc(getWeatherCellId(coordinates));
}

function dropExpiredSnapshots(
  snapshots: WeatherSnapshot[] = [],
  now: number
): WeatherSnapshot[] {
  return snapshots.filter(({ fetchedAt }) => now - fetchedAt <= RETENTION_MS);
}

function isRefreshDue(snapshots: WeatherSnapshot[], now: number): boolean {
  const newest = snapshots.at(-1);
  return !newest || now - newest.fetchedAt >= WEATHER_REFRESH_INTERVAL_MS;
}

function appendSnapshot(
  firestore: Firestore,
  snapshot: WeatherSnapshot
): Promise<WeatherSnapshot[]> {
  const now = snapshot.fetchedAt;

  return firestore.runTransaction(async (transaction) => {
    const cell = await transaction.get(getWeatherCellRef(firestore, snapshot));
    const snapshots = dropExpiredSnapshots(cell.get("snapshots"), now);
    // A parallel request may have refreshed the cell during the fetch.
    if (isRefreshDue(snapshots, now)) {
      snapshots.push(snapshot);
      transaction.set(cell.ref, { snapshots }, { merge: true });
    }
    return snapshots;
  });
}

/** Returns the cell's snapshots, with a new one if it is due and available. */
async function refreshCell(
  { firestore, weatherProvider, getCurrentTime }: FunctionDependencies,
  coordinates: Coordinates,
  storedSnapshots: WeatherSnapshot[] | undefined
): Promise<WeatherSnapshot[]> {
  const now = getCurrentTime();
  const snapshots = dropExpiredSnapshots(storedSnapshots, now);
  if (!isRefreshDue(snapshots, now)) {
    return snapshots;
  }
  const snapshot = await weatherProvider
    .fetchSnapshot(coordinates, now)
    .catch((error: unknown) => {
      logger.warn("The weather provider failed", { error: String(error) });
      return null;
    });
  return snapshot ? appendSnapshot(firestore, snapshot) : snapshots;
}

/** Returns the snapshots for `position`, and marks its cell as in use. */
export async function getWeatherSnapshots(
  dependencies: FunctionDependencies,
  position: Coordinates
): Promise<WeatherSnapshot[]> {
  const now = dependencies.getCurrentTime();
  const coordinates = roundCoordinates(position);
  const cell = await getWeatherCellRef(dependencies.firestore, position).get();

  // A whole city shares the cell, so its use is recorded only once a day.
  if (now - (cell.get("lastUsedAt") ?? 0) >= UTC_DAY_MS) {
    await cell.ref.set(
      {
        coordinates,
        lastUsedAt: now,
        expiresAt: new Date(now + RECENT_USE_MS + RETENTION_MS),
      },
      { merge: true }
    );
  }
  return refreshCell(dependencies, coordinates, cell.get("snapshots"));
}

/** Records rain that falls while no app is open. Returns the cell count. */
export async function refreshRecentCells(
  dependencies: FunctionDependencies
): Promise<number> {
  const pageQuery = dependencies.firestore
    .collection(COLLECTION_PATHS.weatherCells)
    .where("lastUsedAt", ">=", dependencies.getCurrentTime() - RECENT_USE_MS)
    .orderBy("lastUsedAt", "desc")
    .limit(PARALLEL_REFRESH_COUNT);

  let cellCount = 0;
  let page = await pageQuery.get();
  while (!page.empty) {
    await Promise.all(
      page.docs.map((cell) =>
        refreshCell(
          dependencies,
          cell.get("coordinates"),
          cell.get("snapshots")
        )
      )
    );
    cellCount += page.size;
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }
  return cellCount;
}
