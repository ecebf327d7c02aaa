import * as z from "@gharsa/libraries/zod";

import { cleanText } from "../text/cleanText";
import { normalizeDigits } from "../text/normalizeDigits";
import { isAmbiguousDecimal, parseDecimal } from "../text/parseDecimal";
import type { ValidationMessage } from "../text/validationMessages";

/** The decimal digits of each currency's minor unit, as in ISO 4217. */
const MINOR_UNIT_DIGITS = {
  EGP: 2,
  SAR: 2,
  AED: 2,
  JOD: 3,
  KWD: 3,
  QAR: 2,
  BHD: 3,
  OMR: 3,
  IQD: 3,
  LBP: 2,
  LYD: 3,
  TND: 3,
  DZD: 2,
  MAD: 2,
  USD: 2,
  EUR: 2,
} as const;

export type Currency = keyof typeof MINOR_UNIT_DIGITS;
export const CURRENCIES = Object.keys(MINOR_UNIT_DIGITS) as Currency[];
export const currencySchema = z.enum(CURRENCIES);

/** Keeps the total of the largest order within `Number.MAX_SAFE_INTEGER`. */
const MAX_AMOUNT_MINOR = 1_000_000_000_000;
export const amountMinorSchema = z.int().min(0).max(MAX_AMOUNT_MINOR);

/** `1.500` is 1500 to a user who groups thousands with a point. */
const POINT_GROUPED_FORMAT = /^[1-9]\d{0,2}[.\u066B]\d{3}$/;

/** The amount with all of the currency's decimals, and without grouping. */
export function formatAmount(amountMinor: number, currency: Currency): string {
  const digitCount = MINOR_UNIT_DIGITS[currency];
  const digits = String(amountMinor).padStart(digitCount + 1, "0");
  return `${digits.slice(0, -digitCount)}.${digits.slice(-digitCount)}`;
}

/** Returns minor units, or the reason why `text` is refused. Never rounds. */
export function parseAmount(
  text: string,
  currency: Currency
): number | ValidationMessage {
  const digitCount = MINOR_UNIT_DIGITS[currency];
  const isPointAmbiguous =
    digitCount < 3 &&
    POINT_GROUPED_FORMAT.test(normalizeDigits(cleanText(text)));
  if (isPointAmbiguous || isAmbiguousDecimal(text)) {
    return "numberAmbiguous";
  }
  const amount = parseDecimal(text);
  if (amount === null) {
    return "amountInvalid";
  }
  const amountMinor = Math.round(amount * 10 ** digitCount);
  if (amountMinor > MAX_AMOUNT_MINOR) {
    return "amountTooLarge";
  }
  return amountMinor / 10 ** digitCount === amount
    ? amountMinor
    : "amountTooPrecise";
}
