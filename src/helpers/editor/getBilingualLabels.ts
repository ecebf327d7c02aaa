import type { TFunction } from "i18next";

import type { Language } from "@gharsa/domain";

export function getBilingualLabels(
  t: TFunction,
  label: string
): Record<Language, string> {
  return {
    en: t("editor.inEnglish", { label }),
    ar: t("editor.inArabic", { label }),
  };
}
