export { createBuiltInAssistant } from "./createBuiltInAssistant";
export { chooseLanguage } from "./text/words";
export type {
  AssistantContent,
  BuiltInAnswer,
  BuiltInAssistant,
  DiagnosisInput,
  ProblemMatch,
  QuestionInput,
} from "./types";
