import { detectLanguage } from "./detectLanguage";

it.each([
  ["متى أسقي الريحان؟", "ar"],
  ["كيف أسقي Monstera", "ar"],
  ["How do I grow ملوخية?", "en"],
  ["١٢٣ ?", null],
])("detects the language of %j as %j", (text, expectedLanguage) => {
  expect(detectLanguage(text)).toBe(expectedLanguage);
});
