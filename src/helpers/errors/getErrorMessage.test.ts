import { i18n } from "@/i18n";

import { BackendError } from "./BackendError";
import { getErrorMessage } from "./getErrorMessage";

const t = i18n.getFixedT("en");

it.each([
  [50, "50 seconds"],
  [61, "2 minutes"],
  [7200, "2 hours"],
])("states a wait of %d s as %s", (retryAfterSeconds, expectedDuration) => {
  const error = new BackendError({ code: "rateLimited", retryAfterSeconds });

  expect(getErrorMessage(t, error)).toBe(
    `Too many tries. Try again in ${expectedDuration}.`
  );
});

it("hides the technical text of an unexpected error", () => {
  expect(getErrorMessage(t, new Error("SQLITE_FULL"))).toBe(
    "That did not work. Please try again."
  );
});
