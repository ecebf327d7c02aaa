import * as z from "@gharsa/libraries/zod";

import { cleanMultilineText } from "../text/cleanText";
import { limitTextLength } from "../text/textSchemas";
import type { ValidationMessage } from "../text/validationMessages";

import {
  MAX_CAPTION_LENGTH,
  MAX_COMMENT_LENGTH,
  MAX_POST_PHOTO_COUNT,
} from "./postSchemas";

/** Keeps at most one blank line in a row, so that no text can fill a feed. */
function cleanPublicText(text: string): string {
  return cleanMultilineText(text).replace(/\n\s*\n/g, "\n\n");
}

const publicTextSchema = z.string().overwrite(cleanPublicText);

const draftPhotoSchema = z.discriminatedUnion("source", [
  z.object({
    source: z.literal("device"),
    uri: z.string(),
    width: z.number(),
    height: z.number(),
  }),
  z.object({ source: z.literal("remote"), url: z.string() }),
]);
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

export const postFormSchema = z.object({
  photos: z
    .array(draftPhotoSchema)
    .min(1, "postPhotoRequired" satisfies ValidationMessage)
    .max(MAX_POST_PHOTO_COUNT),
  caption: publicTextSchema.check(
    limitTextLength(MAX_CAPTION_LENGTH, "captionTooLong")
  ),
  challengeId: z.uuid().nullable(),
});
export type PostDraft = z.infer<typeof postFormSchema>;

export const commentFormSchema = z.object({
  text: publicTextSchema
    .min(1, "commentRequired" satisfies ValidationMessage)
    .check(limitTextLength(MAX_COMMENT_LENGTH, "commentTooLong")),
});
