import type { editorErrors as english } from "../en/editorErrors";
import type { ArabicResource } from "../types";

export const editorErrors: ArabicResource<typeof english> = {
  editConflict:
    "لم يتم الحفظ لوجود تعديل أحدث. تغييراتك باقية هنا. اضغط «حفظ» لمراجعته.",
  pairedPlantMissing:
    "إحدى النباتات المجاورة ليست في الدليل على الخادم. أزلها ثم احفظ مجددًا.",
  plantPhotoMissing: "إحدى الصور لم تعد محفوظة. أزلها ثم أضفها من جديد.",
  tipDateTaken:
    "لهذا التاريخ نصيحة أخرى. اختر يومًا آخر، أو انقل تلك النصيحة أولًا.",
};
