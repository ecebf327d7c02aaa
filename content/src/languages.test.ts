import { gardeningTopics, plantProblems } from "./assistantFiles";
import { dailyTips, plantFiles, plantPairs } from "./contentFiles";

const ARABIC_LETTER = /\p{Script=Arabic}/u;
const LATIN_LETTER = /\p{Script=Latin}/u;
const ARABIC_INDIC_DIGIT = /[٠-٩۰-۹]/;

function listTexts(suffix: "Ar" | "En") {
  return [
    ...plantFiles.flatMap((plant) => [
      plant[`name${suffix}`],
      ...plant[`synonyms${suffix}`],
      ...Object.values(plant[`guide${suffix}`]),
    ]),
    ...plantPairs.map((pair) => pair[`reason${suffix}`]),
    ...dailyTips.map((tip) => tip[`text${suffix}`]),
    ...plantProblems.flatMap((problem) => [
      problem[`name${suffix}`],
      ...problem[`synonyms${suffix}`],
      ...problem[`descriptions${suffix}`],
      problem[`symptoms${suffix}`],
      problem[`causes${suffix}`],
      ...problem[`steps${suffix}`],
      problem[`prevention${suffix}`],
    ]),
    ...gardeningTopics.flatMap((topic) => [
      topic[`title${suffix}`],
      ...topic[`questions${suffix}`],
      ...topic[`keywords${suffix}`],
      topic[`answer${suffix}`],
    ]),
  ];
}

describe("Arabic text", () => {
  const texts = listTexts("Ar");

  it("is in Arabic script only", () => {
    expect(
      texts.filter(
        (text) => !ARABIC_LETTER.test(text) || LATIN_LETTER.test(text)
      )
    ).toEqual([]);
  });

  it("uses the digits 0-9", () => {
    expect(texts.filter((text) => ARABIC_INDIC_DIGIT.test(text))).toEqual([]);
  });
});

describe("English text", () => {
  const texts = listTexts("En");

  it("is in Latin script only", () => {
    expect(
      texts.filter(
        (text) => !LATIN_LETTER.test(text) || ARABIC_LETTER.test(text)
      )
    ).toEqual([]);
  });
});
