import { catalogPlants } from "@gharsa/content/catalog";
import { buildPairFields, listPairEntries, MINUTE_MS } from "@gharsa/domain";

import { buildCatalogPlant } from "../../../domain/src/test-utils/catalog";
import { createCatalogCache } from "../../../functions/src/assistant/createCatalogCache";
import { readMedia } from "../../../functions/src/media/mediaStorage";
import { linkImportedPhotos } from "../../../scripts/admin/linkImportedPhotos";
import { writeContent } from "../../../scripts/admin/writeContent";
import { storePhoto } from "../../support/storedPhotos";

import { EDITOR_UID, setUpEditor } from "./setUpEditor";

const { getFirestore, readContent, savePlant } = setUpEditor();

const LOVAGE = buildCatalogPlant({ id: "lovage", nameEn: "Lovage" });
const SORREL = buildCatalogPlant({ id: "sorrel", nameEn: "Sorrel" });
const BASIL = catalogPlants.find(({ id }) => id === "basil");
const REASONS = { reasonAr: "ظل خفيف", reasonEn: "Light shade" };

function readPlant(plantId) {
  return readContent(`catalogPlants/${plantId}`);
}

function addPair(plant, plantId, relation = "companion") {
  return {
    ...plant,
    ...buildPairFields([
      ...listPairEntries(plant),
      { plantId, relation, ...REASONS },
    ]),
  };
}

function buildPhoto(url) {
  return { fileName: url, author: "Tariq", license: "CC0", url };
}

async function uploadPhoto(ownerUid = EDITOR_UID) {
  return buildPhoto(await storePhoto(getFirestore(), ownerUid));
}

describe("saving a plant", () => {
  it("stores cleaned text", async () => {
    await savePlant({ ...LOVAGE, nameEn: "\u200F Garden  lovage " });

    expect(await readPlant("lovage")).toMatchObject({
      ...LOVAGE,
      nameEn: "Garden lovage",
    });
  });

  it("advances updatedAt, by which phones pull changes", async () => {
    await savePlant(LOVAGE);
    const { updatedAt } = await readPlant("lovage");

    await savePlant({ ...LOVAGE, published: false }, LOVAGE);

    expect((await readPlant("lovage")).updatedAt > updatedAt).toBe(true);
  });

  it("reaches the assistant within five minutes", async () => {
    let now = 0;
    const loadPlants = createCatalogCache({
      firestore: getFirestore(),
      getCurrentTime: () => now,
      bundledPlants: [],
      buildValue: (plants) => plants,
    });
    await loadPlants();

    await savePlant(LOVAGE);
    now += 5 * MINUTE_MS;

    expect(await loadPlants()).toEqual([LOVAGE]);
  });

  it("is refused over a newer edit, which the refusal carries", async () => {
    const newerPlant = { ...LOVAGE, spacingCm: 60 };
    await savePlant(newerPlant);

    const details = await savePlant({ ...LOVAGE, sun: "shade" }, LOVAGE);

    expect(details).toEqual({ code: "editConflict", current: newerPlant });
    expect(await readPlant("lovage")).toMatchObject(newerPlant);
  });

  it("accepts only one of two simultaneous edits", async () => {
    await savePlant(LOVAGE);

    const results = await Promise.all(
      [40, 50].map((spacingCm) => savePlant({ ...LOVAGE, spacingCm }, LOVAGE))
    );

    expect(results.filter(Boolean)).toMatchObject([{ code: "editConflict" }]);
  });

  it("can be retried after a lost response", async () => {
    const plant = {
      ...addPair(LOVAGE, "basil"),
      photos: [await uploadPhoto()],
    };
    await savePlant(plant);

    expect(await savePlant(plant)).toBeNull();
  });
});

