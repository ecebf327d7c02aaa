import fc from "fast-check";

import { CURRENCIES, formatAmount, parseAmount } from "./money";

describe("formatAmount", () => {
  it.each([
    [2500, "EGP", "25.00"],
    [2500, "JOD", "2.500"],
    [5, "KWD", "0.005"],
    [0, "EGP", "0.00"],
  ])("prints %d minor units of %s as %s", (amountMinor, currency, expected) => {
    expect(formatAmount(amountMinor, currency)).toBe(expected);
  });
});

describe("parseAmount", () => {
  it.each([
    ["25", "EGP", 2500],
    ["25,5", "EGP", 2550],
    ["٢٥٫٥", "EGP", 2550],
    ["\u200F 25.50 ", "EGP", 2550],
    ["19.99", "EGP", 1999],
    ["1,250.00", "EGP", 125_000],
    ["25,5", "JOD", 25_500],
    ["2.500", "JOD", 2500],
    ["١٫٠٠٥", "KWD", 1005],
    ["0,750", "BHD", 750],
  ])("reads %j in %s as %d minor units", (text, currency, expectedMinor) => {
    expect(parseAmount(text, currency)).toBe(expectedMinor);
  });

  it.each([
    ["", "EGP", "amountInvalid"],
    ["abc", "EGP", "amountInvalid"],
    ["-5", "EGP", "amountInvalid"],
    ["1,500", "EGP", "numberAmbiguous"],
    ["1,500", "JOD", "numberAmbiguous"],
    ["1.500", "EGP", "numberAmbiguous"],
    ["0.125", "EGP", "amountTooPrecise"],
    ["2.5005", "JOD", "amountTooPrecise"],
    ["99999999999999", "EGP", "amountTooLarge"],
  ])("refuses %j in %s as %s", (text, currency, expectedMessage) => {
    expect(parseAmount(text, currency)).toBe(expectedMessage);
  });

  it("reads back every amount that formatAmount prints", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 1e12 }),
        fc.constantFrom(...CURRENCIES),
        (amountMinor, currency) => {
          const text = formatAmount(amountMinor, currency);
          expect(parseAmount(text, currency)).toBe(amountMinor);
        }
      ),
      { seed: 2027, numRuns: 2000 }
    );
  });
});
