import isLength from "validator/lib/isLength";
import isNumeric from "validator/lib/isNumeric";

import { stripInvisibleMarks } from "./cleanText";
import { normalizeDigits } from "./normalizeDigits";

const PHONE_DIGIT_COUNT = { min: 8, max: 15 };
const PHONE_PUNCTUATION = /[\s().\u2010-\u2015-]/g;

/** Returns 8-15 ASCII digits, with the leading `+` if typed, or null. */
export function parsePhoneNumber(text: string): string | null {
  const phoneNumber = normalizeDigits(stripInvisibleMarks(text)).replace(
    PHONE_PUNCTUATION,
    ""
  );
  const digits = phoneNumber.replace(/^\+/, "");
  const isValid =
    isNumeric(digits, { no_symbols: true }) &&
    isLength(digits, PHONE_DIGIT_COUNT);
  return isValid ? phoneNumber : null;
}
