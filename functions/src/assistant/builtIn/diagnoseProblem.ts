import type { CatalogPlant, PlantProblem, SoilState } from "@gharsa/domain";

import type { KnowledgeBase } from "./knowledgeBase";
import { parseQuestion } from "./parseQuestion";
import { getProblemPrior } from "./problemPrior";
import { rankIntents } from "./rankIntents";
import { findNamedPlants } from "./resolvePlants";
import type { Token } from "./text/tokenizer";
import type { DiagnosisInput, ObservedSign, ProblemMatch } from "./types";

const MAX_MATCH_COUNT = 5;
const MAX_CONFIDENCE = 0.9;
const DEFINING_SIGN_WEIGHT = 3;
/** The intent score of a description that leaves no doubt. */
const CONCLUSIVE_INTENT_SCORE = 3.5;
const MATCHING_SOIL_FACTOR = 1.3;
const CONFLICTING_SOIL_FACTOR = 0.6;
/** Keeps many unlikely problems from outweighing one likely problem. */
const LIKELIHOOD_EXPONENT = 4;

function getSoilFactor(
  { soilStates }: PlantProblem,
  soil?: SoilState | null
): number {
  if (!soil || soilStates.length === 0) {
    return 1;
  }
  return soilStates.includes(soil)
    ? MATCHING_SOIL_FACTOR
    : CONFLICTING_SOIL_FACTOR;
}

function getSignEvidence(
  problem: PlantProblem,
  observed: ObservedSign
): number {
  const sign = problem.signs.find(
    ({ part, symptom }) =>
      part === observed.part && symptom === observed.symptom
  );
  return (sign?.weight ?? 0) / DEFINING_SIGN_WEIGHT;
}

/** The evidence that a description gives for each problem, by intent. */
function getDescriptionEvidence(
  knowledge: KnowledgeBase,
  tokens: Token[],
  plant?: CatalogPlant
): Map<string, number> {
  const question = parseQuestion(tokens, plant ? [plant] : []);
  // A description is about a plant even when it has no gardening word.
  question.features.add("gardening");
  return new Map(
    rankIntents(knowledge, question, knowledge.searchArticles(question.terms))
      .filter(({ intent }) => knowledge.problemsByIntent.has(intent))
      .map(({ intent, score }) => [intent, score / CONCLUSIVE_INTENT_SCORE])
  );
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/**
 * A confidence is high when the problem explains the observations (evidence)
 * and the other problems do not (its share of the total likelihood).
 */
export function diagnoseProblem(
  knowledge: KnowledgeBase,
  { description, signs, soil, catalogPlantId }: DiagnosisInput
): ProblemMatch[] {
  const tokens = knowledge.tokenizeText(description ?? "");
  const plant =
    knowledge.plantsById.get(catalogPlantId ?? "") ??
    findNamedPlants(tokens)[0];
  const descriptionEvidence = getDescriptionEvidence(knowledge, tokens, plant);

  const candidates = [...knowledge.problemsByIntent].map(
    ([intent, problem]) => {
      const observations = (signs ?? []).map((sign) =>
        getSignEvidence(problem, sign)
      );
      if (descriptionEvidence.size > 0) {
        observations.push(descriptionEvidence.get(intent) ?? 0);
      }
      const evidence =
        sumValues(observations) / Math.max(1, observations.length);
      const prior =
        getProblemPrior(problem, plant) * getSoilFactor(problem, soil);
      const likelihood = (evidence * prior) ** LIKELIHOOD_EXPONENT;
      return { problem, evidence, likelihood };
    }
  );
  const totalLikelihood = sumValues(
    candidates.map(({ likelihood }) => likelihood)
  );

  return candidates
    .filter(({ likelihood }) => likelihood > 0)
    .map(({ problem, evidence, likelihood }) => ({
      problem,
      confidence:
        MAX_CONFIDENCE *
        Math.sqrt((Math.min(1, evidence) * likelihood) / totalLikelihood),
    }))
    .sort((first, second) => second.confidence - first.confidence)
    .slice(0, MAX_MATCH_COUNT);
}
