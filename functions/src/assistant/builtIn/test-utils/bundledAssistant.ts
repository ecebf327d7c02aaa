import { catalogPlants, gardeningTopics, plantProblems } from "@gharsa/content";

import { createBuiltInAssistant } from "../createBuiltInAssistant";
import type { BuiltInAnswer, QuestionInput } from "../types";

export const bundledAssistant = createBuiltInAssistant({
  plants: catalogPlants,
  problems: plantProblems,
  topics: gardeningTopics,
});

export function askQuestion(
  question: string,
  input: Partial<QuestionInput> = {}
): BuiltInAnswer {
  return bundledAssistant.answerQuestion({
    question,
    language: "en",
    ...input,
  });
}
