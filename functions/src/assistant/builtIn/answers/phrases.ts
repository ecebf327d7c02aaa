import { vocabulary } from "@gharsa/content";
import {
  type CatalogPlant,
  getInlinePlantName,
  type Language,
} from "@gharsa/domain";

type Phrases = typeof vocabulary.phrases.en;
export type PhraseKey = keyof Phrases["sentences"];
export type PlantAspect = keyof Phrases["plantQuestions"];
type PluralForms = Partial<Record<Intl.LDMLPluralRule, string>> & {
  other: string;
};
type PhraseValues = Record<string, string | number>;

const PLACEHOLDER = /\{(\w+)\}/g;

function fillTemplate(template: string, values: PhraseValues): string {
  return template.replace(PLACEHOLDER, (_, name: string) => `${values[name]}`);
}

export function formatPhrase(
  language: Language,
  key: PhraseKey,
  values: PhraseValues = {}
): string {
  return fillTemplate(vocabulary.phrases[language].sentences[key], values);
}

/** Capitalizes the phrase, whose template may start with a plant's name. */
export function formatSentence(
  language: Language,
  key: PhraseKey,
  values: PhraseValues
): string {
  const phrase = formatPhrase(language, key, values);
  return phrase.charAt(0).toUpperCase() + phrase.slice(1);
}

/** Arabic forms are genitive, so a sentence uses them after a preposition. */
export function formatCount(
  language: Language,
  unit: keyof Phrases["counts"],
  count: number
): string {
  const forms: PluralForms = vocabulary.phrases[language].counts[unit];
  const category = new Intl.PluralRules(language).select(count);
  return fillTemplate(forms[category] ?? forms.other, { count });
}

export function formatList(language: Language, items: string[]): string {
  return new Intl.ListFormat(vocabulary.phrases[language].locale).format(items);
}

export function formatPlantNames(
  language: Language,
  plants: CatalogPlant[]
): string {
  return formatList(
    language,
    plants.map((plant) => getInlinePlantName(plant, language))
  );
}

/** `month` is 1-12. */
export function formatMonth(language: Language, month: number): string {
  return new Date(2000, month - 1).toLocaleString(language, { month: "long" });
}

export function formatPlantQuestion(
  language: Language,
  aspect: PlantAspect,
  plant: CatalogPlant
): string {
  return fillTemplate(vocabulary.phrases[language].plantQuestions[aspect], {
    plant: getInlinePlantName(plant, language),
  });
}

function isPlantAspect(name: string): name is PlantAspect {
  return Object.hasOwn(vocabulary.phrases.en.plantQuestions, name);
}

/** The aspect of a `plant:<aspect>` intent. */
export function getPlantAspect(intent: string): PlantAspect | undefined {
  const [kind, name = ""] = intent.split(":");
  return kind === "plant" && isPlantAspect(name) ? name : undefined;
}
