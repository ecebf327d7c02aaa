import {
  type GardenDatabase,
  installBundledCatalog,
  loadCatalogPlants,
  loadDailyTips,
  openGardenDatabase,
} from "@/helpers/database";
import { createSqlJsStorage } from "@/test-utils/createSqlJsStorage";

import {
  createFakeCatalogRemote,
  type FakeCatalogRemote,
} from "../../../dev/fakes/createFakeCatalogRemote";
import {
  buildCatalogPlant,
  buildDailyTip,
} from "../../../domain/src/test-utils/catalog";

import { pullCatalog } from "./pullCatalog";

const plant = buildCatalogPlant({ baseWaterDays: 4 });
const editedPlant = { ...plant, baseWaterDays: 9 };
const tip = buildDailyTip();
let database: GardenDatabase;
let remote: FakeCatalogRemote;

beforeEach(async () => {
  remote = createFakeCatalogRemote();
  database = await openGardenDatabase(createSqlJsStorage(), "alice");
  await installBundledCatalog(database, {
    version: "1",
    plants: [plant],
    tips: [tip],
  });
});

describe("the bundled catalogue", () => {
  test("is readable without a pull", async () => {
    expect(await loadCatalogPlants(database)).toEqual([plant]);
    expect(await loadDailyTips(database)).toEqual([tip]);
  });

  test.each([
    { title: "is not installed twice", version: "1", expected: plant },
    {
      title: "is replaced by a new version",
      version: "2",
      expected: editedPlant,
    },
  ])("$title", async ({ version, expected }) => {
    await installBundledCatalog(database, {
      version,
      plants: [editedPlant],
      tips: [],
    });

    expect(await loadCatalogPlants(database)).toEqual([expected]);
  });

  test("loses a tip, but no plant, that a new version omits", async () => {
    await installBundledCatalog(database, {
      version: "2",
      plants: [],
      tips: [],
    });

    expect(await loadCatalogPlants(database)).toEqual([plant]);
    expect(await loadDailyTips(database)).toEqual([]);
  });

  test("never replaces a pulled row", async () => {
    remote.setDocument("catalogPlants", plant.id, editedPlant);
    remote.setDocument("dailyTips", tip.id, tip);
    await pullCatalog(database, remote);

    await installBundledCatalog(database, {
      version: "2",
      plants: [plant],
      tips: [],
    });

    expect(await loadCatalogPlants(database)).toEqual([editedPlant]);
    expect(await loadDailyTips(database)).toEqual([tip]);
  });
});

describe("pullCatalog", () => {
  test("stores an edit without the server's bookkeeping fields", async () => {
    const { id, ...fields } = editedPlant;
    remote.setDocument("catalogPlants", id, { ...fields, importedHash: "abc" });

    expect(await pullCatalog(database, remote)).toBe(true);
    expect(await loadCatalogPlants(database)).toEqual([editedPlant]);
  });

  test("reports no change for a document that equals the bundled one", async () => {
    remote.setDocument("catalogPlants", plant.id, plant);

    expect(await pullCatalog(database, remote)).toBe(false);
  });

  describe("with an invalid document", () => {
    beforeEach(() => {
      remote.setDocument("catalogPlants", plant.id, {
        ...plant,
        baseWaterDays: 0,
      });
      return pullCatalog(database, remote);
    });

    test("keeps the bundled plant", async () => {
      expect(await loadCatalogPlants(database)).toEqual([plant]);
    });

    test("does not fetch it again", async () => {
      const fetchSpy = jest.spyOn(remote, "fetchPage");

      await pullCatalog(database, remote);

      expect(await fetchSpy.mock.results[0]?.value).toEqual([]);
    });
  });
});
