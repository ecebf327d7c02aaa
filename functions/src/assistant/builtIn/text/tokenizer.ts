import { vocabulary } from "@gharsa/content";
import type { CatalogPlant } from "@gharsa/domain";

import {
  createLexicon,
  findEntry,
  type LexiconEntry,
  takesVerbAffixes,
} from "./lexicon";
import { correctSpelling, createSpellingIndex } from "./spelling";
import { getWordForms, stripNegation, type WordForms } from "./wordForms";
import { splitWords } from "./words";

const DIGIT = /\d/;

export interface Token extends LexiconEntry {
  /** What retrieval compares: the concepts, or the stem of any other word. */
  terms: string[];
  /** True for a word that neither the vocabulary nor the content contains. */
  isUnknown: boolean;
}

export type Tokenizer = (text: string) => Token[];

function listEntryWords(entries: LexiconEntry[]): string[] {
  return entries.flatMap(({ words }) => words);
}

/** Deduplicates first, because normalization is the slow step. */
function listContentWords(texts: string[]): string[] {
  const rawWords = new Set(texts.flatMap((text) => text.split(" ")));
  return splitWords([...rawWords].join(" "));
}

/** `contentTexts` supplies the words that count as correctly spelled. */
export function createTokenizer(
  plants: CatalogPlant[],
  contentTexts: string[]
): Tokenizer {
  const lexicon = createLexicon(plants);
  const entries = [...lexicon.values()].flat();
  const nounIndex = createSpellingIndex(listEntryWords(entries));
  const verbIndex = createSpellingIndex(
    listEntryWords(entries.filter(takesVerbAffixes))
  );
  const knownWords = new Set([
    ...listEntryWords(entries),
    ...listContentWords(contentTexts),
  ]);

  function isKnownWord({ word, allForms }: WordForms): boolean {
    return DIGIT.test(word) || allForms.some((form) => knownWords.has(form));
  }

  function isLexiconWord(wordForms: WordForms): boolean {
    return findEntry(lexicon, [wordForms], 0) !== undefined;
  }

  /** Splits off a negating circumfix, or corrects a misspelling. */
  function repairWord(wordForms: WordForms): WordForms[] {
    const { word, nounForms, allForms } = wordForms;
    const verb = stripNegation(word).map(getWordForms).find(isLexiconWord);
    if (verb && !isLexiconWord(wordForms)) {
      return [getWordForms(vocabulary.affixes.negation.word), verb];
    }
    if (isKnownWord(wordForms)) {
      return [wordForms];
    }
    const correction =
      correctSpelling(nounIndex, nounForms) ??
      correctSpelling(verbIndex, allForms);
    return [getWordForms(correction ?? word)];
  }

  function createWordToken(wordForms: WordForms): Token {
    const { word, nounForms } = wordForms;
    const stem = nounForms.filter((form) => knownWords.has(form)).at(-1);
    return {
      words: [word],
      concepts: [],
      terms: DIGIT.test(word) ? [] : [stem ?? word],
      isUnknown: !isKnownWord(wordForms),
    };
  }

  return function tokenizeText(text) {
    const words = splitWords(text).map(getWordForms).flatMap(repairWord);
    const tokens: Token[] = [];
    let nextIndex = 0;
    for (const [index, wordForms] of words.entries()) {
      if (index === nextIndex) {
        const entry = findEntry(lexicon, words, index);
        const token = entry
          ? { ...entry, terms: entry.concepts, isUnknown: false }
          : createWordToken(wordForms);
        tokens.push(token);
        nextIndex += token.words.length;
      }
    }
    return tokens;
  };
}

export function listTerms(tokens: Token[]): string[] {
  return [...new Set(tokens.flatMap(({ terms }) => terms))];
}
