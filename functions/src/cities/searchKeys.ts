import {
  getTranspositions,
  normalizeSearchText,
  tokenizeSearchText,
} from "@gharsa/domain";

/** Transliterated articles and kinds of place, which people add or omit. */
const OPTIONAL_WORDS = new Set(
  tokenizeSearchText(
    "al el ad ed adh an ar er as es ash at ath az ez of city governorate " +
      "province madinat مدينة محافظة ولاية إمارة قرية"
  )
);

export function getSignificantWords(name: string): string[] {
  return tokenizeSearchText(name)
    .filter((word) => !OPTIONAL_WORDS.has(word))
    .map((word) => (word === "st" ? "saint" : word));
}

/**
 * Returns `name` without spaces, with and without its optional words, so that
 * "بور سعيد" matches "بورسعيد" and "El Mansoura" matches "Mansoura".
 */
export function getNameKeys(name: string): string[] {
  const keys = [
    normalizeSearchText(name).replaceAll(" ", ""),
    getSignificantWords(name).join(""),
  ];
  return [...new Set(keys)].filter((key) => key !== "");
}

/** Like `getNameKeys`, but equal for "Mansoura", "Mansoora" and "Mansurah". */
export function getPhoneticKeys(name: string): string[] {
  return getNameKeys(name).map((key) =>
    key
      .replace(/[ou]+/g, "u")
      .replace(/[eiy]+/g, "i")
      .replace(/q/g, "k")
      .replace(/([a-z])\1+/g, "$1")
      .replace(/([ai])h$/, "$1")
  );
}

/** The keys of `name` with each pair of adjacent letters swapped in turn. */
export function getTransposedKeys(name: string): string[] {
  return getNameKeys(name).flatMap(getTranspositions);
}
