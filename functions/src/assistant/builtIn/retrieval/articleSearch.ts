import MiniSearch from "minisearch";

import { listTerms, type Tokenizer } from "../text/tokenizer";

import type { Article } from "./articles";

const FIELD_BOOSTS = { examples: 3, summary: 1 };
const MAX_RESULT_COUNT = 30;
/** Bounds the cost of a long question. Cues still see all of its terms. */
const MAX_QUERY_TERM_COUNT = 40;

export interface ArticleMatch {
  article: Article;
  /** The BM25 score as a fraction of the best result's. */
  relevance: number;
  /** The overlap, from 0 to 1, of the query and the nearest example. */
  similarity: number;
}

/** Finds the articles that share `terms`, best first. */
export type ArticleSearch = (terms: string[]) => ArticleMatch[];

/** Weighs a term by its inverse frequency in `documents`. */
function createTermWeigher(documents: string[][]): (terms: string[]) => number {
  const documentCounts = new Map<string, number>();
  for (const term of documents.flatMap((terms) => [...new Set(terms)])) {
    documentCounts.set(term, (documentCounts.get(term) ?? 0) + 1);
  }
  return (terms) =>
    terms.reduce(
      (sum, term) =>
        sum + Math.log(1 + documents.length / (documentCounts.get(term) ?? 1)),
      0
    );
}

export function createArticleSearch(
  articles: Article[],
  tokenizeText: Tokenizer
): ArticleSearch {
  const documents = articles.map((article) => ({
    article,
    examples: article.examples.map((text) => listTerms(tokenizeText(text))),
  }));
  const weighTerms = createTermWeigher(
    documents
      .map(({ examples }) => examples.flat())
      .filter((terms) => terms.length > 0)
  );

  const index = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    searchOptions: { boost: FIELD_BOOSTS },
  });
  index.addAll(
    documents.map(({ article, examples }, id) => ({
      id,
      examples: examples.flat().join(" "),
      summary: listTerms(tokenizeText(article.summary)).join(" "),
    }))
  );

  return function searchArticles(terms) {
    const query = terms.slice(0, MAX_QUERY_TERM_COUNT).join(" ");
    const results = index.search(query).slice(0, MAX_RESULT_COUNT);
    const bestScore = Math.max(...results.map(({ score }) => score));
    const queryTerms = new Set(terms);
    const queryWeight = weighTerms(terms);

    function getDiceCoefficient(example: string[]): number {
      const sharedTerms = example.filter((term) => queryTerms.has(term));
      return (
        (2 * weighTerms(sharedTerms)) / (queryWeight + weighTerms(example))
      );
    }

    return results.flatMap(({ id, score }) => {
      const document = documents[id];
      return document
        ? {
            article: document.article,
            relevance: score / bestScore,
            similarity: Math.max(
              0,
              ...document.examples.map(getDiceCoefficient)
            ),
          }
        : [];
    });
  };
}
