import type { Language, SymptomSelection } from "@gharsa/domain";

export interface ModelQuestion {
  question: string;
  language: Language;
  /** What retrieval found for `question`. */
  passages: string[];
}

export interface ModelAnswer {
  responseType: "answer" | "unknown" | "offTopic";
  /** Meaningful only for `answer`. */
  text: string;
}

export interface PhotoQuery {
  jpeg: Buffer;
  /** What the gardener said about the photo. */
  notes: {
    description: string;
    catalogPlantId?: string | null;
    symptoms?: SymptomSelection | null;
  };
  /** The plants or problems from which the model chooses. */
  candidates: { id: string; name: string }[];
}

export interface ScoredId {
  id: string;
  confidence: number;
}

/** Each method rejects if the server fails or its reply is invalid. */
export interface AssistantModel {
  answerQuestion(question: ModelQuestion): Promise<ModelAnswer>;
  identifyPlant(query: PhotoQuery): Promise<ScoredId[]>;
  diagnosePlant(query: PhotoQuery): Promise<ScoredId[]>;
}
