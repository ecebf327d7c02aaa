import { normalizeSearchText, tokenizeSearchText } from "./searchText";

describe("normalizeSearchText", () => {
  it.each([
    ["case", "BaSiL", "basil"],
    ["Latin accents", "Béjaïa İzmir Łódź", "bejaia izmir lodz"],
    ["Arabic diacritics", "فُلّ", "فل"],
    ["tatweel", "ريحـــان", "ريحان"],
    ["alef forms", "أ إ آ ٱ", "ا ا ا ا"],
    ["hamza on a carrier", "لؤلؤ طائف", "لولو طايف"],
    ["the standalone hamza", "بازلاء", "بازلا"],
    ["taa marbuta", "ملوخية", "ملوخيه"],
    ["alef maqsura", "خزامى", "خزامي"],
    ["Persian letter forms", "کیوی", "كيوي"],
    ["presentation forms", "\uFED3\uFEDE", "فل"],
    ["digits", "٦ ۶", "6 6"],
    ["direction marks", "\u200Fري\u200Eحان", "ريحان"],
    ["apostrophes", "Za’atar", "zaatar"],
    ["punctuation", " Fiddle-leaf،  (fig) ", "fiddle leaf fig"],
  ])("normalizes %s", (_description, text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});

describe("tokenizeSearchText", () => {
  it("drops the article of each word", () => {
    expect(tokenizeSearchText("الفلفل الحار")).toEqual(["فلفل", "حار"]);
  });

  it("gives one token for a word that starts like the article", () => {
    expect(tokenizeSearchText("الألوفيرا")).toEqual(
      tokenizeSearchText("ألوفيرا")
    );
  });

  it.each(["", " ؟! ", "ال"])("finds no token in %j", (text) => {
    expect(tokenizeSearchText(text)).toEqual([]);
  });
});
