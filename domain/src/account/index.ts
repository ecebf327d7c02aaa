export * from "./callables";
export * from "./paths";
