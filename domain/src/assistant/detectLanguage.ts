import type { Language } from "../text/language";

const ARABIC_WORDS = /[\u0621-\u0652]+/g;
const LATIN_WORDS = /[a-z]+/gi;

/** The language of most words in `text`, by script. Null without any letter. */
export function detectLanguage(text: string): Language | null {
  const arabicWordCount = text.match(ARABIC_WORDS)?.length ?? 0;
  const latinWordCount = text.match(LATIN_WORDS)?.length ?? 0;
  if (arabicWordCount + latinWordCount === 0) {
    return null;
  }
  return arabicWordCount >= latinWordCount ? "ar" : "en";
}
