import { type IntentCues, vocabulary } from "@gharsa/content";

export const CUE_STRENGTHS = { defining: 3, usual: 2, weak: 1 } as const;

export interface Cue {
  intent: string;
  strength: number;
  /** Each item lists alternatives, of which one must be present. */
  required: string[][];
  excluded: string[];
}

function parseCue(intent: string, strength: number, source: string): Cue {
  const conditions = source.split(" ");
  return {
    intent,
    strength,
    required: conditions
      .filter((condition) => !condition.startsWith("!"))
      .map((condition) => condition.split("|")),
    excluded: conditions
      .filter((condition) => condition.startsWith("!"))
      .map((condition) => condition.slice(1)),
  };
}

function parseIntentCues(
  intent: string,
  { defining = [], usual = [], weak = [] }: IntentCues
): Cue[] {
  return [
    ...defining.map((cue) => parseCue(intent, CUE_STRENGTHS.defining, cue)),
    ...usual.map((cue) => parseCue(intent, CUE_STRENGTHS.usual, cue)),
    ...weak.map((cue) => parseCue(intent, CUE_STRENGTHS.weak, cue)),
  ];
}

/** Strongest first, then most specific first. */
const CUES = Object.entries(vocabulary.cues)
  .flatMap(([intent, intentCues]) => parseIntentCues(intent, intentCues))
  .sort(
    (first, second) =>
      second.strength - first.strength ||
      second.required.length - first.required.length
  );

/** The best cue that `features` satisfy, for each intent that has one. */
export function matchCues(features: ReadonlySet<string>): Map<string, Cue> {
  function hasAnyFeature(alternatives: string[]): boolean {
    return alternatives.some((feature) => features.has(feature));
  }

  const cuesByIntent = new Map<string, Cue>();
  for (const cue of CUES) {
    if (
      !cuesByIntent.has(cue.intent) &&
      cue.required.every(hasAnyFeature) &&
      !hasAnyFeature(cue.excluded)
    ) {
      cuesByIntent.set(cue.intent, cue);
    }
  }
  return cuesByIntent;
}
