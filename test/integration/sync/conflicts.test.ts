import type { GardenMutation } from "@/helpers/database";

import {
  createIsolatedProject,
  createProjectId,
} from "../../support/createIsolatedProject";
import {
  buildCareLogCreation,
  buildDeletion,
  buildPlantUpdate,
  buildSpaceCreation,
  getIds,
} from "../../support/gardenMutations";

import {
  loadConvergedGarden,
  plant,
  setUpTwoPhones,
  space,
  syncInOrder,
  tearDownPhones,
} from "./setUpTwoPhones";

const NINE_O_CLOCK = Date.parse("2027-03-10T09:00Z");
const TEN_O_CLOCK = Date.parse("2027-03-10T10:00Z");

// No trigger is under test, and their events would delay other test files.
const projectId = createProjectId();

beforeAll(() => createIsolatedProject(projectId));

afterEach(tearDownPhones);

describe.each(["A", "B"])("when phone %s syncs first", (firstPhoneName) => {
  /** Commits each list on its own offline phone, and returns the synced garden. */
  async function mergeMutations(
    mutationsOnA: GardenMutation[],
    mutationsOnB: GardenMutation[]
  ) {
    const { phoneA, phoneB } = await setUpTwoPhones(projectId);
    await phoneA.commitMutations(...mutationsOnA);
    await phoneB.commitMutations(...mutationsOnB);
    const [first, second] =
      firstPhoneName === "A" ? [phoneA, phoneB] : [phoneB, phoneA];
    await syncInOrder(first, second, first);
    return loadConvergedGarden(phoneA, phoneB);
  }

  test("logs with different ids coexist, and the greatest at is the last watering", async () => {
    const garden = await mergeMutations(
      [buildCareLogCreation(plant.id, { at: TEN_O_CLOCK })],
      [buildCareLogCreation(plant.id, { at: NINE_O_CLOCK })]
    );

    expect(garden.careLogs).toHaveLength(2);
    expect(garden.plants).toMatchObject([
      { lastWatering: { at: TEN_O_CLOCK } },
    ]);
  });

  test("of two logs with one id, the greater at wins", async () => {
    const log = buildCareLogCreation(plant.id, { at: TEN_O_CLOCK });

    const garden = await mergeMutations(
      [log],
      [buildCareLogCreation(plant.id, { id: log.id, at: NINE_O_CLOCK })]
    );

    expect(garden.careLogs).toMatchObject([{ at: TEN_O_CLOCK }]);
  });

  test("edits to different fields merge", async () => {
    const garden = await mergeMutations(
      [buildPlantUpdate(plant.id, { nickname: "ريحانة" })],
      [buildPlantUpdate(plant.id, { container: "large" })]
    );

    expect(garden.plants).toMatchObject([
      { nickname: "ريحانة", container: "large" },
    ]);
  });

  test.each([
    ["an edit", buildPlantUpdate(plant.id, { nickname: "Roro" })],
    ["a second deletion", buildDeletion(plant)],
  ])(
    "a deletion wins over %s, which is not rejected",
    async (_title, mutation) => {
      const garden = await mergeMutations([buildDeletion(plant)], [mutation]);

      expect(garden.plants).toEqual([]);
    }
  );

  test("deleting a space wins over moving its plant out", async () => {
    const roof = buildSpaceCreation();

    const garden = await mergeMutations(
      [buildDeletion(space)],
      [roof, buildPlantUpdate(plant.id, { spaceId: roof.id })]
    );

    expect(getIds(garden.spaces)).toEqual([roof.id]);
    expect(garden.plants).toEqual([]);
  });

  test("onboarding without a location keeps the other phone's location", async () => {
    const location = {
      lat: 30,
      lon: 31.2,
      cityNameAr: "القاهرة",
      cityNameEn: "Cairo",
    };

    const garden = await mergeMutations(
      [{ kind: "updateProfile", fields: { displayName: "Mona", location } }],
      [{ kind: "updateProfile", fields: { language: "ar", location: null } }]
    );

    expect(garden.profile).toEqual({
      displayName: "Mona",
      language: "ar",
      location,
      avatar: null,
    });
  });
});

test("a log corrected from 10:00 to 09:00 is at 09:00 on both phones", async () => {
  const { phoneA, phoneB } = await setUpTwoPhones(projectId);
  const log = buildCareLogCreation(plant.id, { at: TEN_O_CLOCK });
  await phoneA.commitMutations(log);
  await syncInOrder(phoneA, phoneB);

  await phoneB.commitMutations(
    buildDeletion(log, "replaced"),
    buildCareLogCreation(plant.id, { at: NINE_O_CLOCK })
  );
  await syncInOrder(phoneB, phoneA);

  expect(await loadConvergedGarden(phoneA, phoneB)).toMatchObject({
    careLogs: [{ at: NINE_O_CLOCK }],
  });
});

test("an archived plant keeps its harvests on both phones", async () => {
  const { phoneA, phoneB } = await setUpTwoPhones(projectId);

  await phoneA.commitMutations(
    buildCareLogCreation(plant.id, {
      type: "harvest",
      quantity: 1.5,
      unit: "kg",
    }),
    buildPlantUpdate(plant.id, { archived: true })
  );
  await syncInOrder(phoneA, phoneB);

  expect(await loadConvergedGarden(phoneA, phoneB)).toMatchObject({
    plants: [{ archived: true }],
    careLogs: [{ quantity: 1.5 }],
  });
});
