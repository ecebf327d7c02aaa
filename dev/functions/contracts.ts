import { z } from "zod";

import {
  coordinatesSchema,
  emailSchema,
  weatherSnapshotSchema,
} from "@gharsa/domain";

const devWeatherSchema = weatherSnapshotSchema.omit({
  lat: true,
  lon: true,
  fetchedAt: true,
});
export type DevWeather = z.infer<typeof devWeatherSchema>;

export const MODEL_PRESETS = [
  "none",
  "confidentMatches",
  "lowConfidence",
  "diagnosis",
  "failure",
] as const;
export type ModelPreset = (typeof MODEL_PRESETS)[number];

/** Callables for the dev menu and tests. None of them needs a sign-in. */
export const devCallableRequestSchemas = {
  /** Without `email`, the last code that was sent to any address. */
  devGetLastCode: z.object({ email: emailSchema.nullish() }),
  /** Creates the account if it does not exist. */
  devCreateLoginToken: z.object({ email: emailSchema }),
  /** Chooses what the assistant's model answers to one user. */
  devSetAssistantModel: z.object({
    uid: z.string().min(1),
    preset: z.enum(MODEL_PRESETS),
  }),
  /** Replaces the cell's history. Null makes its weather unavailable. */
  devSetWeather: coordinatesSchema.extend({
    weather: devWeatherSchema.nullable(),
  }),
};

export interface SentCode {
  email: string;
  code: string;
}

export interface DevCallableResponses {
  devGetLastCode: SentCode | null;
  devCreateLoginToken: { token: string };
  devSetAssistantModel: null;
  devSetWeather: null;
}

export type DevCallableName = keyof typeof devCallableRequestSchemas;

export type DevCallableInput<Name extends DevCallableName> = z.input<
  (typeof devCallableRequestSchemas)[Name]
>;
