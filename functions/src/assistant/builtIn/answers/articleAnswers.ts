import {
  type GardeningTopic,
  getLocalizedField,
  type PlantProblem,
} from "@gharsa/domain";

import { getPlants } from "../knowledgeBase";
import { CUE_STRENGTHS } from "../retrieval/cues";

import { formatPhrase, type PhraseKey } from "./phrases";
import {
  formatProblemQuestion,
  listRetrievedQuestions,
} from "./relatedQuestions";
import type { AnswerContext, AnswerDraft } from "./types";

/** A guess gets only the first steps, which are the least toxic ones. */
const FIRST_STEP_COUNT = 2;
const MAX_ALTERNATIVE_COUNT = 2;

export function draftTopicAnswer(
  context: AnswerContext,
  topic: GardeningTopic
): AnswerDraft {
  const { knowledge, language, question } = context;
  return {
    sentences: [getLocalizedField(topic, "answer", language)],
    linkedPlants: [...question.plants, ...getPlants(knowledge, topic.plantIds)],
    relatedQuestions: listRetrievedQuestions(context, `topic:${topic.id}`),
  };
}

function chooseProblemPhrase(
  { question: { features }, rankedIntents }: AnswerContext,
  problem: PlantProblem
): PhraseKey {
  const isInferred = rankedIntents.some(
    ({ intent, strength }) =>
      intent === `problem:${problem.id}` && strength < CUE_STRENGTHS.defining
  );
  if (isInferred) {
    return "problem.guess";
  }
  if (features.has("prevent")) {
    return "problem.prevention";
  }
  return features.has("why") || features.has("recognize")
    ? "problem.explanation"
    : "problem.treatment";
}

export function draftProblemAnswer(
  context: AnswerContext,
  problem: PlantProblem
): AnswerDraft {
  const { knowledge, language, question, rankedIntents } = context;
  const phraseKey = chooseProblemPhrase(context, problem);
  const steps = getLocalizedField(problem, "steps", language);
  const alternatives = rankedIntents
    .flatMap(({ intent }) => knowledge.problemsByIntent.get(intent) ?? [])
    .filter((alternative) => alternative !== problem)
    .slice(0, MAX_ALTERNATIVE_COUNT);

  return {
    sentences: [
      formatPhrase(language, phraseKey, {
        problem: getLocalizedField(problem, "name", language).toLowerCase(),
        symptoms: getLocalizedField(problem, "symptoms", language),
        causes: getLocalizedField(problem, "causes", language),
        prevention: getLocalizedField(problem, "prevention", language),
        steps: steps.map((step, index) => `${index + 1}. ${step}`).join("\n"),
        firstSteps: steps.slice(0, FIRST_STEP_COUNT).join(" "),
      }),
    ],
    linkedPlants: question.plants,
    relatedQuestions: [
      formatProblemQuestion(
        language,
        phraseKey === "problem.treatment" ? "prevention" : "treatment",
        problem
      ),
      ...alternatives.map((alternative) =>
        formatProblemQuestion(language, "treatment", alternative)
      ),
    ],
  };
}
