import { vocabulary } from "@gharsa/content";
import { type CatalogPlant, tokenizeSearchText } from "@gharsa/domain";

import type { WordForms } from "./wordForms";
import { listPhrases, splitWords } from "./words";

const PLANT_ALIASES = new Map(Object.entries(vocabulary.plantAliases));

/** A phrase and its meanings. A stop word has none. */
export interface LexiconEntry {
  words: string[];
  concepts: string[];
  plant?: CatalogPlant;
}

/** Entries by their first word. */
export type Lexicon = Map<string, LexiconEntry[]>;

type EntriesByPhrase = Map<string, LexiconEntry>;

function normalizePhrase(phrase: string): string {
  return splitWords(phrase).join(" ");
}

/** A name of several words also matches without its articles: جلد نمر. */
function listNameSpellings(name: string): string[] {
  const bareWords = tokenizeSearchText(name);
  return bareWords.length > 1
    ? [normalizePhrase(name), bareWords.join(" ")]
    : [normalizePhrase(name)];
}

function getOrAddEntry(entries: EntriesByPhrase, phrase: string): LexiconEntry {
  const key = normalizePhrase(phrase);
  const entry = entries.get(key) ?? { words: key.split(" "), concepts: [] };
  entries.set(key, entry);
  return entry;
}

function addVocabulary(entries: EntriesByPhrase): void {
  const { gardeningConcepts, generalConcepts, stopWords } = vocabulary;
  for (const phrase of listPhrases(stopWords)) {
    getOrAddEntry(entries, phrase);
  }
  const concepts = { ...gardeningConcepts, ...generalConcepts };
  for (const [concept, wordList] of Object.entries(concepts)) {
    for (const phrase of listPhrases(wordList)) {
      getOrAddEntry(entries, phrase).concepts.push(concept);
    }
  }
}

/**
 * The first meaning of a phrase wins, so a main name outranks another plant's
 * synonym, and an everyday word ("full", شجر) outranks a plant of that name.
 */
function addPlantNames(entries: EntriesByPhrase, plants: CatalogPlant[]): void {
  const ambiguousNames = listPhrases(vocabulary.ambiguousPlantNames).map(
    normalizePhrase
  );

  function addNames(plant: CatalogPlant, names: string[]): void {
    for (const spelling of names.flatMap(listNameSpellings)) {
      if (!entries.has(spelling) || ambiguousNames.includes(spelling)) {
        getOrAddEntry(entries, spelling).plant ??= plant;
      }
    }
  }

  for (const plant of plants) {
    addNames(plant, [plant.nameAr, plant.nameEn, plant.scientificName]);
  }
  for (const plant of plants) {
    const aliases = PLANT_ALIASES.get(plant.id);
    addNames(plant, [...plant.synonymsAr, ...plant.synonymsEn]);
    addNames(plant, aliases ? listPhrases(aliases) : []);
  }
}

/** Runs last, so that a plant added to the catalogue stops being unlisted. */
function addUnlistedPlants(entries: EntriesByPhrase): void {
  for (const name of listPhrases(vocabulary.unlistedPlants)) {
    if (!entries.has(normalizePhrase(name))) {
      getOrAddEntry(entries, name).concepts.push("unlistedPlant");
    }
  }
}

export function createLexicon(plants: CatalogPlant[]): Lexicon {
  const entries: EntriesByPhrase = new Map();
  addVocabulary(entries);
  addPlantNames(entries, plants);
  addUnlistedPlants(entries);

  const lexicon: Lexicon = new Map();
  for (const entry of entries.values()) {
    const [firstWord = ""] = entry.words;
    lexicon.set(firstWord, [...(lexicon.get(firstWord) ?? []), entry]);
  }
  return lexicon;
}

/** Verb affixes would turn unrelated words into plant names and stop words. */
export function takesVerbAffixes({ concepts, plant }: LexiconEntry): boolean {
  return !plant && concepts.some((concept) => concept !== "unlistedPlant");
}

/** The longest phrase at `startIndex`. A tie goes to the likelier form. */
export function findEntry(
  lexicon: Lexicon,
  words: WordForms[],
  startIndex: number
): LexiconEntry | undefined {
  function matchesWords(entry: LexiconEntry): boolean {
    const formKind = takesVerbAffixes(entry) ? "allForms" : "nounForms";
    return entry.words.every((word, offset) =>
      words[startIndex + offset]?.[formKind].includes(word)
    );
  }

  return words[startIndex]?.allForms
    .flatMap((form) => lexicon.get(form) ?? [])
    .filter(matchesWords)
    .sort((first, second) => second.words.length - first.words.length)[0];
}
