const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Replaces Arabic-Indic and Persian digits with ASCII digits. */
export function normalizeDigits(text: string): string {
  // In both Unicode ranges the low four bits are the digit's value.
  return text.replace(ARABIC_INDIC_DIGITS, (digit) =>
    String(digit.charCodeAt(0) % 16)
  );
}
