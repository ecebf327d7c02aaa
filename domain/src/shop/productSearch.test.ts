import { buildProductSearchTerms, getProductQueryTerms } from "./productSearch";

const terms = buildProductSearchTerms([
  "Strawberry seeds, 25 g",
  "بذور الفراولة",
]);

function matchesQuery(query: string): boolean {
  return getProductQueryTerms(query).every((term) => terms[term]);
}

it.each([
  "STRAW",
  "seeds strawberry",
  "strawberries",
  "فراوله",
  "البذور فرا",
  "بذور ا",
  "٢٥",
])("a product matches %j", (query) => {
  expect(matchesQuery(query)).toBe(true);
});

it.each(["tomato seeds", "berry", "بذور طماطم"])(
  "a product does not match %j",
  (query) => {
    expect(matchesQuery(query)).toBe(false);
  }
);

it("matches a word that is longer than the longest term", () => {
  const word = "chrysanthemumflowered";
  const [queryTerm] = getProductQueryTerms(word);

  expect(buildProductSearchTerms([word])).toHaveProperty(queryTerm);
});
