export * from "./answerSchemas";
export * from "./callables";
