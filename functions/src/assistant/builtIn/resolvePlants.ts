import type { CatalogPlant, GardenSummary } from "@gharsa/domain";

import { getPlants, type KnowledgeBase } from "./knowledgeBase";
import { listConcepts } from "./parseQuestion";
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

/** The plants of `garden` whose nickname occurs in `question`. */
function findNicknamedPlants({
  question,
  garden,
}: QuestionInput): GardenSummary["plants"] {
  const words = splitWords(question).map(getWordForms);
  return (garden?.plants ?? []).filter(({ nickname }) => {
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

/** A suggested question, or one with a subject of its own, is no follow-up. */
function isStandaloneQuestion(
  { topicsByIntent }: KnowledgeBase,
  question: string,
  tokens: Token[]
): boolean {
  return (
    tokens.flatMap(listConcepts).includes("newSubject") ||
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
  const nicknamedIds = findNicknamedPlants(input).map(
    ({ catalogPlantId }) => catalogPlantId
  );
  if (nicknamedIds.length > 0) {
    return getPlants(knowledge, [...new Set(nicknamedIds)]);
  }
  return isStandaloneQuestion(knowledge, input.question, tokens)
    ? []
    : getPlants(knowledge, input.previousSubject?.plantIds ?? []);
}
