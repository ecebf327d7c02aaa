import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import glyphMap from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";

const SOURCE_FILE_PATTERN = /(?<!\.test)\.tsx?$/;
const STRING_LITERAL_PATTERN = /(?<=")[a-z\d-]+(?=")/g;

/** Returns the code point of each Ionicons name that is a string literal. */
export function findUsedGlyphs(
  sourceDirectory: string
): Record<string, number> {
  const source = readdirSync(sourceDirectory, {
    encoding: "utf8",
    recursive: true,
  })
    .filter((filePath) => SOURCE_FILE_PATTERN.test(filePath))
    .map((filePath) =>
      readFileSync(path.join(sourceDirectory, filePath), "utf8")
    )
    .join("\n");
  const literals = new Set(source.match(STRING_LITERAL_PATTERN));

  return Object.fromEntries(
    Object.entries(glyphMap).filter(([name]) => literals.has(name))
  );
}
