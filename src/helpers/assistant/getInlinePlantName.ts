import type { CatalogPlant, Language } from "@gharsa/domain";

/** The name inside a sentence. A longer name may start with a proper noun. */
export function getInlinePlantName(
  { nameAr, nameEn }: CatalogPlant,
  language: Language
): string {
  if (language === "ar") return nameAr;
  return nameEn.includes(" ") ? nameEn : nameEn.toLowerCase();
}
