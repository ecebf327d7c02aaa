import { cleanMultilineText, cleanText } from "./cleanText";

describe("cleanText", () => {
  it("trims and collapses whitespace", () => {
    expect(cleanText("  Front \n\u00A0 balcony\t")).toBe("Front balcony");
  });

  it("strips direction marks before it trims", () => {
    expect(cleanText("\u200F شرفة \u202C")).toBe("شرفة");
  });

  it.each(["a🌱\uD83C", "a\uDF31🌱"])(
    "strips the unpaired surrogate of %j",
    (text) => {
      expect(cleanText(text)).toBe("a🌱");
    }
  );

  it("keeps the joiner inside an emoji", () => {
    expect(cleanText("👩\u200D🌾")).toBe("👩\u200D🌾");
  });
});

describe("cleanMultilineText", () => {
  it("keeps inner line breaks", () => {
    expect(cleanMultilineText("\u200E One\n\nTwo\n")).toBe("One\n\nTwo");
  });
});
