import {
  type CatalogPlant,
  type GardenSummary,
  getDateParts,
  getDayDifference,
  getLocalizedField,
  getSowingMonths,
} from "@gharsa/domain";

import { findNicknamedPlants } from "../resolvePlants";

import {
  formatCount,
  formatList,
  formatMonth,
  formatPhrase,
  formatPlantNames,
  formatPlantQuestion,
} from "./phrases";
import type { AnswerContext, AnswerDraft } from "./types";

const MAX_LISTED_PLANT_COUNT = 6;
const MAX_SCHEDULE_COUNT = 3;
const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const SOWN_CATEGORIES = ["vegetable", "herb", "flower", "fruit"];
const DIFFICULTY_RANKS = { easy: 0, moderate: 1, hard: 2 };

type GardenPlant = GardenSummary["plants"][number];

function formatGardenPlant(
  { knowledge, language }: AnswerContext,
  { catalogPlantId, nickname, spaceName }: GardenPlant
): string {
  const plant = knowledge.plantsById.get(catalogPlantId);
  const plantName = plant
    ? getLocalizedField(plant, "name", language)
    : formatPhrase(language, "garden.unnamedPlant");
  return formatPhrase(language, "garden.plant", {
    plant: nickname || plantName,
    space: spaceName,
  });
}

/** Names the first plants. `totalCount` includes those that the summary omits. */
function formatGardenPlants(
  context: AnswerContext,
  gardenPlants: GardenPlant[],
  totalCount: number
): string {
  const { language } = context;
  const names = gardenPlants
    .slice(0, MAX_LISTED_PLANT_COUNT)
    .map((gardenPlant) => formatGardenPlant(context, gardenPlant));
  return formatPhrase(
    language,
    names.length < totalCount ? "garden.partialList" : "garden.fullList",
    {
      count: formatCount(language, "plants", totalCount),
      plants: formatList(language, names),
    }
  );
}

function describeSchedule(
  context: AnswerContext,
  { today }: GardenSummary,
  gardenPlant: GardenPlant
): string {
  const { language } = context;
  const daysUntilDue = getDayDifference(today, gardenPlant.dueDate);
  const values = {
    plant: formatGardenPlant(context, gardenPlant),
    days: formatCount(language, "days", Math.abs(daysUntilDue)),
    interval: formatCount(language, "interval", gardenPlant.intervalDays),
  };
  if (daysUntilDue < 0) {
    return formatPhrase(language, "schedule.overdue", values);
  }
  const key = (["schedule.today", "schedule.tomorrow"] as const)[daysUntilDue];
  return formatPhrase(language, key ?? "schedule.later", values);
}

/** When the gardener's own specimens of `plant` are due. Empty without any. */
export function describeSchedules(
  context: AnswerContext,
  plant: CatalogPlant
): string[] {
  const { garden, question } = context.input;
  if (!garden) {
    return [];
  }
  const specimens = garden.plants.filter(
    ({ catalogPlantId }) => catalogPlantId === plant.id
  );
  const nicknamedSpecimens = findNicknamedPlants(question, specimens);
  return (nicknamedSpecimens.length > 0 ? nicknamedSpecimens : specimens)
    .slice(0, MAX_SCHEDULE_COUNT)
    .map((gardenPlant) => describeSchedule(context, garden, gardenPlant));
}

function draftEmptyGardenAnswer({ language }: AnswerContext): AnswerDraft {
  return {
    sentences: [formatPhrase(language, "garden.empty")],
    relatedQuestions: [formatPhrase(language, "question.beginner")],
  };
}

export function draftUpcomingAnswer(
  context: AnswerContext,
  garden: GardenSummary
): AnswerDraft {
  if (garden.plantCount === 0) {
    return draftEmptyGardenAnswer(context);
  }
  return {
    sentences: [
      formatPhrase(context.language, "garden.upcoming"),
      ...garden.plants
        .slice(0, MAX_SCHEDULE_COUNT)
        .map((gardenPlant) => describeSchedule(context, garden, gardenPlant)),
    ],
  };
}

export function draftDueAnswer(
  context: AnswerContext,
  garden: GardenSummary
): AnswerDraft {
  const { language } = context;
  if (garden.plantCount === 0) {
    return draftEmptyGardenAnswer(context);
  }
  if (garden.dueCount === 0) {
    const nextSchedule = garden.plants
      .slice(0, 1)
      .map((gardenPlant) => describeSchedule(context, garden, gardenPlant));
    return {
      sentences: [formatPhrase(language, "garden.noneDue"), ...nextSchedule],
    };
  }
  const duePlants = garden.plants.filter(
    ({ dueDate }) => dueDate <= garden.today
  );
  const list = formatGardenPlants(context, duePlants, garden.dueCount);
  return { sentences: [formatPhrase(language, "garden.due", { list })] };
}

export function draftInventoryAnswer(
  context: AnswerContext,
  garden: GardenSummary
): AnswerDraft {
  if (garden.plantCount === 0) {
    return draftEmptyGardenAnswer(context);
  }
  const list = formatGardenPlants(context, garden.plants, garden.plantCount);
  return {
    sentences: [formatPhrase(context.language, "garden.inventory", { list })],
  };
}

/** The easiest plants to sow in the month that is named, or in this month. */
export function draftSowingAnswer(
  { knowledge, language, question }: AnswerContext,
  { today, climate, isSouthernHemisphere }: GardenSummary
): AnswerDraft {
  const { features } = question;
  const currentMonth = getDateParts(today).month;
  const month =
    MONTHS.find((candidate) => features.has(`month${candidate}`)) ??
    (features.has("nextMonth") ? (currentMonth % 12) + 1 : currentMonth);
  const namedCategories = SOWN_CATEGORIES.filter((name) => features.has(name));
  const categories =
    namedCategories.length > 0 ? namedCategories : SOWN_CATEGORIES;

  const plants = knowledge.publishedPlants
    .filter(({ category }) => categories.includes(category))
    .filter((plant) =>
      getSowingMonths(plant, climate, isSouthernHemisphere).includes(month)
    )
    .sort(
      (first, second) =>
        DIFFICULTY_RANKS[first.difficulty] - DIFFICULTY_RANKS[second.difficulty]
    )
    .slice(0, MAX_LISTED_PLANT_COUNT);

  return {
    sentences: [
      formatPhrase(
        language,
        plants.length > 0 ? "garden.sowing" : "garden.noSowing",
        {
          month: formatMonth(language, month),
          plants: formatPlantNames(language, plants),
        }
      ),
    ],
    linkedPlants: plants,
    relatedQuestions: plants.map((plant) =>
      formatPlantQuestion(language, "overview", plant)
    ),
  };
}
