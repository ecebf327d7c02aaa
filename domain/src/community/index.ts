export * from "./callables";
export * from "./formSchemas";
export * from "./moderationSchemas";
export * from "./paths";
export * from "./postSchemas";
