import * as z from "@gharsa/libraries/zod";

export const LANGUAGES = ["ar", "en"] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** Reads `<field>Ar` or `<field>En` of a bilingual record. */
export function getLocalizedField<
  Field extends string,
  Bilingual extends Record<`${Field}Ar` | `${Field}En`, unknown>,
>(
  record: Bilingual,
  field: Field,
  language: Language
): Bilingual[`${Field}Ar`] | Bilingual[`${Field}En`] {
  return language === "ar" ? record[`${field}Ar`] : record[`${field}En`];
}
