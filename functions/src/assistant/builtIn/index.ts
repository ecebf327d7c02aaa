export { createBuiltInAssistant } from "./createBuiltInAssistant";
export type {
  AssistantContent,
  BuiltInAnswer,
  BuiltInAssistant,
  DiagnosisInput,
  ProblemMatch,
  QuestionInput,
} from "./types";
