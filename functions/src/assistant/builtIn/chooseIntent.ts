import type { AnswerSubject } from "@gharsa/domain";

import type { ParsedQuestion } from "./parseQuestion";
import type { RankedIntent } from "./rankIntents";
import { CUE_STRENGTHS } from "./retrieval/cues";

/** Rejects an intent whose answer could be about another plant than was meant. */
function isSafeIntent(
  { intent, cue, strength }: RankedIntent,
  { features }: ParsedQuestion
): boolean {
  if (intent === "offTopic" || intent === "unknown") {
    return true;
  }
  if (features.has("unlistedPlant")) {
    // A named pest or disease has the same remedy on any plant.
    return intent.startsWith("problem:") && strength === CUE_STRENGTHS.defining;
  }
  if (features.has("namedPlant")) {
    // Retrieval ignores plant names, so it finds the general version of a question.
    return cue !== undefined || intent.startsWith("problem:");
  }

  const dependsOnPlant =
    strength === CUE_STRENGTHS.weak || cue?.excluded.includes("namedPlant");
  return !(features.has("unknownNoun") && dependsOnPlant);
}

function isClearlyOffTopic({ intent, strength }: RankedIntent): boolean {
  return intent === "offTopic" && strength === CUE_STRENGTHS.defining;
}

/** Resolves the intents that refer to the previous answer, if it allows them. */
function resolveFollowUp(
  intent: string,
  previousSubject?: AnswerSubject | null
): string[] {
  const previousIntent = previousSubject?.intent ?? "";
  switch (intent) {
    case "followUp:none":
      return [];
    case "followUp:sameProblem":
      return previousSubject?.problemId
        ? [`problem:${previousSubject.problemId}`]
        : [];
    case "followUp:otherPlant":
      return previousIntent.startsWith("plant:") ||
        previousIntent === "emergency"
        ? [previousIntent]
        : [];
    default:
      return [intent];
  }
}

export function chooseIntent(
  question: ParsedQuestion,
  rankedIntents: RankedIntent[],
  previousSubject?: AnswerSubject | null
): string {
  if (rankedIntents.some(({ intent }) => intent === "emergency")) {
    return "emergency";
  }
  if (rankedIntents.some(isClearlyOffTopic)) {
    return "offTopic";
  }
  const [bestIntent] = rankedIntents
    .filter((rankedIntent) => isSafeIntent(rankedIntent, question))
    .flatMap(({ intent }) => resolveFollowUp(intent, previousSubject));
  return (
    bestIntent ?? (question.features.has("gardening") ? "unknown" : "offTopic")
  );
}
