import { stripInvisibleMarks } from "./cleanText";
import { normalizeDigits } from "./normalizeDigits";

/**
 * Combining marks, tatweel, the standalone hamza and joiners. After NFKD the
 * marks include Latin accents and the hamza or madda of أ إ آ ؤ ئ.
 */
const IGNORED_CHARACTERS = /[\p{M}\u0640\u0621\u200C\u200D]/gu;
const APOSTROPHES = /['`‘’ʻʼʾʿ]/g;
const SEPARATORS = /[^\p{L}\p{N}]+/gu;

// Repeated, so that a word starting with these letters, such as ألوفيرا, gives
// the same token with and without the article.
const ARABIC_ARTICLE = /^(?:ال)+/;

/** Letter variants that Unicode decomposition does not unify. */
const BASE_LETTERS: Record<string, string> = {
  ٱ: "ا",
  ة: "ه",
  ۃ: "ه",
  ہ: "ه",
  ھ: "ه",
  ە: "ه",
  ى: "ي",
  ی: "ي",
  ے: "ي",
  ک: "ك",
  گ: "ك",
  پ: "ب",
  چ: "ج",
  ڤ: "ف",
  æ: "ae",
  œ: "oe",
  ß: "ss",
  đ: "d",
  ı: "i",
  ł: "l",
  ø: "o",
};
const LETTER_VARIANTS = new RegExp(Object.keys(BASE_LETTERS).join("|"), "g");

/**
 * Maps the spellings of a name to one form, for comparison only. The result is
 * lower-case words separated by single spaces.
 */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(stripInvisibleMarks(text))
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, "")
    .replace(APOSTROPHES, "")
    .replace(LETTER_VARIANTS, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(SEPARATORS, " ")
    .trim();
}

/** Splits `text` into normalized words without the Arabic definite article. */
export function tokenizeSearchText(text: string): string[] {
  return normalizeSearchText(text)
    .split(" ")
    .map((word) => word.replace(ARABIC_ARTICLE, ""))
    .filter((token) => token !== "");
}

/** MiniSearch counts two swapped letters as two edits, not as one typo. */
export function getTranspositions(token: string): string[] {
  return Array.from(
    { length: token.length - 1 },
    (_, index) =>
      token.slice(0, index) +
      token.charAt(index + 1) +
      token.charAt(index) +
      token.slice(index + 2)
  );
}
