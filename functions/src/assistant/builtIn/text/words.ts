import { vocabulary, type WordList } from "@gharsa/content";
import { type Language, normalizeSearchText } from "@gharsa/domain";

const RESPELLINGS = new Map(Object.entries(vocabulary.spelling.respellings));
const COMBINING_MARKS = /\p{M}/gu;
const LETTER_RUNS = /\p{L}+/gu;
const ELONGATED_LETTERS = /(\p{L})\1{2,}/gu;
const NUMBER_WITH_UNIT = /(\d)(\p{L})/gu;
const ARABIC_LETTER = /\p{Script=Arabic}/u;

/**
 * Splits `text` into normalized words. Respelling comes first because
 * normalization merges some distinct words, such as ماء (water) and ما (what).
 */
export function splitWords(text: string): string[] {
  const respelledText = text
    .normalize("NFKC")
    .replace(COMBINING_MARKS, "")
    .replace(LETTER_RUNS, (word) => RESPELLINGS.get(word) ?? word);
  return normalizeSearchText(respelledText)
    .replace(ELONGATED_LETTERS, "$1")
    .replace(NUMBER_WITH_UNIT, "$1 $2")
    .split(" ")
    .filter((word) => word !== "");
}

export function listPhrases({ en, ar }: WordList): string[] {
  return `${en},${ar}`.split(/[,،]/).filter((phrase) => phrase.trim() !== "");
}

function isArabicWord(word: string): boolean {
  return ARABIC_LETTER.test(word);
}

/** Arabic if `question` starts in Arabic or is mostly Arabic, else `appLanguage`. */
export function chooseLanguage(
  question: string,
  appLanguage: Language
): Language {
  const words = normalizeSearchText(question).match(LETTER_RUNS);
  if (words === null) {
    return appLanguage;
  }
  const isMostlyArabic = words.filter(isArabicWord).length * 2 >= words.length;
  return isArabicWord(words[0]) || isMostlyArabic ? "ar" : appLanguage;
}
