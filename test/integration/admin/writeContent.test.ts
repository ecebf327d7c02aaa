import { Timestamp } from "firebase-admin/firestore";

import { catalogPlants, dailyTips } from "@gharsa/content";

import { writeContent } from "../../../scripts/admin/writeContent";
import {
  createTestServer,
  type TestServer,
} from "../../support/createTestServer";

const PLANT = catalogPlants[0]!;
const PLANT_PATH = `catalogPlants/${PLANT.id}`;

let server: TestServer;

beforeEach(() => {
  server = createTestServer();
});
afterEach(() => server.closeConnections());

function importPlant(plant = PLANT) {
  return writeContent(server.firestore, {
    catalogPlants: [plant],
    dailyTips: [],
  });
}

async function readPlant() {
  return (await server.firestore.doc(PLANT_PATH).get()).data();
}

describe("writeContent", () => {
  it("writes a plant's fields without its id, with the server's time", async () => {
    await importPlant();

    expect(await readPlant()).toEqual({
      ...PLANT,
      id: undefined,
      updatedAt: expect.any(Timestamp),
    });
  });

  it("writes more documents than one transaction holds", async () => {
    await writeContent(server.firestore, { catalogPlants: [], dailyTips });

    expect(
      await server.firestore.collection("dailyTips").listDocuments()
    ).toHaveLength(dailyTips.length);
  });

  it("does not touch an unchanged document", async () => {
    await importPlant();
    const firstVersion = await readPlant();

    expect((await importPlant()).unchanged).toEqual([PLANT_PATH]);
    expect(await readPlant()).toEqual(firstVersion);
  });

  it("updates a document whose content changed", async () => {
    await importPlant();

    await importPlant({ ...PLANT, nameEn: "Corrected" });

    expect(await readPlant()).toMatchObject({ nameEn: "Corrected" });
  });

  it("keeps and reports a document that an editor changed", async () => {
    await importPlant();
    await server.firestore.doc(PLANT_PATH).update({ nameEn: "Edited" });

    const report = await importPlant({ ...PLANT, nameEn: "Corrected" });

    expect(report.edited).toEqual([PLANT_PATH]);
    expect(await readPlant()).toMatchObject({ nameEn: "Edited" });
  });

  it("keeps a document that an editor created under the same id", async () => {
    await server.firestore.doc(PLANT_PATH).set({ nameEn: "Created" });

    await importPlant();

    expect(await readPlant()).toEqual({ nameEn: "Created" });
  });

  it("does not restore a document that an editor deleted", async () => {
    await importPlant();
    await server.firestore.doc(PLANT_PATH).delete();

    await importPlant();

    expect(await readPlant()).toBeUndefined();
  });
});
