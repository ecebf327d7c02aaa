import * as z from "@gharsa/libraries/zod";

import { cleanText } from "../text/cleanText";
import { limitTextLength } from "../text/textSchemas";
import type { ValidationMessage } from "../text/validationMessages";

import { MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH } from "./schemas";

export const displayNameFormSchema = z.object({
  displayName: z
    .string()
    .overwrite(cleanText)
    .min(
      MIN_DISPLAY_NAME_LENGTH,
      "displayNameTooShort" satisfies ValidationMessage
    )
    .check(limitTextLength(MAX_DISPLAY_NAME_LENGTH, "displayNameTooLong")),
});
export type DisplayNameFormValues = z.infer<typeof displayNameFormSchema>;
