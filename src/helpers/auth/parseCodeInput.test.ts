import { parseCodeInput } from "./parseCodeInput";

it.each([
  ["spaces", "123 456"],
  ["a hyphen", "123-456"],
  ["Arabic digits", "١٢٣٤٥٦"],
  ["Persian digits", "۱۲۳۴۵۶"],
  ["direction marks", "\u200f123456\u200e"],
  ["surrounding text", "Your code is 123456. It works for 10 minutes."],
])("reads a code that is pasted with %s", (_description, text) => {
  expect(parseCodeInput(text, "")).toBe("123456");
});

it("appends a typed digit", () => {
  expect(parseCodeInput("123", "12")).toBe("123");
});

it("removes a deleted digit", () => {
  expect(parseCodeInput("12", "123")).toBe("12");
});

it("ignores a seventh digit", () => {
  expect(parseCodeInput("1234567", "123456")).toBe("123456");
});

it("replaces typed digits with a whole code that is pasted after them", () => {
  expect(parseCodeInput("98123 456", "98")).toBe("123456");
});
