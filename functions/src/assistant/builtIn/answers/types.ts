import type { CatalogPlant, Language } from "@gharsa/domain";

import type { KnowledgeBase } from "../knowledgeBase";
import type { ParsedQuestion } from "../parseQuestion";
import type { RankedIntent } from "../rankIntents";
import type { ArticleMatch } from "../retrieval/articleSearch";
import type { BuiltInAnswer, QuestionInput } from "../types";

/** The results of the steps before the answer. */
export interface AnswerContext {
  knowledge: KnowledgeBase;
  input: QuestionInput;
  language: Language;
  question: ParsedQuestion;
  articleMatches: ArticleMatch[];
  rankedIntents: RankedIntent[];
}

export interface AnswerDraft {
  /** Defaults to `answer`. */
  responseType?: BuiltInAnswer["responseType"];
  sentences: string[];
  linkedPlants?: CatalogPlant[];
  relatedQuestions?: string[];
}
