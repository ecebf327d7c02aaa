import type { Language } from "@gharsa/domain";

/** Each language is named in itself, so these labels are not translated. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: "ar", label: "العربية" },
  { value: "en", label: "English" },
];
