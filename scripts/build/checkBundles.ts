import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { findNonProductionSources } from "./findNonProductionSources";

const BUNDLE_DIRECTORIES = [
  "dist/native/_expo/static/js/android",
  "dist/native/_expo/static/js/ios",
  "functions/lib",
];

function readBundledSources(directory: string): string[] {
  const mapFileNames = readdirSync(directory).filter((name) =>
    name.endsWith(".map")
  );
  if (mapFileNames.length === 0)
    throw new Error(`${directory} has no source map.`);

  return mapFileNames.flatMap(
    (name) =>
      JSON.parse(readFileSync(path.join(directory, name), "utf8")).sources
  );
}

for (const directory of BUNDLE_DIRECTORIES) {
  const sources = readBundledSources(directory);
  const forbiddenSources = findNonProductionSources(sources);
  if (forbiddenSources.length > 0) {
    throw new Error(`${directory} contains ${forbiddenSources.join(", ")}.`);
  }
  console.log(
    `${directory}: ${sources.length} modules, none from dev/ or tests`
  );
}
