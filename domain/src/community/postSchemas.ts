import * as z from "@gharsa/libraries/zod";

import { instantSchema } from "../calendar/schemas";
import { mediaUrlSchema } from "../media/schemas";

export const MAX_POST_PHOTO_COUNT = 4;
export const MAX_CAPTION_LENGTH = 500;
export const MAX_COMMENT_LENGTH = 300;
export const MAX_POSTS_PER_DAY = 10;

export const postSchema = z.object({
  id: z.uuid(),
  userId: z.string(),
  photos: z.array(mediaUrlSchema).min(1).max(MAX_POST_PHOTO_COUNT),
  caption: z.string().max(MAX_CAPTION_LENGTH),
  challengeId: z.uuid().nullable(),
  likeCount: z.int(),
  commentCount: z.int(),
  hidden: z.boolean(),
  createdAt: instantSchema,
});
export type Post = z.infer<typeof postSchema>;

export const postCommentSchema = z.object({
  id: z.uuid(),
  postId: z.uuid(),
  userId: z.string(),
  text: z.string().max(MAX_COMMENT_LENGTH),
  hidden: z.boolean(),
  createdAt: instantSchema,
});
export type PostComment = z.infer<typeof postCommentSchema>;
