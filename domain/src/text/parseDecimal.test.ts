import fc from "fast-check";

import { isAmbiguousDecimal, parseDecimal } from "./parseDecimal";

const AMBIGUOUS_TEXTS = ["1,500", "12,345", "١,٥٠٠", "١،٥٠٠"];
const INVALID_TEXTS = ["", " ", ".", "abc", "-1", "1e3", "1.2.3", "1 5", "2kg"];

describe("parseDecimal", () => {
  it.each([
    ["1.5", 1.5],
    ["1,5", 1.5],
    ["١٫٥", 1.5],
    ["١،٥", 1.5],
    ["\u200F 12 ", 12],
    ["0", 0],
    [".5", 0.5],
    ["5.", 5],
    ["0,250", 0.25],
    ["1.500", 1.5],
    ["١٫٥٠٠", 1.5],
    ["1234,567", 1234.567],
    ["١٬٥٠٠", 1500],
    ["1 500", 1500],
    ["1,500.5", 1500.5],
    ["1.500,5", 1500.5],
    ["1,500,000", 1_500_000],
  ])("reads %j as %d", (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each([...AMBIGUOUS_TEXTS, ...INVALID_TEXTS])("refuses %j", (text) => {
    expect(parseDecimal(text)).toBeNull();
  });

  it("refuses a number that overflows", () => {
    expect(parseDecimal("9".repeat(400))).toBeNull();
  });

  it("reads back any stored value that a form prints", () => {
    fc.assert(
      fc.property(fc.nat(100_000_000), (thousandths) => {
        const value = thousandths / 1000;
        expect(parseDecimal(String(value))).toBe(value);
      })
    );
  });
});

describe("isAmbiguousDecimal", () => {
  it.each(AMBIGUOUS_TEXTS)("is true for %j", (text) => {
    expect(isAmbiguousDecimal(text)).toBe(true);
  });

  it.each(["0,250", "1.500", "1,50", "abc"])("is false for %j", (text) => {
    expect(isAmbiguousDecimal(text)).toBe(false);
  });
});
