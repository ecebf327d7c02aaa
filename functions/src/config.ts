import { defineSecret } from "firebase-functions/params";
import { z } from "zod";

const MIN_CODE_SECRET_LENGTH = 32;

/** The settings that Secret Manager holds. The others are in `.env`. */
export const SECRETS = [
  defineSecret("SMTP_URL"),
  defineSecret("SIGN_IN_CODE_SECRET"),
  defineSecret("ASSISTANT_MODEL_KEY"),
];

const optionalHttpUrlSchema = z.preprocess(
  (value) => (value === "" ? undefined : value),
  z
    .url({ protocol: /^https?$/, error: "expected an http(s):// URL" })
    .optional()
);

const configSchema = z
  .object({
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      error: "expected an smtp:// or smtps:// URL",
    }),
    SIGN_IN_CODE_SECRET: z.string().min(MIN_CODE_SECRET_LENGTH),
    MAIL_FROM: z.string().includes("@"),
    WEATHER_API_URL: optionalHttpUrlSchema,
    ASSISTANT_MODEL_URL: optionalHttpUrlSchema,
    ASSISTANT_MODEL_NAME: z.string().optional(),
    // A declared secret cannot be unset or empty, so "none" stands for no key.
    ASSISTANT_MODEL_KEY: z
      .string()
      .trim()
      .transform((key) => (key === "none" ? undefined : key))
      .optional(),
  })
  .refine(
    (config) => !config.ASSISTANT_MODEL_URL || config.ASSISTANT_MODEL_NAME,
    {
      path: ["ASSISTANT_MODEL_NAME"],
      error: "required when ASSISTANT_MODEL_URL is set",
    }
  );
export type ServerConfig = z.infer<typeof configSchema>;

/** Throws an error that names each missing or invalid setting. */
export function parseConfig(
  environment: Record<string, string | undefined>
): ServerConfig {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