describe("pairs", () => {
  const pairedLovage = addPair(LOVAGE, "sorrel");

  beforeEach(() => savePlant(SORREL));

  it("are added to the other plant, with their reasons", async () => {
    await savePlant(pairedLovage);

    expect(await readPlant("sorrel")).toMatchObject(addPair(SORREL, "lovage"));
  });

  it("move to the other list when the relation changes", async () => {
    await savePlant(pairedLovage);

    await savePlant(addPair(LOVAGE, "sorrel", "antagonist"), pairedLovage);

    expect(await readPlant("sorrel")).toMatchObject({
      companions: [],
      antagonists: ["lovage"],
    });
  });

  it("are removed from the other plant", async () => {
    await savePlant(pairedLovage);

    await savePlant(LOVAGE, pairedLovage);

    expect(await readPlant("sorrel")).toEqual({
      ...SORREL,
      updatedAt: expect.anything(),
    });
  });

  it("keep another editor's changes to the other plant", async () => {
    await savePlant({ ...addPair(SORREL, "basil"), spacingCm: 45 }, SORREL);

    await savePlant(pairedLovage);

    expect(await readPlant("sorrel")).toMatchObject({
      spacingCm: 45,
      companions: ["basil", "lovage"],
    });
  });

  it("are not erased by an older edit of the other plant", async () => {
    await savePlant(pairedLovage);

    expect(await savePlant({ ...SORREL, spacingCm: 45 }, SORREL)).toMatchObject(
      { code: "editConflict" }
    );
  });

  it("leave the other plant unwritten when unchanged", async () => {
    await savePlant(pairedLovage);
    const storedSorrel = await readPlant("sorrel");

    await savePlant({ ...pairedLovage, spacingCm: 45 }, pairedLovage);

    expect(await readPlant("sorrel")).toEqual(storedSorrel);
  });

  it("write nothing if one names an unknown plant", async () => {
    const details = await savePlant(addPair(pairedLovage, "unknown"));

    expect(details).toEqual({ code: "pairedPlantMissing" });
    expect(await readPlant("sorrel")).toMatchObject({ companions: [] });
  });

  it.each([
    ["a plant in both lists", addPair(pairedLovage, "sorrel", "antagonist")],
    ["the plant itself", addPair(LOVAGE, "lovage")],
    ["a missing reason", { ...pairedLovage, pairReasons: {} }],
  ])("refuse %s", async (_description, plant) => {
    expect(await savePlant(plant)).toEqual({
      code: "invalidInput",
      field: "content.pairReasons",
    });
  });
});

describe("photos", () => {
  it("pass from their uploader to the plant", async () => {
    const photo = await uploadPhoto();

    await savePlant({ ...LOVAGE, photos: [photo] });

    expect(
      await readContent(photo.url.replace("/serveMedia", "media"))
    ).toMatchObject({
      ownerUid: null,
      documentPath: "catalogPlants/lovage",
    });
  });

  it("are deleted from media when removed", async () => {
    const photos = [await uploadPhoto(), await uploadPhoto()];
    await savePlant({ ...LOVAGE, photos });

    await savePlant({ ...LOVAGE, photos: [photos[1]] }, { ...LOVAGE, photos });

    const storedBytes = await Promise.all(
      photos.map(({ url }) =>
        readMedia(getFirestore(), { url, variant: "full" })
      )
    );
    expect(storedBytes).toEqual([null, expect.anything()]);
  });

  it("cannot be another user's upload", async () => {
    const photos = [await uploadPhoto("salma")];

    expect(await savePlant({ ...LOVAGE, photos })).toEqual({
      code: "plantPhotoMissing",
    });
  });

  it("cannot be a new link outside media storage", async () => {
    const photos = [buildPhoto("https://photos.test/lovage.jpg")];

    expect(await savePlant({ ...LOVAGE, photos })).toEqual({
      code: "plantPhotoMissing",
    });
  });
});

describe("before the first import", () => {
  it("a bundled plant becomes a neighbour and keeps its own pairs", async () => {
    await savePlant(addPair(LOVAGE, "basil"));

    expect(await readPlant("basil")).toMatchObject(addPair(BASIL, "lovage"));
  });

  it("a bundled pair is removed from both plants", async () => {
    const entries = listPairEntries(BASIL).filter(
      ({ plantId }) => plantId !== "tomato"
    );

    await savePlant({ ...BASIL, ...buildPairFields(entries) }, BASIL);

    expect((await readPlant("tomato")).companions).not.toContain("basil");
  });
});

describe("an import", () => {
  const editedBasil = { ...BASIL, nameEn: "Sweet basil" };

  it("keeps an editor's change", async () => {
    await writeContent(getFirestore(), { catalogPlants: [BASIL] });
    await savePlant(editedBasil, BASIL);

    await writeContent(getFirestore(), { catalogPlants: [BASIL] });

    expect(await readPlant("basil")).toMatchObject(editedBasil);
  });

  it("adds its photos to a plant that was edited before it", async () => {
    const photos = BASIL.photos.map((photo, index) => ({
      ...photo,
      url: `/serveMedia/${index}`,
    }));
    await savePlant({ ...editedBasil, photos: [BASIL.photos[1]] }, BASIL);

    await linkImportedPhotos(getFirestore(), { ...BASIL, photos });

    expect(await readPlant("basil")).toMatchObject({
      ...editedBasil,
      photos: [photos[1]],
    });
  });
});
