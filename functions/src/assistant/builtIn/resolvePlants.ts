import type { CatalogPlant, GardenSummary } from "@gharsa/domain";

import { getPlants, type KnowledgeBase } from "./knowledgeBase";
import { parseQuestion } from "./parseQuestion";
import { matchCues } from "./retrieval/cues";
import type { Token } from "./text/tokenizer";
import { getWordForms } from "./text/wordForms";
import { splitWords } from "./text/words";
import type { QuestionInput } from "./types";

/** A name that is also an everyday word (ورد) counts only when it is alone. */
export function findNamedPlants(tokens: Token[]): CatalogPlant[] {
  const nameTokens = tokens.filter(({ plant }) => plant);
  const unambiguousTokens = nameTokens.filter(
    ({ concepts }) => concepts.length === 0
  );
  const chosenTokens =
    unambiguousTokens.length > 0 ? unambiguousTokens : nameTokens;
  return [...new Set(chosenTokens.flatMap(({ plant }) => plant ?? []))];
}

/** The `gardenPlants` whose nickname occurs in `question`. */
export function findNicknamedPlants(
  question: string,
  gardenPlants: GardenSummary["plants"]
): GardenSummary["plants"] {
  const words = splitWords(question).map(getWordForms);
  return gardenPlants.filter(({ nickname }) => {
    const nicknameWords = splitWords(nickname ?? "");
    return (
      nicknameWords.length > 0 &&
      words.some((_, startIndex) =>
        nicknameWords.every((word, offset) =>
          words[startIndex + offset]?.nounForms.includes(word)
        )
      )
    );
  });
}

/**
 * A suggested question is no follow-up, nor is one with a subject of its own.
 * An unknown word could be such a subject.
 */
function isStandaloneQuestion(
  { topicsByIntent }: KnowledgeBase,
  question: string,
  tokens: Token[]
): boolean {
  return (
    tokens.some(({ isUnknown }) => isUnknown) ||
    matchCues(parseQuestion(tokens, []).features).has("followUp:none") ||
    [...topicsByIntent.values()].some(({ questionsAr, questionsEn }) =>
      [questionsAr[0], questionsEn[0]].includes(question)
    )
  );
}

/** The plants meant: by name, else by nickname, else by the previous answer. */
export function resolvePlants(
  knowledge: KnowledgeBase,
  input: QuestionInput,
  tokens: Token[]
): CatalogPlant[] {
  const namedPlants = findNamedPlants(tokens);
  if (namedPlants.length > 0) {
    return namedPlants;
  }
  const nicknamedIds = findNicknamedPlants(
    input.question,
    input.garden?.plants ?? []
  ).map(({ catalogPlantId }) => catalogPlantId);
  if (nicknamedIds.length > 0) {
    return getPlants(knowledge, [...new Set(nicknamedIds)]);
  }
  return isStandaloneQuestion(knowledge, input.question, tokens)
    ? []
    : getPlants(knowledge, input.previousSubject?.plantIds ?? []);
}
