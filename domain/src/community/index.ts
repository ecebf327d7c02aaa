export * from "./callables";
export * from "./formSchemas";
export * from "./moderation";
export * from "./moderationSchemas";
export * from "./postSchemas";
