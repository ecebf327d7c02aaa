import { parsePhoneNumber } from "./parsePhoneNumber";

describe("parsePhoneNumber", () => {
  it.each([
    ["٠١٠١٢٣٤٥٦٧٨", "01012345678"],
    ["+20 (101) 234-5678", "+201012345678"],
    ["\u202A+962\u00A079\u2011123.4567\u202C", "+962791234567"],
    ["12345678", "12345678"],
    ["+123456789012345", "+123456789012345"],
  ])("reads %j as %s", (text, expected) => {
    expect(parsePhoneNumber(text)).toBe(expected);
  });

  it.each([
    ["empty text", ""],
    ["7 digits", "+1234567"],
    ["16 digits", "1234567890123456"],
    ["letters", "0101234567x"],
    ["an inner plus", "010+12345678"],
    ["a repeated plus", "++201012345678"],
  ])("refuses %s", (_description, text) => {
    expect(parsePhoneNumber(text)).toBeNull();
  });
});
