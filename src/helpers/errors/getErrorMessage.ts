import type { TFunction } from "i18next";

import { BackendError } from "./BackendError";

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

export function formatRetryDelay(t: TFunction, seconds: number): string {
  if (seconds <= SECONDS_PER_MINUTE) {
    return t("errors.seconds", { count: seconds });
  }
  if (seconds <= SECONDS_PER_HOUR) {
    return t("errors.minutes", {
      count: Math.ceil(seconds / SECONDS_PER_MINUTE),
    });
  }
  return t("errors.hours", { count: Math.ceil(seconds / SECONDS_PER_HOUR) });
}

/** The one mapping from a thrown value to the text that the user reads. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  if (!(error instanceof BackendError)) return t("errors.unknown");

  const { details } = error;
  switch (details.code) {
    case "rateLimited":
      return t("errors.rateLimited", {
        duration: formatRetryDelay(t, details.retryAfterSeconds),
      });
    case "codeWrong":
      return t("errors.codeWrong", { count: details.remainingAttempts });
    default:
      return t(`errors.${details.code}`);
  }
}
