import { addDays, type Space, type UserPlant } from "@gharsa/domain";

import {
  buildPlantCreation,
  buildSpaceCreation,
} from "../../test/support/gardenMutations";

import { TEST_TODAY } from "./createTestServices";

export {
  buildCareLogCreation,
  buildGrowthEntryCreation,
} from "../../test/support/gardenMutations";

type PlantFixture = Partial<UserPlant> & { wateredDaysAgo?: number };

/**
 * The mutations for one space and its plants, in that order. By default the
 * space is an open balcony, and a plant is basil that needs water every 3 days.
 */
export function buildSpaceWithPlants(
  plants: PlantFixture[],
  spaceFields: Partial<Space> = {}
) {
  const space = buildSpaceCreation(spaceFields);
  const addedDate = addDays(TEST_TODAY, -30);

  return [
    space,
    ...plants.map(({ wateredDaysAgo = 0, ...fields }, index) =>
      buildPlantCreation(space.id, {
        addedDate,
        plantedAt: addedDate,
        addedAt: index,
        initialWateredDate: addDays(TEST_TODAY, -wateredDaysAgo),
        ...fields,
      })
    ),
  ];
}
