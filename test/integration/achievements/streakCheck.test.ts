import { UTC_DAY_MS } from "@gharsa/domain";

import { MILD_WEATHER } from "../../../dev/fakes/createFakeWeatherProvider";
import { buildCatalogPlant } from "../../../domain/src/test-utils/catalog";
import { checkPublicStreaks } from "../../../functions/src/achievements/publicStreak";
import { writeContent } from "../../../scripts/admin/writeContent";
import {
  buildPlantCreation,
  buildSpaceCreation,
} from "../../support/gardenMutations";

import { buildLog, getPastDate, NOW, setUpScoring } from "./setUpScoring";

const scoring = setUpScoring();
const { readProfile, syncLogs } = scoring;

describe("the scheduled streak check", () => {
  const STORED_PLANT = buildCatalogPlant({ baseWaterDays: 4 });

  beforeAll(() =>
    writeContent(scoring.server.firestore, { catalogPlants: [STORED_PLANT] })
  );

  /** Waters an outdoor plant that is then due after its `baseWaterDays`. */
  async function waterPlant(catalogPlantId = STORED_PLANT.id) {
    const space = buildSpaceCreation();
    const plant = buildPlantCreation(space.id, {
      catalogPlantId,
      container: "large",
      addedDate: getPastDate(10),
    });
    for (const { collection, id, record } of [space, plant]) {
      await scoring.writeDocument(
        `users/${scoring.uid}/${collection}/${id}`,
        record
      );
    }
    await syncLogs([buildLog(0, { userPlantId: plant.id })]);
  }

  async function checkStreakAfter(dayCount) {
    scoring.now = NOW + dayCount * UTC_DAY_MS;
    await checkPublicStreaks(scoring.server);
    return (await readProfile()).streakDays;
  }

  it("keeps a streak through the due date", async () => {
    await waterPlant();

    expect(await checkStreakAfter(4)).toBe(1);
  });

  it("ends a kept streak on the day after the due date", async () => {
    await waterPlant();
    await checkStreakAfter(4);

    expect(await checkStreakAfter(5)).toBe(0);
  });

  it("is not reversed by a log that is added to an earlier care day", async () => {
    await waterPlant();
    await checkStreakAfter(5);

    await syncLogs([buildLog(0, { type: "harvest" })]);

    expect(await readProfile()).toMatchObject({ streakDays: 0 });
  });

  it("ends the streak of a bundled plant that is not imported yet", async () => {
    await waterPlant("basil");

    expect(await checkStreakAfter(31)).toBe(0);
  });

  it("keeps a streak while rain does the watering", async () => {
    const location = { lat: 30, lon: 31.2 };
    const rain = {
      ...MILD_WEATHER,
      ...location,
      rainLast24mm: 8,
      fetchedAt: NOW + 3 * UTC_DAY_MS,
    };
    await scoring.writeDocument(`users/${scoring.uid}`, { location });
    await scoring.writeDocument("weatherCells/30.0_31.2", {
      snapshots: [rain],
    });
    await waterPlant();

    expect(await checkStreakAfter(5)).toBe(1);
  });
});
