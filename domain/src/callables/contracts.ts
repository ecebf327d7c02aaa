import * as z from "@gharsa/libraries/zod";

import {
  accountRequestSchemas,
  type AccountResponses,
} from "../account/callables";
import {
  achievementsRequestSchemas,
  type AchievementsResponses,
} from "../achievements/callables";
import {
  assistantRequestSchemas,
  type AssistantResponses,
} from "../assistant/callables";
import { emailSchema, signInCodeSchema } from "../auth/schemas";
import {
  communityRequestSchemas,
  type CommunityResponses,
} from "../community/callables";
import {
  editorRequestSchemas,
  type EditorResponses,
} from "../editor/callables";
import { mediaUrlSchema } from "../media/schemas";
import { type City, MAX_CITY_NAME_LENGTH } from "../profile/schemas";
import { shopRequestSchemas, type ShopResponses } from "../shop/callables";
import { languageSchema } from "../text/language";
import { coordinatesSchema, type WeatherSnapshot } from "../weather/schemas";

export const callableRequestSchemas = {
  ...accountRequestSchemas,
  ...achievementsRequestSchemas,
  ...assistantRequestSchemas,
  ...communityRequestSchemas,
  ...editorRequestSchemas,
  ...shopRequestSchemas,
  requestCode: z.object({
    email: emailSchema,
    /** The language that comes first in the bilingual mail. */
    language: languageSchema.default("en"),
  }),
  verifyCode: z.object({ email: emailSchema, code: signInCodeSchema }),
  searchCities: z.object({ query: z.string().max(MAX_CITY_NAME_LENGTH) }),
  findNearestCity: coordinatesSchema,
  getWeather: coordinatesSchema,
  uploadMedia: z.object({ base64: z.string() }),
  removeMedia: z.object({ url: mediaUrlSchema }),
};

export interface CallableResponses
  extends
    AccountResponses,
    AchievementsResponses,
    AssistantResponses,
    CommunityResponses,
    EditorResponses,
    ShopResponses {
  requestCode: { resendAfterSeconds: number };
  verifyCode: { token: string };
  searchCities: { cities: City[] };
  findNearestCity: { city: City | null };
  /** The retained snapshots, oldest first. Empty where there is no weather. */
  getWeather: { snapshots: WeatherSnapshot[] };
  uploadMedia: { url: string };
  removeMedia: null;
}

export type CallableName = keyof typeof callableRequestSchemas;

export type CallableInput<Name extends CallableName> = z.input<
  (typeof callableRequestSchemas)[Name]
>;
