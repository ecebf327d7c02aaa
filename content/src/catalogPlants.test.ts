import { existsSync } from "node:fs";
import path from "node:path";

import {
  type CatalogPlant,
  normalizeSearchText,
  type PlantGuide,
} from "@gharsa/domain";

import { findDuplicates } from "./test-utils/findDuplicates";

import { catalogPlants } from "./index";

const PLANT_COUNT = 185;
const MIN_GUIDE_WORDS = 100;
const SENTENCE_BOUNDARY = /(?<=[.!?؟])\s+/;
const OPEN_LICENSE = /^(CC BY(-SA)? \d|CC0$|Public domain$)/;
const ILLUSTRATION_DIRECTORY = path.join(__dirname, "../../assets/plants");

function findPlantIds(predicate: (plant: CatalogPlant) => boolean) {
  return catalogPlants.filter(predicate).map((plant) => plant.id);
}

function countWords(guide: PlantGuide) {
  return Object.values(guide).join(" ").split(/\s+/).length;
}

describe("plants", () => {
  it(`number ${PLANT_COUNT}`, () => {
    expect(catalogPlants.map((plant) => plant.id)).toHaveLength(PLANT_COUNT);
  });

  it.each(["id", "nameAr", "nameEn", "scientificName"] as const)(
    "have a unique %s",
    (field) => {
      const values = catalogPlants.map((plant) =>
        normalizeSearchText(plant[field])
      );

      expect(findDuplicates(values)).toEqual([]);
    }
  );

  it("have minTempC below maxTempC", () => {
    expect(findPlantIds((plant) => plant.minTempC >= plant.maxTempC)).toEqual(
      []
    );
  });
});

describe.each(["guideAr", "guideEn"] as const)("%s", (field) => {
  it(`has at least ${MIN_GUIDE_WORDS} words`, () => {
    expect(
      findPlantIds((plant) => countWords(plant[field]) < MIN_GUIDE_WORDS)
    ).toEqual([]);
  });

  it("shares no sentence between plants", () => {
    const sentences = catalogPlants
      .flatMap((plant) => Object.values(plant[field]))
      .flatMap((paragraph) => paragraph.split(SENTENCE_BOUNDARY));

    expect(findDuplicates(sentences)).toEqual([]);
  });
});

describe("pictures", () => {
  it("include a photo of every plant", () => {
    expect(findPlantIds((plant) => plant.photos.length === 0)).toEqual([]);
  });

  it("credit the author of every photo", () => {
    expect(
      findPlantIds(({ photos }) =>
        photos.some((photo) => photo.author.trim() === "")
      )
    ).toEqual([]);
  });

  it("name an open licence for every photo", () => {
    expect(
      findPlantIds(({ photos }) =>
        photos.some((photo) => !OPEN_LICENSE.test(photo.license))
      )
    ).toEqual([]);
  });

  it("include an illustration of every plant", () => {
    expect(
      findPlantIds(
        ({ id }) => !existsSync(path.join(ILLUSTRATION_DIRECTORY, `${id}.webp`))
      )
    ).toEqual([]);
  });
});

describe("companion lists", () => {
  it.each(["companions", "antagonists"] as const)(
    "are symmetric in %s",
    (field) => {
      const plantsById = new Map(
        catalogPlants.map((plant) => [plant.id, plant])
      );

      expect(
        findPlantIds((plant) =>
          plant[field].some(
            (otherId) => !plantsById.get(otherId)?.[field].includes(plant.id)
          )
        )
      ).toEqual([]);
    }
  );

  it("are disjoint from antagonists", () => {
    expect(
      findPlantIds(({ companions, antagonists }) =>
        companions.some((id) => antagonists.includes(id))
      )
    ).toEqual([]);
  });

  it("are never empty", () => {
    expect(findPlantIds((plant) => plant.companions.length === 0)).toEqual([]);
  });
});
