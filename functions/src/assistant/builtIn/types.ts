import type {
  AnswerLink,
  AnswerSubject,
  CatalogPlant,
  GardeningTopic,
  GardenSummary,
  Language,
  PlantPart,
  PlantProblem,
  SoilState,
  Symptom,
} from "@gharsa/domain";

export interface AssistantContent {
  plants: readonly CatalogPlant[];
  problems: readonly PlantProblem[];
  topics: readonly GardeningTopic[];
}

export interface QuestionInput {
  question: string;
  /** The app's language. An Arabic question overrides it. */
  language: Language;
  garden?: GardenSummary | null;
  previousSubject?: AnswerSubject | null;
}

export interface BuiltInAnswer {
  responseType: "answer" | "unknown" | "offTopic";
  language: Language;
  text: string;
  links: AnswerLink[];
  relatedQuestions: string[];
  subject: AnswerSubject;
  /** Context for a model. Empty unless `responseType` is `unknown`. */
  passages: string[];
}

export interface ObservedSign {
  part: PlantPart;
  symptom: Symptom;
}

export interface DiagnosisInput {
  description?: string | null;
  signs?: readonly ObservedSign[] | null;
  soil?: SoilState | null;
  catalogPlantId?: string | null;
}

export interface ProblemMatch {
  problem: PlantProblem;
  /** A heuristic score from 0 to 1. Under 0.4 means not sure. */
  confidence: number;
}

export interface BuiltInAssistant {
  answerQuestion(input: QuestionInput): BuiltInAnswer;
  /** The likely problems, best first. */
  diagnoseProblem(input: DiagnosisInput): ProblemMatch[];
}
