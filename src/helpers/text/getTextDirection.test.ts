import { getTextDirection } from "./getTextDirection";

it.each([
  ["Three lemons ليمون", "ltr"],
  ["ليمون Meyer", "rtl"],
  ["Monstera أوراقها صفراء", "rtl"],
  ["🍋 3 حبات", "rtl"],
  ["٣ lemons", "ltr"],
  ["🍋 42!", null],
])("gives %j the direction %s", (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});
