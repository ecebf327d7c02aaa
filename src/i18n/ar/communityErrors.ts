import { MAX_POSTS_PER_DAY } from "@gharsa/domain";

import type { communityErrors as english } from "../en/communityErrors";
import type { ArabicResource } from "../types";

export const communityErrors: ArabicResource<typeof english> = {
  rulesNotAccepted: "وافق على قواعد المجتمع أولًا.",
  postingSuspended:
    "أوقف أحد المشرفين النشر والتعليق في حسابك لمخالفة قواعد المجتمع.",
  postDailyLimit: `نشرت ${MAX_POSTS_PER_DAY} منشورات اليوم. انشر هذا غدًا.`,
  postPhotoUnavailable: "إحدى هذه الصور لم تعد متاحة. أزلها ثم أضفها من جديد.",
  postChallengeClosed:
    "هذا التحدي غير جارٍ الآن. انشر من دونه أو اختر تحديًا آخر.",
  contentUnavailable: "حُذف هذا المحتوى أو أُخفي.",
  commentRefused: "لا يمكنك التعليق على منشورات هذا البستاني.",
  reportOwnContent: "لا يمكنك الإبلاغ عما كتبته، لكن يمكنك حذفه.",
};
