import { getLocales } from "expo-localization";

import { i18n } from "@/i18n";
import type { LayoutDirectionService } from "@/services/types";
import { type Language, languageSchema } from "@gharsa/domain";

import { readSetting, writeSetting } from "./storage";

// The language belongs to the phone, because it is needed before sign-in.
const LANGUAGE_KEY = "language";

async function applyLanguage(
  language: Language,
  layoutDirection: LayoutDirectionService
): Promise<void> {
  await layoutDirection.setDirection(language === "ar" ? "rtl" : "ltr");
  await i18n.changeLanguage(language);
}

/** Applies the saved language, or else the phone's. */
export async function restoreLanguage(
  layoutDirection: LayoutDirectionService
): Promise<void> {
  const phoneLanguage = getLocales()[0].languageCode === "ar" ? "ar" : "en";
  const language = await readSetting(
    LANGUAGE_KEY,
    languageSchema.default(phoneLanguage)
  );
  await applyLanguage(language, layoutDirection);
}

/** Reloads the app if the direction changes, so save other state first. */
export async function switchLanguage(
  language: Language,
  layoutDirection: LayoutDirectionService
): Promise<void> {
  await writeSetting(LANGUAGE_KEY, language);
  await applyLanguage(language, layoutDirection);
}
