import type { Language } from "../text/language";

import type { CatalogPlant } from "./schemas";

/** The catalogue's proper words, and those that an editor is likely to add. */
const PROPER_FIRST_WORD =
  /^(African|American|Arabian|Armenian|Boston|Brussels|Cape|Chinese|Christmas|Damask|Egyptian|English|French|Greek|Indian|Italian|Japanese|Jerusalem|Lebanese|Madagascar|Madonna|Mexican|Moroccan|Persian|Spanish|Swiss|Syrian|Taif|Thai|Turkish)\b/;
/** As in "ZZ plant" and "Busy Lizzie". */
const LATER_CAPITAL = /.[A-Z]/;

/** The plant's name as it is written in the middle of a sentence. */
export function getInlinePlantName(
  { nameAr, nameEn }: Pick<CatalogPlant, "nameAr" | "nameEn">,
  language: Language
): string {
  if (language === "ar") return nameAr;
  return PROPER_FIRST_WORD.test(nameEn) || LATER_CAPITAL.test(nameEn)
    ? nameEn
    : nameEn.toLowerCase();
}
