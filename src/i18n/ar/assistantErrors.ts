import { MAX_MESSAGES_PER_DAY } from "@gharsa/domain";

import type { assistantErrors as english } from "../en/assistantErrors";
import type { ArabicResource } from "../types";

export const assistantErrors: ArabicResource<typeof english> = {
  assistantDailyLimit: `بلغت حد اليوم، وهو ${MAX_MESSAGES_PER_DAY} سؤالًا.`,
  assistantConsentRequired:
    "يحتاج ريحان إلى إذنك لاستخدام نموذج الذكاء الاصطناعي.",
  assistantPhotoMissing: "لم تعد هذه الصورة متاحة. أزلها ثم حاول مجددًا.",
  photoRecognitionFailed:
    "تعذّر على ريحان فحص الصورة الآن، ولم تُحتسب من أسئلتك.",
  photoRecognitionUnavailable: "التعرّف بالصور غير متاح.",
};
