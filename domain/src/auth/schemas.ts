import isEmail from "validator/lib/isEmail";

import * as z from "@gharsa/libraries/zod";

import { cleanText } from "../text/cleanText";
import { normalizeDigits } from "../text/normalizeDigits";
import type { ValidationMessage } from "../text/validationMessages";

export const SIGN_IN_CODE_DIGITS = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const emailSchema = z
  .string()
  .overwrite((email) => normalizeDigits(cleanText(email)))
  .toLowerCase()
  .refine(
    (email) => isEmail(email),
    "emailInvalid" satisfies ValidationMessage
  );

export const signInCodeSchema = z
  .string()
  .overwrite((code) => normalizeDigits(cleanText(code)).replace(/[\s-]/g, ""))
  .regex(/^\d{6}$/, "codeInvalid" satisfies ValidationMessage);
