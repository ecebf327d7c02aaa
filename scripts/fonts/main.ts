// Writes the subsets of the icon font and the text font that the app ships.
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import subsetFont from "subset-font";

import { findUsedGlyphs } from "./findUsedGlyphs";

const OUTPUT_DIRECTORY = "assets/fonts";
const ICON_FONT =
  "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf";
const TEXT_FONTS = ["400Regular", "500Medium", "600SemiBold"].map(
  (weight) => `@expo-google-fonts/readex-pro/${weight}/ReadexPro_${weight}.ttf`
);

/** The system font draws a character outside these ranges. */
const TEXT_RANGES = [
  { first: 0x20, last: 0x17f }, // Latin, up to Extended-A
  { first: 0x600, last: 0x8ff }, // Arabic
  { first: 0x2000, last: 0x22ff }, // Punctuation, currencies and symbols
  { first: 0xfb50, last: 0xfeff }, // Arabic presentation forms
];

async function writeSubset(
  fontModule: string,
  codePoints: number[]
): Promise<void> {
  const font = await readFile(require.resolve(fontModule));
  await writeFile(
    path.join(OUTPUT_DIRECTORY, path.basename(fontModule)),
    await subsetFont(font, String.fromCodePoint(...codePoints))
  );
}

async function writeFonts(): Promise<void> {
  const glyphMap = findUsedGlyphs("src");
  await writeSubset(ICON_FONT, Object.values(glyphMap));
  await writeFile(
    path.join(OUTPUT_DIRECTORY, "Ionicons.json"),
    `${JSON.stringify(glyphMap, null, 2)}\n`
  );

  const textCodePoints = TEXT_RANGES.flatMap(({ first, last }) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index)
  );
  for (const font of TEXT_FONTS) await writeSubset(font, textCodePoints);
}

void writeFonts();
