import { z } from "zod";

export const accountRequestSchemas = {
  deleteUserAccount: z.object({}),
};

export interface AccountResponses {
  deleteUserAccount: null;
}

/** Each `code` has a text in src/i18n/<language>/accountErrors.ts. */
export const accountErrorSchemas = [
  z.object({ code: z.literal("orderOutForDelivery") }),
] as const satisfies z.ZodObject[];
