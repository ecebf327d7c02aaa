import { i18n } from "@/i18n";

import { formatMoney } from "./formatShop";

it.each([
  [2500, "EGP", "en", "25.00 EGP"],
  [2500, "JOD", "en", "2.500 JOD"],
  [123_456_789, "EGP", "en", "1,234,567.89 EGP"],
  [1_250_000, "KWD", "ar", "1,250.000 د.ك"],
])("formats %d %s in %s as %s", (amountMinor, currency, language, expected) => {
  expect(formatMoney(i18n.getFixedT(language), amountMinor, currency)).toBe(
    expected
  );
});
