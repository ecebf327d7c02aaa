import fc from "fast-check";

import { buildCatalogPlant } from "../test-utils/catalog";

import { createCatalogIndex, searchCatalog } from "./search";

const PLANTS = [
  {
    id: "lemon-balm",
    nameEn: "Lemon balm",
    nameAr: "مليسة",
    synonymsEn: ["Lemon mint"],
  },
  { id: "lemongrass", nameEn: "Lemongrass", nameAr: "حشيشة الليمون" },
  { id: "lemon", nameEn: "Lemon", nameAr: "ليمون" },
  { id: "tomato", nameEn: "Tomato", nameAr: "طماطم", synonymsAr: ["بندورة"] },
  { id: "eggplant", nameEn: "Eggplant", synonymsEn: ["Aubergine"] },
  { id: "rosemary", nameEn: "Rosemary", nameAr: "إكليل الجبل" },
  { id: "rose", nameEn: "Damask rose" },
  { id: "molokhia", nameAr: "ملوخية", scientificName: "Corchorus olitorius" },
  { id: "basil", nameEn: "Basil", nameAr: "ريحان", synonymsAr: ["حبق"] },
  { id: "habak-mint", nameEn: "Habak mint", nameAr: "حبق" },
  { id: "jasmine", nameAr: "فُلّ" },
  { id: "broad-bean", nameAr: "فول" },
  { id: "radish", nameEn: "Radish", nameAr: "فجل" },
  { id: "lily", nameEn: "Peace lily" },
].map(buildCatalogPlant);

const index = createCatalogIndex(PLANTS);

function searchIds(query: string) {
  return searchCatalog(index, query).map(({ id }) => id);
}

describe("searchCatalog", () => {
  it.each([
    ["a name without its hamza", "اكليل", "rosemary"],
    ["haa for taa marbuta", "ملوخيه", "molokhia"],
    ["a name with the article", "الطماطم", "tomato"],
    ["the article and one letter", "الط", "tomato"],
    ["a half-typed second article", "حشيشة ا", "lemongrass"],
    ["an Arabic synonym", "بندورة", "tomato"],
    ["an English synonym", "aubergine", "eggplant"],
    ["a scientific name", "corchorus", "molokhia"],
    ["a prefix in capitals", " AUBER", "eggplant"],
    ["words in any order", "balm lemon", "lemon-balm"],
    ["an extra space", "egg plant", "eggplant"],
    ["a missing space", "peacelily", "lily"],
    ["a wrong letter", "tomito", "tomato"],
    ["swapped letters", "bsail", "basil"],
    ["two typos in a long word", "obergine", "eggplant"],
    ["an Arabic typo", "ريخان", "basil"],
    ["an unlisted variety", "roma tomato plant", "tomato"],
  ])("accepts %s", (_description, query, expected) => {
    expect(searchIds(query)).toEqual([expected]);
  });

  it.each([
    ["tomatos", "tomato"],
    ["tomatoes", "tomato"],
    ["radishes", "radish"],
    ["lilies", "lily"],
    ["roses", "rose"],
  ])("reads %s as the plural of %s", (query, expected) => {
    expect(searchIds(query)).toEqual([expected]);
  });

  it.each(["lemon", "lemons", "lem", "الليمون"])(
    "ranks Lemon first for %s",
    (query) => {
      expect(searchIds(query)[0]).toBe("lemon");
    }
  );

  it("ranks a whole word before a longer word that starts with it", () => {
    expect(searchIds("rose")).toEqual(["rose", "rosemary"]);
  });

  it("ranks an exact scientific name before its words in other fields", () => {
    const rosemary = buildCatalogPlant({
      id: "rosemary",
      scientificName: "Salvia rosmarinus",
      synonymsEn: ["Rosmarinus officinalis"],
    });
    const sage = buildCatalogPlant({ scientificName: "Salvia officinalis" });
    expect(
      searchCatalog(
        createCatalogIndex([rosemary, sage]),
        "Salvia officinalis"
      )[0]
    ).toBe(sage);
  });

  it("ranks a name before the same word as a synonym", () => {
    expect(searchIds("حبق")).toEqual(["habak-mint", "basil"]);
  });

  it.each([
    ["فل", "jasmine"],
    ["فول", "broad-bean"],
  ])("adds no fuzzy matches to the exact name %s", (query, expected) => {
    expect(searchIds(query)).toEqual([expected]);
  });

  it.each(["", "  ", "ا", "ال"])("lists every plant for %j", (query) => {
    expect(searchCatalog(index, query)).toEqual(PLANTS);
  });

  it.each(["bicycle", "constructor", "unknown plant"])(
    "finds nothing for %j",
    (query) => {
      expect(searchIds(query)).toEqual([]);
    }
  );

  it("reads only the start of an over-long query", () => {
    expect(searchIds(`${"basil ".repeat(100_000)}tomato`)).toEqual(["basil"]);
  });

  it("omits unpublished plants", () => {
    const plant = buildCatalogPlant({ nameEn: "Basil", published: false });
    expect(searchCatalog(createCatalogIndex([plant]), "basil")).toEqual([]);
  });

  it("returns each plant at most once for any text", () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string(), fc.string({ unit: "binary" })),
        (query) => {
          const ids = searchIds(query);
          expect(ids).toEqual([...new Set(ids)]);
        }
      )
    );
  });
});
