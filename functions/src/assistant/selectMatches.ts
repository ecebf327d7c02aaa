import type { ScoredId } from "./model/types";

const MIN_CONFIDENCE = 0.4;
export const MAX_MATCH_COUNT = 3;

export interface Match<Candidate> {
  candidate: Candidate;
  confidence: number;
}

/** Keeps the best confident `scores` whose ids are in `candidates`, once each. */
export function selectMatches<Candidate extends { id: string }>(
  scores: ScoredId[],
  candidates: Candidate[]
): Match<Candidate>[] {
  return candidates
    .map((candidate) => ({
      candidate,
      confidence: scores.find(({ id }) => id === candidate.id)?.confidence ?? 0,
    }))
    .filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
    .sort((first, second) => second.confidence - first.confidence)
    .slice(0, MAX_MATCH_COUNT);
}
