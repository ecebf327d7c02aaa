export * from "./badges";
export * from "./callables";
export * from "./careScoring";
export * from "./challenges";
export * from "./points";
export * from "./publicStreak";
export * from "./schemas";
