import type { LayoutDirection } from "@/services/types";

const LETTER_PATTERN = /\p{L}/u;
/** The blocks from Hebrew to Arabic Extended, and their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** The direction of the first letter of `text`; null if it has no letter. */
export function getTextDirection(text: string): LayoutDirection | null {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0];
  if (!firstLetter) return null;
  return RIGHT_TO_LEFT_PATTERN.test(firstLetter) ? "rtl" : "ltr";
}
