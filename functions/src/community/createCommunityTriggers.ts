import type { DocumentSnapshot, Firestore } from "firebase-admin/firestore";
import {
  type Change,
  onDocumentCreated,
  onDocumentWritten,
} from "firebase-functions/firestore";

import { hasIdentityChanged } from "../profile/publicIdentity";
import { TRIGGER_OPTIONS } from "../runtimeOptions";

import { deletePostDependents } from "./deleteContent";
import {
  copyNameAndAvatar,
  recountComments,
  recountFollows,
  recountLikes,
  recountPosts,
} from "./derivedFields";
import { endBlockedFollows } from "./endBlockedFollows";

export type CommunityTriggers = Record<
  | "onUserIdentityWritten"
  | "onPostVisibilityWritten"
  | "onCommentWritten"
  | "onLikeWritten"
  | "onFollowWritten"
  | "onBlockCreated",
  unknown
>;

function hasFieldChanged(
  change: Change<DocumentSnapshot> | undefined,
  field: string
): boolean {
  return change?.before.get(field) !== change?.after.get(field);
}

/** Reads a field that never changes, from a created or a deleted document. */
function getImmutableField(
  change: Change<DocumentSnapshot> | undefined,
  field: string
): string {
  return change?.after.get(field) ?? change?.before.get(field);
}

export function createCommunityTriggers(
  firestore: Firestore
): CommunityTriggers {
  return {
    onUserIdentityWritten: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: "users/{uid}" },
      async ({ data, params }) => {
        if (data && hasIdentityChanged(data.before, data.after)) {
          await copyNameAndAvatar(firestore, params.uid);
        }
      }
    ),

    onPostVisibilityWritten: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: "posts/{postId}" },
      async ({ data }) => {
        // `hidden` also changes when the post is created or deleted.
        if (hasFieldChanged(data, "hidden")) {
          await recountPosts(firestore, getImmutableField(data, "userId"));
        }
        if (data?.before.exists && !data.after.exists) {
          await deletePostDependents(data.before);
        }
      }
    ),

    onCommentWritten: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: "posts/{postId}/comments/{commentId}" },
      ({ params }) => recountComments(firestore, params.postId)
    ),

    onLikeWritten: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: "posts/{postId}/likes/{uid}" },
      ({ params }) => recountLikes(firestore, params.postId)
    ),

    onFollowWritten: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: "follows/{followId}" },
      ({ data }) =>
        recountFollows(
          firestore,
          getImmutableField(data, "followerId"),
          getImmutableField(data, "followeeId")
        )
    ),

    onBlockCreated: onDocumentCreated(
      {
        ...TRIGGER_OPTIONS,
        document: "users/{uid}/blockedUsers/{blockedUserId}",
      },
      ({ data, params }) =>
        data &&
        endBlockedFollows(firestore, { ...params, blockedAt: data.createTime })
    ),
  };
}
