import type { common as english } from "../en/common";
import type { ArabicResource } from "../types";

export const common: ArabicResource<typeof english> = {
  appName: "غرسة",
  back: "رجوع",
  close: "إغلاق",
  dismiss: "إخفاء",
  cancel: "إلغاء",
  done: "تم",
  save: "حفظ",
  edit: "تعديل",
  delete: "حذف",
  undo: "تراجع",
  retry: "أعد المحاولة",
  loading: "جارٍ التحميل",
  offline: "لا يوجد اتصال. قد لا يكون المحتوى محدّثًا.",
  optional: "اختياري",
  clearSearch: "امسح البحث",
  openSettings: "افتح الإعدادات",
  increase: "زيادة",
  decrease: "إنقاص",
  listSeparator: "، ",
  tabs: {
    garden: "حديقتي",
    catalog: "الدليل",
    assistant: "المساعد",
    shop: "المتجر",
    community: "المجتمع",
  },
  discard: {
    title: "هل تتجاهل التغييرات؟",
    message: "لم يُحفظ ما أدخلته هنا بعد.",
    confirm: "تجاهل",
    cancel: "تابع التعديل",
  },
  syncState: {
    synced: "تمت المزامنة",
    pending: "بانتظار المزامنة",
    rejected: "تعذّرت المزامنة",
  },
};
