import * as z from "@gharsa/libraries/zod";

import { mediaUrlSchema } from "../media/schemas";

import { commentFormSchema, postFormSchema } from "./formSchemas";
import {
  pathSegmentSchema,
  reportReasonSchema,
  reportResolutionSchema,
  reportTargetSchema,
} from "./moderationSchemas";
import { MAX_POST_PHOTO_COUNT } from "./postSchemas";

const postPhotosSchema = z
  .array(
    z.object({
      url: mediaUrlSchema,
      /** True for a photo that another document shows. */
      shouldCopy: z.boolean().default(false),
    })
  )
  .min(1)
  .max(MAX_POST_PHOTO_COUNT)
  .refine(
    (photos) => new Set(photos.map(({ url }) => url)).size === photos.length,
    "expected distinct URLs"
  );

const commentKeySchema = z.object({ postId: z.uuid(), commentId: z.uuid() });

/** The client makes each new id, so that a retried request applies once. */
export const communityRequestSchemas = {
  acceptCommunityRules: z.object({}),
  createPost: postFormSchema.extend({
    postId: z.uuid(),
    photos: postPhotosSchema,
  }),
  deletePost: z.object({ postId: z.uuid() }),
  createComment: commentKeySchema.extend(commentFormSchema.shape),
  deleteComment: commentKeySchema,
  createReport: z.object({
    target: reportTargetSchema,
    reason: reportReasonSchema,
  }),
  resolveReports: z.object({
    actionId: z.uuid(),
    caseId: pathSegmentSchema,
    resolution: reportResolutionSchema,
  }),
  setSuspension: z.object({
    actionId: z.uuid(),
    userId: pathSegmentSchema,
    isSuspended: z.boolean(),
  }),
};

export type CommunityRequest<Name extends keyof CommunityResponses> = z.output<
  (typeof communityRequestSchemas)[Name]
>;

export type CommunityResponses = Record<
  keyof typeof communityRequestSchemas,
  null
>;

/** Each `code` has a text in src/i18n/<language>/communityErrors.ts. */
export const communityErrorSchemas = [
  z.object({
    code: z.enum([
      "rulesNotAccepted",
      "postingSuspended",
      "postDailyLimit",
      "postPhotoUnavailable",
      "postChallengeClosed",
      "contentUnavailable",
      "commentRefused",
      "reportOwnContent",
    ]),
  }),
] as const satisfies z.ZodObject[];
