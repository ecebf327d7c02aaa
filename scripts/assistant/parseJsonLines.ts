import { z } from "zod";

function describeError(error: unknown): string {
  return error instanceof z.ZodError
    ? error.issues
        .map(({ path, message }) => [...path, message].join(": "))
        .join("; ")
    : "invalid JSON";
}

/** Parses each non-blank line of `text`. Throws an error that names the first bad line. */
export function parseJsonLines<Row>(
  text: string,
  schema: z.ZodType<Row>
): Row[] {
  return text.split("\n").flatMap((line, index) => {
    // `trim` also removes a byte order mark and a carriage return.
    const json = line.trim();
    try {
      return json === "" ? [] : [schema.parse(JSON.parse(json))];
    } catch (error) {
      throw new Error(`Line ${index + 1}: ${describeError(error)}`, {
        cause: error,
      });
    }
  });
}
