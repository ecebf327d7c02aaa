export * from "./colors";
export * from "./createStylesHook";
export * from "./metrics";
export * from "./typography";
export * from "./usePalette";
