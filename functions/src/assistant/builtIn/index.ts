export { createBuiltInAssistant } from "./createBuiltInAssistant";
export { chooseLanguage } from "./text/words";
export type { BuiltInAnswer, BuiltInAssistant, QuestionInput } from "./types";
