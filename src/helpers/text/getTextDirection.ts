import type { LayoutDirection } from "@/services/types";
import { detectLanguage } from "@gharsa/domain";

const DIRECTIONS_BY_LANGUAGE = { ar: "rtl", en: "ltr" } as const;

/** The direction of most words in `text`; null if it has no letter. */
export function getTextDirection(text: string): LayoutDirection | null {
  const language = detectLanguage(text);
  return language && DIRECTIONS_BY_LANGUAGE[language];
}
