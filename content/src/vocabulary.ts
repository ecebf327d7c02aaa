import affixes from "../vocabulary/affixes.json";
import conceptGroups from "../vocabulary/conceptGroups.json";
import conversationCues from "../vocabulary/cues/conversation.json";
import plantCues from "../vocabulary/cues/plants.json";
import problemCues from "../vocabulary/cues/problems.json";
import topicCues from "../vocabulary/cues/topics.json";
import arabicPhrases from "../vocabulary/phrases/ar.json";
import englishPhrases from "../vocabulary/phrases/en.json";
import spelling from "../vocabulary/spelling.json";
import gardeningConcepts from "../vocabulary/words/gardening.json";
import generalConcepts from "../vocabulary/words/general.json";
import wordLists from "../vocabulary/words/lists.json";
import plantAliases from "../vocabulary/words/plantAliases.json";

/** Comma-separated words and phrases. The Arabic ones include dialects. */
export interface WordList {
  en: string;
  ar: string;
}

/** The cues of one intent, by strength. docs/assistant-engine.md has the syntax. */
export type IntentCues = Partial<
  Record<"defining" | "usual" | "weak", string[]>
>;

const cues: Record<string, IntentCues> = {
  ...conversationCues,
  ...plantCues,
  ...problemCues,
  ...topicCues,
};

export const vocabulary = {
  affixes,
  conceptGroups,
  cues,
  gardeningConcepts,
  generalConcepts,
  phrases: { ar: arabicPhrases, en: englishPhrases },
  plantAliases,
  spelling,
  ...wordLists,
};
