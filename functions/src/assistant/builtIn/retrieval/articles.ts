import {
  type CatalogPlant,
  type GardeningTopic,
  getLocalizedField,
  type Language,
  LANGUAGES,
  type PlantProblem,
} from "@gharsa/domain";

/** The searchable form of a plant, a problem or a topic. */
export interface Article {
  /** `problem:<id>` and `topic:<id>` are also intents. A plant is `guide:<id>`. */
  id: string;
  /** Names, keywords and sample questions, in both languages. */
  examples: string[];
  /** What the article is about, in both languages. */
  summary: string;
  text: Record<Language, string>;
}

function joinText(
  listParts: (language: Language) => string[]
): Record<Language, string> {
  return { ar: listParts("ar").join("\n"), en: listParts("en").join("\n") };
}

export function createPlantArticle(plant: CatalogPlant): Article {
  return {
    id: `guide:${plant.id}`,
    // The tokenizer recognizes plant names, so retrieval needs none.
    examples: [],
    summary: `${plant.guideAr.summary} ${plant.guideEn.summary}`,
    text: joinText((language) => [
      getLocalizedField(plant, "name", language),
      ...Object.values(getLocalizedField(plant, "guide", language)),
    ]),
  };
}

export function createProblemArticle(problem: PlantProblem): Article {
  return {
    id: `problem:${problem.id}`,
    examples: LANGUAGES.flatMap((language) => [
      getLocalizedField(problem, "name", language),
      ...getLocalizedField(problem, "synonyms", language),
      ...getLocalizedField(problem, "descriptions", language),
    ]),
    summary: `${problem.symptomsAr} ${problem.symptomsEn}`,
    text: joinText((language) => [
      getLocalizedField(problem, "name", language),
      getLocalizedField(problem, "symptoms", language),
      getLocalizedField(problem, "causes", language),
      ...getLocalizedField(problem, "steps", language),
      getLocalizedField(problem, "prevention", language),
    ]),
  };
}

export function createTopicArticle(topic: GardeningTopic): Article {
  return {
    id: `topic:${topic.id}`,
    examples: LANGUAGES.flatMap((language) => [
      getLocalizedField(topic, "title", language),
      ...getLocalizedField(topic, "questions", language),
      ...getLocalizedField(topic, "keywords", language),
    ]),
    summary: `${topic.answerAr} ${topic.answerEn}`,
    text: joinText((language) => [
      getLocalizedField(topic, "title", language),
      getLocalizedField(topic, "answer", language),
    ]),
  };
}
