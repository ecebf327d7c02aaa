import * as z from "@gharsa/libraries/zod";

import type { ValidationMessage } from "./validationMessages";

/**
 * Limits a string in UTF-16 units, as Firestore rules do. Zod's `.max` counts
 * code points, so it accepts emoji text that the server would deny.
 */
export function limitTextLength(
  maxLength: number,
  message: ValidationMessage
): z.core.$ZodCheck<string> {
  return z.refine<string>((text) => text.length <= maxLength, message);
}

export function convertEmptyToNull(text: string): string | null {
  return text === "" ? null : text;
}
