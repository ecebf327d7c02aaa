import {
  type CatalogPlant,
  CLIMATES,
  getInlinePlantName,
  getLocalizedField,
  getSowingMonths,
  type Language,
} from "@gharsa/domain";

import { getPlants } from "../knowledgeBase";
import { isToxicPlant } from "../parseQuestion";

import { describeSchedules } from "./gardenAnswers";
import {
  formatCount,
  formatList,
  formatMonth,
  formatPhrase,
  formatPlantNames,
  formatSentence,
  type PhraseKey,
  type PlantAspect,
} from "./phrases";
import { listPlantQuestions } from "./relatedQuestions";
import type { AnswerContext, AnswerDraft } from "./types";

export const MAX_ANSWERED_PLANT_COUNT = 3;
const MAX_NEIGHBOR_COUNT = 5;

/** Formats a sentence whose placeholders are fields of `plant`. */
function formatFact(
  language: Language,
  plant: CatalogPlant,
  key: PhraseKey
): string {
  return formatSentence(language, key, {
    ...getLocalizedField(plant, "guide", language),
    plant: getInlinePlantName(plant, language),
    interval: formatCount(language, "interval", plant.baseWaterDays),
    harvestDays: formatCount(language, "days", plant.daysToHarvest ?? 0),
    litres: formatCount(language, "litres", plant.minPotLitres),
    spacingCm: plant.spacingCm,
    minTempC: plant.minTempC,
    maxTempC: plant.maxTempC,
  });
}

export function describeToxicity(
  language: Language,
  plant: CatalogPlant
): string {
  const isSameForBoth = plant.humanToxicity === plant.petToxicity;
  return formatPhrase(
    language,
    isSameForBoth ? "toxicity.same" : "toxicity.mixed",
    {
      plant: getInlinePlantName(plant, language),
      human: formatPhrase(language, `toxicity.${plant.humanToxicity}`),
      pet: formatPhrase(language, `toxicity.${plant.petToxicity}`),
    }
  );
}

/** The months for the garden's climate, or for every climate without a garden. */
function describeSowing(
  { language, input: { garden } }: AnswerContext,
  plant: CatalogPlant
): string[] {
  return (garden ? [garden.climate] : CLIMATES).map((climate) => {
    const months = getSowingMonths(
      plant,
      climate,
      garden?.isSouthernHemisphere ?? false
    ).map((month) => formatMonth(language, month));
    return formatPhrase(
      language,
      months.length > 0 ? "sowing.months" : "sowing.noMonths",
      {
        climate: formatPhrase(language, `climate.${climate}`),
        months: formatList(language, months),
      }
    );
  });
}

function describeNeighbors(
  { knowledge, language }: AnswerContext,
  plant: CatalogPlant
): string[] {
  const sentences = (["companions", "antagonists"] as const).flatMap((kind) => {
    const neighbors = getPlants(knowledge, plant[kind])
      .filter(({ published }) => published)
      .slice(0, MAX_NEIGHBOR_COUNT);
    return neighbors.length === 0
      ? []
      : formatPhrase(language, kind, {
          plant: getInlinePlantName(plant, language),
          plants: formatPlantNames(language, neighbors),
        });
  });
  return sentences.length > 0
    ? sentences
    : [formatFact(language, plant, "companions.none")];
}

function describePair(
  context: AnswerContext,
  first: CatalogPlant,
  second: CatalogPlant
): string[] {
  const { language } = context;
  const names = {
    first: getInlinePlantName(first, language),
    second: getInlinePlantName(second, language),
  };
  const pairReason = first.pairReasons[second.id];
  if (pairReason === undefined) {
    return [
      formatPhrase(language, "pair.unknown", names),
      ...describeNeighbors(context, first),
    ];
  }
  const key = first.companions.includes(second.id) ? "pair.good" : "pair.bad";
  return [
    formatSentence(language, key, names),
    getLocalizedField(pairReason, "reason", language),
  ];
}

function describeAspect(
  context: AnswerContext,
  aspect: PlantAspect,
  plant: CatalogPlant
): string[] {
  const { language } = context;

  function formatFacts(...keys: PhraseKey[]): string[] {
    return keys.map((key) => formatFact(language, plant, key));
  }

  switch (aspect) {
    case "overview":
      return formatFacts("overview", `sun.${plant.sun}`, "overview.watering");
    case "watering": {
      const schedules = describeSchedules(context, plant);
      return schedules.length > 0
        ? [...schedules, getLocalizedField(plant, "guide", language).watering]
        : formatFacts("watering");
    }
    case "light":
      return formatFacts("light", `sun.${plant.sun}`);
    case "harvest":
      return formatFacts(plant.daysToHarvest ? "harvest" : "harvest.noDays");
    case "sowing":
      return [...formatFacts("sowing"), ...describeSowing(context, plant)];
    case "temperature":
      return formatFacts("temperature", `heat.${plant.heatTolerance}`);
    case "salt":
      return formatFacts(`salt.${plant.saltTolerance}`);
    case "toxicity":
      return [
        describeToxicity(language, plant),
        ...(isToxicPlant(plant) ? formatFacts("toxicity.advice") : []),
      ];
    case "companions":
      return describeNeighbors(context, plant);
    default:
      return formatFacts(aspect);
  }
}

export function draftPlantAnswer(
  context: AnswerContext,
  aspect: PlantAspect
): AnswerDraft {
  const plants = context.question.plants.slice(0, MAX_ANSWERED_PLANT_COUNT);
  const [first, second] = plants;
  return {
    sentences:
      aspect === "companions" && first && second
        ? describePair(context, first, second)
        : plants.flatMap((plant) => describeAspect(context, aspect, plant)),
    linkedPlants: plants,
    relatedQuestions: listPlantQuestions(context, aspect),
  };
}
