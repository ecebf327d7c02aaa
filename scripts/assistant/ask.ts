import { readFileSync } from "node:fs";

import { z } from "zod";

import { catalogPlants, gardeningTopics, plantProblems } from "@gharsa/content";
import { languageSchema } from "@gharsa/domain";

import { createBuiltInAssistant } from "../../functions/src/assistant/builtIn";

import { parseJsonLines } from "./parseJsonLines";

const USAGE = "Usage: npm run -s assistant:ask -- FILE";

const questionLineSchema = z.object({
  question: z.string(),
  language: languageSchema,
});

function printAnswers(filePath: string | undefined): void {
  if (filePath === undefined) {
    throw new Error(USAGE);
  }
  // Every line is parsed first, so a bad file prints no partial output.
  const inputs = parseJsonLines(
    readFileSync(filePath, "utf8"),
    questionLineSchema
  );
  const assistant = createBuiltInAssistant({
    plants: catalogPlants,
    problems: plantProblems,
    topics: gardeningTopics,
  });
  for (const input of inputs) {
    const { responseType, text } = assistant.answerQuestion(input);
    console.log(JSON.stringify({ responseType, text }));
  }
}

try {
  printAnswers(process.argv[2]);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
