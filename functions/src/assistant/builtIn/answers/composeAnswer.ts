import type { GardenSummary } from "@gharsa/domain";

import { isToxicPlant } from "../parseQuestion";
import { createPlantArticle } from "../retrieval/articles";
import type { BuiltInAnswer } from "../types";

import { draftProblemAnswer, draftTopicAnswer } from "./articleAnswers";
import {
  draftDueAnswer,
  draftInventoryAnswer,
  draftSowingAnswer,
  draftUpcomingAnswer,
} from "./gardenAnswers";
import { formatPhrase, getPlantAspect } from "./phrases";
import {
  describeToxicity,
  draftPlantAnswer,
  MAX_ANSWERED_PLANT_COUNT,
} from "./plantAnswers";
import {
  listPlantQuestions,
  listRetrievedQuestions,
  listStarterQuestions,
} from "./relatedQuestions";
import type { AnswerContext, AnswerDraft } from "./types";

const MAX_LINK_COUNT = 6;
const MAX_RELATED_QUESTION_COUNT = 3;
const MAX_PASSAGE_COUNT = 4;

const PRECAUTION_INTENTS = [
  "plant:toxicity",
  "topic:poisonous-plants",
  "unknown",
];

const GARDEN_DRAFTERS = new Map<
  string,
  (context: AnswerContext, garden: GardenSummary) => AnswerDraft
>([
  ["garden:due", draftDueAnswer],
  ["garden:upcoming", draftUpcomingAnswer],
  ["garden:inventory", draftInventoryAnswer],
  ["garden:sowing", draftSowingAnswer],
]);

/** The topics that answer a garden question when there is no garden summary. */
const GARDEN_FALLBACK_INTENTS = new Map([
  ["garden:due", "topic:when-to-water"],
  ["garden:upcoming", "topic:when-to-water"],
  ["garden:sowing", "topic:growing-seasons"],
]);

function draftEmergencyAnswer({
  language,
  question,
}: AnswerContext): AnswerDraft {
  const plants = question.plants.slice(0, MAX_ANSWERED_PLANT_COUNT);
  const isAboutPet =
    question.features.has("pet") && !question.features.has("child");
  return {
    sentences: [
      formatPhrase(language, isAboutPet ? "emergency.pet" : "emergency.anyone"),
      formatPhrase(language, "emergency.firstAid"),
      // Only warnings: a misread name must never reassure.
      ...plants
        .filter(isToxicPlant)
        .map((plant) => describeToxicity(language, plant)),
    ],
    linkedPlants: plants,
  };
}

function draftUnknownAnswer(context: AnswerContext): AnswerDraft {
  const { language, question } = context;
  const isUnlistedPlant = question.features.has("unlistedPlant");
  return {
    responseType: "unknown",
    sentences: [
      formatPhrase(language, isUnlistedPlant ? "unknown.plant" : "unknown"),
    ],
    linkedPlants: question.plants,
    relatedQuestions: [
      ...listPlantQuestions(context),
      ...listRetrievedQuestions(context),
      ...listStarterQuestions(language),
    ],
  };
}

function draftConversationAnswer(
  intent: string,
  context: AnswerContext
): AnswerDraft {
  const { language } = context;
  switch (intent) {
    case "emergency":
      return draftEmergencyAnswer(context);
    case "thanks":
    case "farewell":
      return { sentences: [formatPhrase(language, intent)] };
    case "greeting":
    case "offTopic":
      return {
        responseType: intent === "offTopic" ? "offTopic" : "answer",
        sentences: [formatPhrase(language, intent)],
        relatedQuestions: listStarterQuestions(language),
      };
    default:
      return draftUnknownAnswer(context);
  }
}

function draftAnswer(intent: string, context: AnswerContext): AnswerDraft {
  const { knowledge, input } = context;
  const topic = knowledge.topicsByIntent.get(intent);
  if (topic) {
    return draftTopicAnswer(context, topic);
  }
  const problem = knowledge.problemsByIntent.get(intent);
  if (problem) {
    return draftProblemAnswer(context, problem);
  }
  const draftGardenAnswer = GARDEN_DRAFTERS.get(intent);
  if (draftGardenAnswer && input.garden) {
    return draftGardenAnswer(context, input.garden);
  }
  const aspect = getPlantAspect(intent);
  return aspect
    ? draftPlantAnswer(context, aspect)
    : draftConversationAnswer(intent, context);
}

/** Opens an answer that could be to an emergency which no cue recognized. */
function listPrecautions(
  intent: string,
  { language, question }: AnswerContext
): string[] {
  return question.features.has("victim") && PRECAUTION_INTENTS.includes(intent)
    ? [formatPhrase(language, "precaution")]
    : [];
}

/** The guides of the question's plants, then the best retrieved articles. */
function listPassages({
  language,
  question,
  articleMatches,
}: AnswerContext): string[] {
  const articles = [
    ...question.plants.map(createPlantArticle),
    ...articleMatches.map(({ article }) => article),
  ];
  return takeUnique(
    articles.map(({ text }) => text[language]),
    MAX_PASSAGE_COUNT
  );
}

function takeUnique<Item>(items: Item[], maxCount: number): Item[] {
  return [...new Set(items)].slice(0, maxCount);
}

export function composeAnswer(
  chosenIntent: string,
  context: AnswerContext
): BuiltInAnswer {
  const { knowledge, input, language, question } = context;
  const intent = input.garden
    ? chosenIntent
    : (GARDEN_FALLBACK_INTENTS.get(chosenIntent) ?? chosenIntent);
  const {
    responseType = "answer",
    sentences,
    linkedPlants = [],
    relatedQuestions = [],
  } = draftAnswer(intent, context);

  return {
    responseType,
    language,
    text: [...listPrecautions(intent, context), ...sentences].join(" "),
    links: takeUnique(linkedPlants, MAX_LINK_COUNT)
      .filter(({ published }) => published)
      .map(({ id }) => ({ type: "catalogPlant", catalogPlantId: id })),
    relatedQuestions: takeUnique(relatedQuestions, MAX_RELATED_QUESTION_COUNT),
    subject: {
      plantIds: question.plants
        .slice(0, MAX_ANSWERED_PLANT_COUNT)
        .map(({ id }) => id),
      intent: responseType === "answer" ? intent : null,
      problemId: knowledge.problemsByIntent.get(intent)?.id ?? null,
    },
    passages: responseType === "unknown" ? listPassages(context) : [],
  };
}
