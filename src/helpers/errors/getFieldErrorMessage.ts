import type { TFunction } from "i18next";
import type { FieldError } from "react-hook-form";

import { VALIDATION_MESSAGES } from "@gharsa/domain";

/** Translates the message key that a form schema reported for a field. */
export function getFieldErrorMessage(
  t: TFunction,
  error: FieldError | undefined
): string | undefined {
  if (!error) return undefined;

  const key = VALIDATION_MESSAGES.find((message) => message === error.message);
  return key ? t(`validation.${key}`) : t("errors.invalidInput");
}
