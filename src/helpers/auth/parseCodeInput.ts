import { normalizeDigits, SIGN_IN_CODE_DIGITS } from "@gharsa/domain";

/**
 * The digits of the code field after its text changed from `previousCode`.
 * A whole code that is pasted after typed digits replaces them.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = normalizeDigits(text).replace(/\D/g, "");
  const isWholeCodeAppended =
    digits.startsWith(previousCode) &&
    digits.length - previousCode.length >= SIGN_IN_CODE_DIGITS;
  const startIndex = isWholeCodeAppended ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + SIGN_IN_CODE_DIGITS);
}
