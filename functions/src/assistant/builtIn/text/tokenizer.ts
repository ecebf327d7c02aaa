import { vocabulary } from "@gharsa/content";
import type { CatalogPlant } from "@gharsa/domain";

import { createLexicon, findEntry, type LexiconEntry } from "./lexicon";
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

/** `contentTexts` supplies the words that count as correctly spelled. */
export function createTokenizer(
  plants: CatalogPlant[],
  contentTexts: string[]
): Tokenizer {
  const lexicon = createLexicon(plants);
  const lexiconWords = [...lexicon.values()]
    .flat()
    .flatMap(({ words }) => words);
  const spellingIndex = createSpellingIndex(lexiconWords);
  const knownWords = new Set([
    ...lexiconWords,
    ...contentTexts.flatMap(splitWords),
  ]);

  function isKnownWord(word: string): boolean {
    return (
      knownWords.has(word) ||
      DIGIT.test(word) ||
      getWordForms(word).allForms.some((form) => knownWords.has(form))
    );
  }

  function repairWord(word: string): string[] {
    if (isKnownWord(word)) {
      return [word];
    }
    const negatedVerb = stripNegation(word).find(isKnownWord);
    return negatedVerb === undefined
      ? [correctSpelling(spellingIndex, word) ?? word]
      : [vocabulary.affixes.negation.word, negatedVerb];
  }

  function createWordToken({ word, nounForms }: WordForms): Token {
    const stem = nounForms.filter((form) => knownWords.has(form)).at(-1);
    return {
      words: [word],
      concepts: [],
      terms: DIGIT.test(word) ? [] : [stem ?? word],
      isUnknown: !isKnownWord(word),
    };
  }

  return function tokenizeText(text) {
    const words = splitWords(text).flatMap(repairWord).map(getWordForms);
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
