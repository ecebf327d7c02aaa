import { normalizeSearchText } from "@gharsa/domain";

import { gardeningTopics } from "./assistantFiles";
import { plantFiles } from "./contentFiles";
import { findDuplicates } from "./test-utils/findDuplicates";

const TOPIC_COUNT = 80;
const MIN_SENTENCE_COUNT = 3;
const MAX_SENTENCE_COUNT = 5;

const plantsById = new Map(plantFiles.map((plant) => [plant.id, plant]));

describe("topics", () => {
  it(`number ${TOPIC_COUNT}`, () => {
    expect(gardeningTopics.map((topic) => topic.id)).toHaveLength(TOPIC_COUNT);
  });

  it.each(["id", "titleAr", "titleEn", "questionsAr", "questionsEn"] as const)(
    "share no value of %s",
    (field) => {
      const values = gardeningTopics.flatMap((topic) => topic[field]);

      expect(findDuplicates(values.map(normalizeSearchText))).toEqual([]);
    }
  );

  it.each(["answerAr", "answerEn"] as const)(
    `have ${MIN_SENTENCE_COUNT} to ${MAX_SENTENCE_COUNT} sentences in %s`,
    (field) => {
      const invalidTopics = gardeningTopics.filter((topic) => {
        const sentenceCount = topic[field].split(". ").length;
        return (
          sentenceCount < MIN_SENTENCE_COUNT ||
          sentenceCount > MAX_SENTENCE_COUNT
        );
      });

      expect(invalidTopics.map((topic) => topic.id)).toEqual([]);
    }
  );

  it("refer only to catalogue plants", () => {
    const listedIds = gardeningTopics.flatMap((topic) => topic.plantIds);

    expect(listedIds.filter((id) => !plantsById.has(id))).toEqual([]);
  });
});

describe("recommended plants", () => {
  it.each([
    ["plants-for-pets", "petToxicity", ["nonToxic"]],
    ["plants-for-beginners", "difficulty", ["easy"]],
    ["plants-for-full-sun", "heatTolerance", ["high"]],
    ["plants-for-shade", "sun", ["shade", "partial"]],
    ["plants-for-low-light", "sun", ["shade"]],
    ["salty-water", "saltTolerance", ["high"]],
  ] as const)("of %s have %s in %j", (topicId, field, expectedValues) => {
    const { plantIds } = gardeningTopics.find((topic) => topic.id === topicId)!;
    const values = plantIds.map((id) => plantsById.get(id)?.[field]);

    expect(new Set(values)).toEqual(new Set(expectedValues));
  });
});
