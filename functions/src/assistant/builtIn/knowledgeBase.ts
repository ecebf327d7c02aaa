import type {
  CatalogPlant,
  GardeningTopic,
  PlantProblem,
} from "@gharsa/domain";

import {
  createPlantArticle,
  createProblemArticle,
  createTopicArticle,
} from "./retrieval/articles";
import {
  type ArticleSearch,
  createArticleSearch,
} from "./retrieval/articleSearch";
import { createTokenizer, type Tokenizer } from "./text/tokenizer";
import type { AssistantContent } from "./types";

/** The content and its indexes, built once and shared by all questions. */
export interface KnowledgeBase {
  publishedPlants: CatalogPlant[];
  /** Includes unpublished plants, which a garden can still contain. */
  plantsById: Map<string, CatalogPlant>;
  problemsByIntent: Map<string, PlantProblem>;
  topicsByIntent: Map<string, GardeningTopic>;
  tokenizeText: Tokenizer;
  searchArticles: ArticleSearch;
}

export function createKnowledgeBase({
  plants,
  problems,
  topics,
}: AssistantContent): KnowledgeBase {
  const publishedPlants = plants.filter(({ published }) => published);
  const articles = [
    ...problems.map(createProblemArticle),
    ...topics.map(createTopicArticle),
    ...publishedPlants.map(createPlantArticle),
  ];
  const tokenizeText = createTokenizer(
    publishedPlants,
    articles.flatMap(({ examples, text }) => [...examples, text.ar, text.en])
  );

  return {
    publishedPlants,
    plantsById: new Map(plants.map((plant) => [plant.id, plant])),
    problemsByIntent: new Map(
      problems.map((problem) => [`problem:${problem.id}`, problem])
    ),
    topicsByIntent: new Map(
      topics.map((topic) => [`topic:${topic.id}`, topic])
    ),
    tokenizeText,
    searchArticles: createArticleSearch(articles, tokenizeText),
  };
}

/** Omits ids that are not in the catalogue. */
export function getPlants(
  { plantsById }: KnowledgeBase,
  plantIds: readonly string[]
): CatalogPlant[] {
  return plantIds.flatMap((id) => plantsById.get(id) ?? []);
}
