import { cleanText } from "./cleanText";
import { normalizeDigits } from "./normalizeDigits";

/** `1,500` is 1500 in Cairo and 1.5 in Tunis. No group starts with 0. */
const AMBIGUOUS_FORMAT = /^[1-9]\d{0,2},\d{3}$/;

/**
 * Each format captures the integer part and the fraction. U+066B and U+066C
 * are the Arabic decimal and thousands separators.
 */
const NUMBER_FORMATS = [
  // 1500, 1.5, 1,5, .5
  /^(\d*)(?:[.,\u066B](\d*))?$/,
  // 1 500, 1 500,5
  /^([1-9]\d{0,2}(?:[ \u066C]\d{3})+)(?:[.,\u066B](\d*))?$/,
  // 1,500.5, 1,500,000
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:[.\u066B](\d*))?$/,
  // 1.500,5
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d+)$/,
];

function normalizeNumberText(text: string): string {
  // The comma key of an Arabic keyboard types U+060C.
  return normalizeDigits(cleanText(text)).replace(/\u060C/g, ",");
}

/** Whether the comma in `text` could separate either decimals or thousands. */
export function isAmbiguousDecimal(text: string): boolean {
  return AMBIGUOUS_FORMAT.test(normalizeNumberText(text));
}

/**
 * Parses a non-negative number, or returns null if `text` is invalid or
 * ambiguous. A single point is always decimal (`1.500` is 1.5), because that
 * is how the app prints a stored value into a form.
 */
export function parseDecimal(text: string): number | null {
  const numberText = normalizeNumberText(text);
  if (AMBIGUOUS_FORMAT.test(numberText)) {
    return null;
  }
  for (const format of NUMBER_FORMATS) {
    const match = format.exec(numberText);
    if (match) {
      const [, integerPart = "", fraction = ""] = match;
      const value = Number(`${integerPart.replace(/\D/g, "")}.${fraction}`);
      return Number.isFinite(value) ? value : null;
    }
  }
  return null;
}
