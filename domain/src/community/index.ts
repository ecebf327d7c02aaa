export * from "./callables";
export * from "./formSchemas";
export * from "./moderation";
export * from "./moderationSchemas";
export * from "./paths";
export * from "./postSchemas";
