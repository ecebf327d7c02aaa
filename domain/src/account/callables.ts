import * as z from "@gharsa/libraries/zod";

import { pathSegmentSchema } from "../community/moderationSchemas";

export const accountRequestSchemas = {
  deleteUserAccount: z.object({}),
  getDeletionStatus: z.object({ uid: pathSegmentSchema }),
};

export interface AccountResponses {
  deleteUserAccount: null;
  getDeletionStatus: { isDeleted: boolean };
}

/** Each `code` has a text in src/i18n/<language>/accountErrors.ts. */
export const accountErrorSchemas = [
  z.object({ code: z.literal("orderOutForDelivery") }),
] as const satisfies z.ZodObject[];
