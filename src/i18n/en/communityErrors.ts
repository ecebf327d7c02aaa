import { MAX_POSTS_PER_DAY } from "@gharsa/domain";

export const communityErrors = {
  rulesNotAccepted: "Accept the community rules first.",
  postingSuspended:
    "A moderator has paused your posts and comments because of the community rules.",
  postDailyLimit: `You have shared ${MAX_POSTS_PER_DAY} posts today. Share this one tomorrow.`,
  postPhotoUnavailable:
    "One of these photos is no longer available. Remove it and add it again.",
  postChallengeClosed:
    "That challenge is not running. Post without it, or choose another.",
  contentUnavailable: "This has been deleted or hidden.",
  commentRefused: "You cannot comment on this gardener’s posts.",
  reportOwnContent: "You cannot report what you wrote. You can delete it.",
} as const;
