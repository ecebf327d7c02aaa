import { gardeningTopics, plantProblems } from "./assistantFiles";
import { catalogPlants } from "./catalog";
import { vocabulary } from "./vocabulary";

const {
  conceptGroups,
  cues,
  gardeningConcepts,
  generalConcepts,
  phrases,
  plantAliases,
} = vocabulary;

/** The features that the engine computes, which no word list defines. */
const DERIVED_FEATURES = [
  "detail",
  "gardening",
  "namedPlant",
  "plantName",
  "toxicPlant",
  "twoPlants",
  "unknownNoun",
  "unlistedPlant",
];

const conceptNames = [
  ...Object.keys(gardeningConcepts),
  ...Object.keys(generalConcepts),
];
const plantIds = catalogPlants.map(({ id }) => id);
const featureNames = [
  ...conceptNames,
  ...Object.keys(conceptGroups),
  ...DERIVED_FEATURES,
  ...plantIds.map((id) => `@${id}`),
];

function findMissing(names: string[], definedNames: string[]): string[] {
  return names.filter((name) => !definedNames.includes(name));
}

function listPlaceholders(templates: Record<string, string>) {
  return Object.entries(templates).map(([key, template]) => [
    key,
    template.match(/\{\w+\}/g)?.sort(),
  ]);
}

describe("the assistant's vocabulary", () => {
  it("defines each feature once", () => {
    expect(featureNames).toEqual([...new Set(featureNames)]);
  });

  it("groups only defined concepts", () => {
    expect(
      findMissing(Object.values(conceptGroups).flat(), conceptNames)
    ).toEqual([]);
  });

  it("uses only defined features in cues", () => {
    const usedFeatures = Object.values(cues)
      .flatMap((intentCues) => Object.values(intentCues).flat())
      .flatMap((cue) => cue.match(/[^ |+!]+/g) ?? []);

    expect(findMissing(usedFeatures, featureNames)).toEqual([]);
  });

  it("has cues only for existing problems, topics and plant aspects", () => {
    const intents = Object.keys(cues).filter((intent) =>
      /^(problem|topic|plant):/.test(intent)
    );

    expect(
      findMissing(intents, [
        ...plantProblems.map(({ id }) => `problem:${id}`),
        ...gardeningTopics.map(({ id }) => `topic:${id}`),
        ...Object.keys(phrases.en.plantQuestions).map(
          (aspect) => `plant:${aspect}`
        ),
      ])
    ).toEqual([]);
  });

  it("has aliases only for catalogue plants", () => {
    expect(findMissing(Object.keys(plantAliases), plantIds)).toEqual([]);
  });

  it.each(["sentences", "plantQuestions"] as const)(
    "has the same %s and placeholders in both languages",
    (section) => {
      expect(listPlaceholders(phrases.ar[section])).toEqual(
        listPlaceholders(phrases.en[section])
      );
    }
  );
});
