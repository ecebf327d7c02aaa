import { FieldValue } from "firebase-admin/firestore";

import { catalogPlants } from "@gharsa/content/catalog";
import { MINUTE_MS } from "@gharsa/domain";

import { createCatalogCache } from "../../../functions/src/assistant/createCatalogCache";
import {
  createTestServer,
  type TestServer,
} from "../../support/createTestServer";

jest.mock("firebase-functions/logger");

const BUNDLED_PLANTS = ["basil", "tomato"].map((plantId) =>
  catalogPlants.find(({ id }) => id === plantId)
);

let server: TestServer;
let loadPlantNames: () => Promise<string[]>;

beforeEach(() => {
  server = createTestServer();
  loadPlantNames = createCatalogCache({
    ...server,
    bundledPlants: BUNDLED_PLANTS,
    buildValue: (plants) => plants.map(({ nameEn }) => nameEn),
  });
});
afterEach(() => server.closeConnections());

function savePlant(plantId: string, nameEn: string) {
  const { id, ...fields } = BUNDLED_PLANTS[0];
  return server.firestore
    .doc(`catalogPlants/${plantId}`)
    .set({ ...fields, nameEn, updatedAt: FieldValue.serverTimestamp() });
}

describe("the catalogue cache", () => {
  it("puts stored plants on top of the bundled ones", async () => {
    await savePlant("basil", "Sweet basil");
    await savePlant("tulsi", "Tulsi");

    expect(await loadPlantNames()).toEqual(["Sweet basil", "Tomato", "Tulsi"]);
  });

  it("has an editor's change after five minutes", async () => {
    await savePlant("basil", "Sweet basil");
    await loadPlantNames();
    await savePlant("basil", "Genovese basil");
    expect(await loadPlantNames()).toContain("Sweet basil");

    server.advanceClock(5 * MINUTE_MS);

    expect(await loadPlantNames()).toContain("Genovese basil");
  });

  it("does not rebuild its value when no plant has changed", async () => {
    await savePlant("basil", "Sweet basil");
    const firstValue = await loadPlantNames();

    server.advanceClock(5 * MINUTE_MS);

    expect(await loadPlantNames()).toBe(firstValue);
  });

  it("builds once for parallel first requests", async () => {
    await savePlant("basil", "Sweet basil");

    const [firstValue, secondValue] = await Promise.all([
      loadPlantNames(),
      loadPlantNames(),
    ]);

    expect(secondValue).toBe(firstValue);
  });

  it("keeps the bundled plant when the stored one is invalid", async () => {
    await savePlant("basil", "");

    expect(await loadPlantNames()).toEqual(["Basil", "Tomato"]);
  });
});
