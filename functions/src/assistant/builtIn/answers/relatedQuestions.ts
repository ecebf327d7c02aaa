import {
  getLocalizedField,
  type Language,
  type PlantProblem,
} from "@gharsa/domain";

import {
  formatPhrase,
  formatPlantQuestion,
  getPlantAspect,
  type PlantAspect,
} from "./phrases";
import type { AnswerContext } from "./types";

const SUGGESTED_ASPECTS: PlantAspect[] = [
  "watering",
  "light",
  "feeding",
  "problems",
];

export function listStarterQuestions(language: Language): string[] {
  return [
    formatPhrase(language, "question.beginner"),
    formatPhrase(language, "question.watering"),
    formatPhrase(language, "question.heat"),
  ];
}

export function formatProblemQuestion(
  language: Language,
  kind: "treatment" | "prevention",
  problem: PlantProblem
): string {
  return formatPhrase(language, `question.${kind}`, {
    problem: getLocalizedField(problem, "name", language).toLowerCase(),
  });
}

/** Questions about the first plant of the question, if it has one. */
export function listPlantQuestions(
  { language, question, rankedIntents }: AnswerContext,
  answeredAspect?: PlantAspect
): string[] {
  // A question can ask two things, and the answer covers only one of them.
  const askedAspects = rankedIntents.flatMap(
    ({ intent }) => getPlantAspect(intent) ?? []
  );
  const aspects = [...askedAspects, ...SUGGESTED_ASPECTS].filter(
    (aspect) => aspect !== answeredAspect
  );
  return question.plants
    .slice(0, 1)
    .filter(({ published }) => published)
    .flatMap((plant) =>
      aspects.map((aspect) => formatPlantQuestion(language, aspect, plant))
    );
}

/** One question for each retrieved topic or problem, best first. */
export function listRetrievedQuestions(
  { knowledge, language, articleMatches }: AnswerContext,
  answeredIntent?: string
): string[] {
  return articleMatches
    .filter(({ article }) => article.id !== answeredIntent)
    .flatMap(({ article }) => {
      const topic = knowledge.topicsByIntent.get(article.id);
      if (topic) {
        return getLocalizedField(topic, "questions", language).slice(0, 1);
      }
      const problem = knowledge.problemsByIntent.get(article.id);
      return problem
        ? formatProblemQuestion(language, "treatment", problem)
        : [];
    });
}
