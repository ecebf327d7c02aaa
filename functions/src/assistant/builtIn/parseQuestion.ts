import { vocabulary } from "@gharsa/content";
import type { CatalogPlant } from "@gharsa/domain";

import { listTerms, type Token } from "./text/tokenizer";
import { hasArticle } from "./text/wordForms";

export interface ParsedQuestion {
  /** The plants that the question is about, in order of mention. */
  plants: CatalogPlant[];
  /** The query for retrieval. */
  terms: string[];
  /** What cues test: concepts, their groups and pairs, and derived features. */
  features: Set<string>;
}

/** These select the part of an article to quote, not the article. */
const REQUEST_TERMS = ["treat", "prevent"];
const CONCEPT_GROUPS = Object.entries(vocabulary.conceptGroups);

/** The concepts of `token` and the groups that contain them. */
function listConcepts({ concepts, plant }: Token): string[] {
  const groups = CONCEPT_GROUPS.filter(([, members]) =>
    concepts.some((concept) => members.includes(concept))
  ).map(([group]) => group);
  return [...concepts, ...groups, ...(plant ? ["plantName"] : [])];
}

/** `first+second` for concepts that only stop words separate. */
function listConceptPairs(tokens: Token[]): string[] {
  const conceptLists = tokens
    .filter(({ terms, plant }) => terms.length > 0 || plant)
    .map(listConcepts);
  return conceptLists.flatMap((concepts, index) =>
    concepts.flatMap((first) =>
      (conceptLists[index + 1] ?? []).map((second) => `${first}+${second}`)
    )
  );
}

function precedesPlantName(token: Token): boolean {
  return (
    listConcepts(token).includes("takesPlantName") ||
    token.words.some((word) => vocabulary.affixes.determiners.includes(word))
  );
}

/** True when an unknown word stands where the name of a plant could. */
function hasUnknownNoun(tokens: Token[]): boolean {
  return tokens.some(({ isUnknown, words }, index) => {
    const previousToken = tokens[index - 1];
    const nextToken = tokens[index + 1];
    return (
      isUnknown &&
      (words.some(hasArticle) ||
        previousToken === undefined ||
        precedesPlantName(previousToken) ||
        (nextToken && listConcepts(nextToken).includes("followsPlantName")))
    );
  });
}

function isGardeningToken({ concepts, plant }: Token): boolean {
  return (
    plant !== undefined ||
    concepts.includes("unlistedPlant") ||
    concepts.some((concept) => concept in vocabulary.gardeningConcepts)
  );
}

/** False for stop words, plant names and words that fit any question. */
function isDetailToken(token: Token): boolean {
  return (
    token.terms.length > 0 &&
    token.plant === undefined &&
    !listConcepts(token).includes("generic")
  );
}

export function isToxicPlant({
  humanToxicity,
  petToxicity,
}: CatalogPlant): boolean {
  return humanToxicity === "toxic" || petToxicity === "toxic";
}

function listDerivedFeatures(
  tokens: Token[],
  plants: CatalogPlant[]
): string[] {
  const features = {
    namedPlant: plants.length > 0,
    twoPlants: plants.length > 1,
    toxicPlant: plants.some(isToxicPlant),
    unknownNoun: hasUnknownNoun(tokens),
    gardening: tokens.some(isGardeningToken),
    detail: tokens.some(isDetailToken),
  };
  return Object.entries(features)
    .filter(([, isPresent]) => isPresent)
    .map(([feature]) => feature);
}

export function parseQuestion(
  tokens: Token[],
  plants: CatalogPlant[]
): ParsedQuestion {
  return {
    plants,
    terms: listTerms(tokens).filter((term) => !REQUEST_TERMS.includes(term)),
    features: new Set([
      ...tokens.flatMap(listConcepts),
      ...listConceptPairs(tokens),
      ...listDerivedFeatures(tokens, plants),
      ...plants.map(({ id }) => `@${id}`),
    ]),
  };
}
