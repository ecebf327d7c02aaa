import isEqual from "fast-deep-equal";

import type { Services } from "@/services/types";
import type { CommunityRequest, DraftPhoto, PostDraft } from "@gharsa/domain";

import { hasErrorCode } from "../errors/hasErrorCode";

type RequestPhoto = CommunityRequest<"createPost">["photos"][number];

interface PublishOptions {
  onProgress: (uploadedCount: number) => void;
  /** Checked after each upload. True rejects without publishing. */
  isCancelled: () => boolean;
}

type PublishPost = (draft: PostDraft, options: PublishOptions) => Promise<void>;

/**
 * Publishes one draft. However often the returned function is retried, and
 * whatever is edited in between, one post results, with the last content.
 */
export function createPostPublisher({
  backend,
  createUuid,
  media,
  photoCapture,
}: Pick<
  Services,
  "backend" | "createUuid" | "media" | "photoCapture"
>): PublishPost {
  const uploadedUrlsByUri = new Map<string, string>();
  let postId = createUuid();
  /** Was sent without an answer, so the server may have published it. */
  let unconfirmedDraft: PostDraft | null = null;

  async function uploadPhoto(photo: DraftPhoto): Promise<RequestPhoto> {
    if (photo.source === "remote") return { url: photo.url, shouldCopy: true };

    const url =
      uploadedUrlsByUri.get(photo.uri) ??
      (await media.upload(await photoCapture.readPhoto(photo))).url;
    uploadedUrlsByUri.set(photo.uri, url);
    return { url, shouldCopy: false };
  }

  async function deleteUnconfirmedPost(): Promise<void> {
    // The deletion includes the post's photos, even if its response is lost.
    uploadedUrlsByUri.clear();
    await backend.callFunction("deletePost", { postId });
    postId = createUuid();
    unconfirmedDraft = null;
  }

  return async (draft, { onProgress, isCancelled }) => {
    if (unconfirmedDraft && !isEqual(draft, unconfirmedDraft)) {
      await deleteUnconfirmedPost();
    }
    const photos: RequestPhoto[] = [];
    onProgress(0);
    for (const photo of draft.photos) {
      photos.push(await uploadPhoto(photo));
      if (isCancelled()) throw new Error(`Post ${postId} was cancelled.`);
      onProgress(photos.length);
    }
    try {
      await backend.callFunction("createPost", { ...draft, postId, photos });
    } catch (error) {
      if (
        hasErrorCode(error, "timeout") ||
        hasErrorCode(error, "unreachable")
      ) {
        unconfirmedDraft = draft;
      }
      throw error;
    }
  };
}
