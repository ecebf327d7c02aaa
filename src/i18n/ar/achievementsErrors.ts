import type { achievementsErrors as english } from "../en/achievementsErrors";
import type { ArabicResource } from "../types";

export const achievementsErrors: ArabicResource<typeof english> = {
  challengeNotFound: "لم يعد هذا التحدي متاحًا.",
  challengeFinished: "انتهى هذا التحدي.",
  challengeCompleted: "أكملت هذا التحدي، فلا يمكن الانسحاب منه.",
  challengeHasPosts:
    "لا يمكن حذف تحدٍّ فيه منشورات. غيّر يومه الأخير إن أردت إنهاءه.",
};
