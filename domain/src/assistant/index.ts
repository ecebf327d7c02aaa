export * from "./answerSchemas";
export * from "./callables";
export * from "./detectLanguage";
export * from "./messageSchemas";
export * from "./quota";
