// TEMPORARY SHELL
import { z } from "zod";

export const assistantRequestSchemas = {};

export interface AssistantResponses {}

/** Each `code` has a text in src/i18n/<language>/assistantErrors.ts. */
export const assistantErrorSchemas = [] as const satisfies z.ZodObject[];
