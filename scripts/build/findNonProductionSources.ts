const NON_PRODUCTION_DIRECTORIES = ["dev", "test", "test-utils"];

/** The project's own dev and test files among a source map's `sources`. */
export function findNonProductionSources(sources: string[]): string[] {
  return sources.filter((source) => {
    const segments = source.split("/");
    return (
      !segments.includes("node_modules") &&
      NON_PRODUCTION_DIRECTORIES.some((name) => segments.includes(name))
    );
  });
}
