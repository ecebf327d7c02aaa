// Hermes has no Intl.PluralRules, and i18next looks for it when it loads.
import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import type { Language } from "@gharsa/domain";

import { ar } from "./ar";
import { en } from "./en";

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { ar: { translation: ar }, en: { translation: en } },
  initAsync: false,
  // React Native renders text as text, so HTML escaping would corrupt it.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === "ar" ? "ar" : "en";
}
