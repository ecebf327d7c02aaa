import { getInlinePlantName } from "./getInlinePlantName";

const nameAr = "طماطم";

it.each([
  ["Tomato", "tomato"],
  ["Snake plant", "snake plant"],
  ["Caper", "caper"],
])("writes %s as %s", (nameEn, expectedName) => {
  expect(getInlinePlantName({ nameAr, nameEn }, "en")).toBe(expectedName);
});

it.each(["Arabian jasmine", "Swiss chard", "Busy Lizzie", "ZZ plant"])(
  "keeps the capitals of %s",
  (nameEn) => {
    expect(getInlinePlantName({ nameAr, nameEn }, "en")).toBe(nameEn);
  }
);

it("returns the Arabic name in Arabic", () => {
  expect(getInlinePlantName({ nameAr, nameEn: "Tomato" }, "ar")).toBe(nameAr);
});
