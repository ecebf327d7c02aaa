import * as z from "@gharsa/libraries/zod";

import { instantSchema } from "../calendar/schemas";
import { mediaUrlSchema } from "../media/schemas";

export const AUTO_HIDE_REPORT_COUNT = 3;

export const REPORT_REASONS = [
  "spam",
  "harassment",
  "inappropriate",
  "harmfulAdvice",
  "incorrect",
  "other",
] as const;
export const reportReasonSchema = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reportReasonSchema>;

/** An id from a request. It has no slash, so it cannot name another path. */
export const pathSegmentSchema = z.string().regex(/^[a-z0-9][\w-]{0,127}$/i);

export const reportTargetSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("post"), postId: z.uuid() }),
  z.object({
    type: z.literal("comment"),
    postId: z.uuid(),
    commentId: z.uuid(),
  }),
  z.object({
    type: z.literal("assistantAnswer"),
    messageId: pathSegmentSchema,
  }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

const reportStatusSchema = z.enum(["open", "actioned", "dismissed"]);
export type ReportStatus = z.infer<typeof reportStatusSchema>;

export const reportResolutionSchema = z.enum(["hide", "restore", "dismiss"]);
export type ReportResolution = z.infer<typeof reportResolutionSchema>;

/** `moderationCases/{id}`: one reported target, with a copy of its content. */
export const moderationCaseSchema = z.object({
  id: z.string(),
  target: reportTargetSchema,
  /** The author, or the user whose chat holds the assistant's answer. */
  userId: z.string(),
  text: z.string(),
  /** The question that an assistant's answer replied to. */
  questionText: z.string().nullable(),
  photos: z.array(mediaUrlSchema),
  hidden: z.boolean(),
  status: reportStatusSchema,
  /** Counts the reports since the case was last opened. */
  reasonCounts: z.partialRecord(reportReasonSchema, z.int()),
  /** Null while the case is open. */
  moderatorId: z.string().nullable(),
  /** When the case was last opened. */
  createdAt: instantSchema,
});
export type ModerationCase = z.infer<typeof moderationCaseSchema>;

/** `suspensions/{uid}` exists while that user may not post or comment. */
export const suspensionSchema = z.object({
  id: z.string(),
  userId: z.string(),
  createdAt: instantSchema,
});
export type Suspension = z.infer<typeof suspensionSchema>;
