// Joiners (U+200C, U+200D) are absent: emoji and Persian spelling need them.
const INVISIBLE_MARKS =
  /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

/** Half of an emoji, which a length limit can leave. Firestore refuses it. */
const UNPAIRED_SURROGATES =
  /[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/g;

/** Removes the direction marks and zero-width spaces that pasting brings. */
export function stripInvisibleMarks(text: string): string {
  return text.replace(INVISIBLE_MARKS, "");
}

/** Trims `text` and strips its invisible marks. Line breaks are kept. */
export function cleanMultilineText(text: string): string {
  return stripInvisibleMarks(text).replace(UNPAIRED_SURROGATES, "").trim();
}

/** Cleans a single-line value: inner whitespace also collapses to a space. */
export function cleanText(text: string): string {
  return cleanMultilineText(text).replace(/\s+/g, " ");
}
