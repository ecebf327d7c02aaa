import type * as z from "@gharsa/libraries/zod";

/** The validation message of each invalid field of `input`. */
export function getFieldErrors(
  schema: z.ZodType,
  input: unknown
): Record<string, string> {
  const issues = schema.safeParse(input).error?.issues ?? [];
  return Object.fromEntries(
    issues.map(({ path, message }) => [path.join("."), message])
  );
}
