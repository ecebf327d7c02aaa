import * as z from "@gharsa/libraries/zod";

import { accountErrorSchemas } from "../account/callables";
import { achievementsErrorSchemas } from "../achievements/callables";
import { assistantErrorSchemas } from "../assistant/callables";
import { communityErrorSchemas } from "../community/callables";
import { editorErrorSchemas } from "../editor/callables";
import { shopErrorSchemas } from "../shop/callables";

/** The `details` of every error that a callable throws on purpose. */
export const callableErrorDetailsSchema = z.discriminatedUnion("code", [
  z.object({ code: z.literal("invalidInput"), field: z.string() }),
  z.object({ code: z.literal("rateLimited"), retryAfterSeconds: z.number() }),
  z.object({ code: z.literal("codeWrong"), remainingAttempts: z.number() }),
  z.object({
    code: z.enum([
      "unauthenticated",
      "forbidden",
      "codeExpired",
      "codeLocked",
      "accountDisabled",
      "mailUnavailable",
      "mediaNotAnImage",
      "mediaTooLarge",
      "mediaTooManyPixels",
      "mediaDailyLimit",
    ]),
  }),
  ...accountErrorSchemas,
  ...achievementsErrorSchemas,
  ...assistantErrorSchemas,
  ...communityErrorSchemas,
  ...editorErrorSchemas,
  ...shopErrorSchemas,
]);
export type CallableErrorDetails = z.infer<typeof callableErrorDetailsSchema>;
