import { parseArgs } from "node:util";

import type { z } from "zod";

const USAGE_EXIT_CODE = 2;

interface Command<Schema extends z.ZodObject> {
  usage: string;
  /** Has one string field for each `--option`. */
  optionsSchema: Schema;
  handleOptions(options: z.output<Schema>): Promise<void>;
}

function parseOptions<Schema extends z.ZodObject>(
  schema: Schema
): z.output<Schema> {
  const { values } = parseArgs({
    options: Object.fromEntries(
      Object.keys(schema.shape).map((name) => [name, { type: "string" }])
    ),
  });
  const result = schema.safeParse(values);
  if (!result.success) {
    const names = result.error.issues.map(({ path }) => `--${path.join(".")}`);
    throw new Error(`Missing or invalid: ${names.join(", ")}.`);
  }
  return result.data;
}

/** Exits with 2 for an invalid option, and with 1 if the command fails. */
export function runCommand<Schema extends z.ZodObject>({
  usage,
  optionsSchema,
  handleOptions,
}: Command<Schema>): void {
  let options: z.output<Schema>;
  try {
    options = parseOptions(optionsSchema);
  } catch (error) {
    console.error(`${(error as Error).message}\nUsage: ${usage}`);
    process.exit(USAGE_EXIT_CODE);
  }

  handleOptions(options).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
