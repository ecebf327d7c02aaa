import type { KnowledgeBase } from "./knowledgeBase";
import type { ParsedQuestion } from "./parseQuestion";
import { getProblemPrior } from "./problemPrior";
import type { ArticleMatch } from "./retrieval/articleSearch";
import { type Cue, CUE_STRENGTHS, matchCues } from "./retrieval/cues";

/** An example this similar to the question counts as a weak cue. */
const MIN_EXAMPLE_SIMILARITY = 0.75;
/** Stricter, because a keyword such as "holiday" is also an everyday word. */
const MIN_SIMILARITY_WITHOUT_CONTEXT = 0.95;
const CUE_CONDITION_SCORE = 0.15;
/** The retrieval score of an intent that has no article, such as a greeting. */
const NEUTRAL_RETRIEVAL_SCORE = 0.5;

export interface RankedIntent {
  intent: string;
  /** Undefined when retrieval alone found the intent. */
  cue?: Cue;
  strength: number;
  score: number;
}

/**
 * The intents that a cue or a near example supports, best first. A problem that
 * the plant cannot get is kept only when the question names it.
 */
export function rankIntents(
  { problemsByIntent, topicsByIntent }: KnowledgeBase,
  { features, plants }: ParsedQuestion,
  articleMatches: ArticleMatch[]
): RankedIntent[] {
  function getRetrievalScore(intent: string): number {
    if (!problemsByIntent.has(intent) && !topicsByIntent.has(intent)) {
      return NEUTRAL_RETRIEVAL_SCORE;
    }
    const match = articleMatches.find(({ article }) => article.id === intent);
    return match ? (match.relevance + match.similarity) / 2 : 0;
  }

  function getPrior(intent: string): number {
    const problem = problemsByIntent.get(intent);
    return problem ? getProblemPrior(problem, plants[0]) : 1;
  }

  const cuesByIntent = matchCues(features);
  const minSimilarity =
    features.has("gardening") || features.has("treat")
      ? MIN_EXAMPLE_SIMILARITY
      : MIN_SIMILARITY_WITHOUT_CONTEXT;
  const retrievedIntents = articleMatches
    .filter(({ similarity }) => similarity >= minSimilarity)
    .map(({ article }) => article.id);

  return [...new Set([...cuesByIntent.keys(), ...retrievedIntents])]
    .map((intent) => {
      const cue = cuesByIntent.get(intent);
      const strength = cue?.strength ?? CUE_STRENGTHS.weak;
      const specificity = CUE_CONDITION_SCORE * (cue?.required.length ?? 0);
      const priorPenalty = 1 - getPrior(intent);
      const score =
        strength + specificity + getRetrievalScore(intent) - priorPenalty;
      return { intent, cue, strength, score };
    })
    .filter(
      ({ intent, strength }) =>
        getPrior(intent) > 0 || strength === CUE_STRENGTHS.defining
    )
    .sort((first, second) => second.score - first.score);
}
