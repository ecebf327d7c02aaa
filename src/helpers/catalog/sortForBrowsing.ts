import {
  type CatalogPlant,
  getLocalizedField,
  type Language,
  normalizeSearchText,
} from "@gharsa/domain";

/** Plants that most home gardens have, in display order. */
const POPULAR_PLANT_IDS = [
  "basil",
  "spearmint",
  "tomato",
  "arabian-jasmine",
  "lemon",
  "aloe-vera",
  "pothos",
  "chilli-pepper",
  "snake-plant",
  "damask-rose",
  "monstera",
  "sunflower",
];

function getPopularityRank({ id }: CatalogPlant): number {
  const index = POPULAR_PLANT_IDS.indexOf(id);
  return index === -1 ? POPULAR_PLANT_IDS.length : index;
}

/** The popular plants first, then the rest by name. */
export function sortForBrowsing(
  plants: CatalogPlant[],
  language: Language
): CatalogPlant[] {
  // Hermes delegates each Intl.Collator comparison to native code, which is slow.
  return plants
    .map((plant) => ({
      plant,
      rank: getPopularityRank(plant),
      name: normalizeSearchText(getLocalizedField(plant, "name", language)),
    }))
    .sort(
      (first, second) =>
        first.rank - second.rank || (first.name < second.name ? -1 : 1)
    )
    .map(({ plant }) => plant);
}
