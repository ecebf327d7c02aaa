import type { GardenMutation } from "@/helpers/database";
import { UTC_DAY_MS } from "@gharsa/domain";

import type { TestPhone } from "../../support/createTestPhone";
import {
  buildCareLogCreation,
  buildDeletion,
  buildGrowthEntryCreation,
  buildPlantCreation,
  buildPlantUpdate,
  buildSpaceCreation,
  buildSpaceUpdate,
} from "../../support/gardenMutations";

export type Garden = Awaited<ReturnType<TestPhone["loadGarden"]>>;

interface OperationContext extends Garden {
  /** Makes each written value unique, so that a lost edit is detectable. */
  stepIndex: number;
  /** Zero or one element of `records`, chosen by the generator. */
  pickOne<Item>(records: Item[]): Item[];
}

/** What a gardener can do to the records that their phone shows. */
export const GARDEN_OPERATIONS = {
  createSpace: () => [buildSpaceCreation()],
  createPlant: ({ spaces, pickOne }) =>
    pickOne(spaces).map(({ id }) => buildPlantCreation(id)),
  waterAllPlants: ({ plants, stepIndex }) =>
    plants.map(({ id }) =>
      buildCareLogCreation(id, { at: stepIndex * UTC_DAY_MS })
    ),
  createEntry: ({ plants, pickOne }) =>
    pickOne(plants).map(({ id }) => buildGrowthEntryCreation(id)),

  renameGardener: ({ stepIndex }) => [
    { kind: "updateProfile", fields: { displayName: `Gardener ${stepIndex}` } },
  ],
  renameSpace: ({ spaces, pickOne, stepIndex }) =>
    pickOne(spaces).map(({ id }) =>
      buildSpaceUpdate(id, { name: `Space ${stepIndex}` })
    ),
  renamePlant: ({ plants, pickOne, stepIndex }) =>
    pickOne(plants).map(({ id }) =>
      buildPlantUpdate(id, { nickname: `Plant ${stepIndex}` })
    ),
  postponeWatering: ({ plants, pickOne, stepIndex }) =>
    pickOne(plants).map(({ id }) =>
      buildPlantUpdate(id, {
        postponement: { at: stepIndex, untilDate: "2027-03-12" },
      })
    ),
  movePlant: ({ spaces, plants, pickOne }) =>
    pickOne(plants).flatMap((plant) =>
      pickOne(spaces.filter(({ id }) => id !== plant.spaceId)).map(({ id }) =>
        buildPlantUpdate(plant.id, { spaceId: id })
      )
    ),
  editEntry: ({ growthEntries, pickOne, stepIndex }) =>
    pickOne(growthEntries).map(({ id }) => ({
      kind: "update",
      collection: "growthEntries",
      id,
      fields: { heightCm: stepIndex },
    })),
  editLog: ({ careLogs, pickOne, stepIndex }) =>
    pickOne(careLogs).flatMap(({ id, userPlantId }) => [
      buildDeletion({ collection: "careLogs", id }, "replaced"),
      buildCareLogCreation(userPlantId, { at: stepIndex * UTC_DAY_MS }),
    ]),

  undoPendingLogs: ({ careLogs }) =>
    careLogs
      .filter(({ syncState }) => syncState === "pending")
      .map(({ id }) => buildDeletion({ collection: "careLogs", id })),
  deleteRecord: ({ pickOne, ...garden }) =>
    pickOne(
      (["spaces", "plants", "careLogs", "growthEntries"] as const).flatMap(
        (collection) =>
          garden[collection].map(({ id }) => buildDeletion({ collection, id }))
      )
    ),
} satisfies Record<string, (context: OperationContext) => GardenMutation[]>;
