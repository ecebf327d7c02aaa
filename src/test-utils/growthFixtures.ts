import type { GrowthEntry } from "@gharsa/domain";

import { TEST_ACCOUNT, type TestServices } from "./createTestServices";
import {
  buildGrowthEntryCreation,
  buildSpaceWithPlants,
} from "./gardenFixtures";
import { pressControl } from "./interactions";
import { renderApp } from "./renderApp";

export const TEST_PHOTO_URL = `/serveMedia/${"a".repeat(32)}`;

/** Renders the app on the Growth tab of a basil that has `entries`. */
export async function renderGrowthTab(
  entries: Partial<GrowthEntry>[] = []
): Promise<TestServices> {
  const garden = buildSpaceWithPlants([{}]);
  const plantId = garden[1]!.id;
  const services = await renderApp({
    garden: [
      ...garden,
      ...entries.map((fields) => buildGrowthEntryCreation(plantId, fields)),
    ],
  });
  await pressControl(/^Basil/);
  await pressControl("Growth", "tab");
  return services;
}

export function listServerGrowthEntries({ backend }: TestServices) {
  return backend
    .createGardenRemote(TEST_ACCOUNT.uid)
    .listDocuments("growthEntries")
    .map(({ fields }) => fields);
}

/** Starts on the Growth tab, and leaves the new entry unsaved. */
export async function pickPhotoForNewEntry(): Promise<void> {
  await pressControl("Add a growth entry");
  await pressControl("Add a photo");
  await pressControl("Choose from gallery");
}
