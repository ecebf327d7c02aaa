import type { photos as english } from "../en/photos";
import type { ArabicResource } from "../types";

export const photos: ArabicResource<typeof english> = {
  add: "أضف صورة",
  change: "غيّر الصورة",
  remove: "احذف الصورة",
  preparing: "جارٍ تجهيز الصورة",
  pending: "بانتظار الرفع",
  rejected: "لم تُرفع الصورة",
  reviewRejection: "راجِع",
  loadFailed: "تعذّر تحميل الصورة. تحقق من اتصالك.",
  sources: {
    camera: "صوّر بالكاميرا",
    gallery: "اختر من المعرض",
    galleryLimit_zero: "لا صور",
    galleryLimit_one: "صورة واحدة",
    galleryLimit_two: "صورتان على الأكثر",
    galleryLimit_few: "{{count}} صور على الأكثر",
    galleryLimit_many: "{{count}} صورة على الأكثر",
    galleryLimit_other: "{{count}} صورة على الأكثر",
    recovered: "استخدم آخر ما اخترته",
    recoveredHint: "أُعيد تشغيل غرسة أثناء اختيارك",
  },
  permission: {
    rationale: {
      title: "تحتاج غرسة إلى الكاميرا",
      message: "لا تعمل الكاميرا إلا وأنت تصوّر، ولا يُحفظ موقعك في الصورة.",
    },
    continue: "متابعة",
    cameraDenied: {
      title: "إذن الكاميرا متوقف",
      message: "اختر صورة من المعرض، أو اسمح بالكاميرا من الإعدادات.",
    },
    galleryDenied: {
      title: "إذن الصور متوقف",
      message: "التقط صورة جديدة، أو اسمح بالوصول إلى صورك من الإعدادات.",
    },
    bothDenied: {
      title: "لا إذن للكاميرا ولا للصور",
      message: "لإضافة صورة، امنح غرسة أحد الإذنين من الإعدادات.",
    },
  },
  camera: {
    shutter: "التقط الصورة",
    switchCamera: "بدّل الكاميرا",
    flash: { off: "الفلاش مطفأ", auto: "الفلاش تلقائي", on: "الفلاش يعمل" },
    preview: "الصورة التي التقطتها",
    retake: "أعد التصوير",
    use: "استخدمها",
    unavailable: "تعذّر تشغيل الكاميرا. ربما يستخدمها تطبيق آخر.",
  },
  viewer: {
    previous: "الصورة السابقة",
    next: "الصورة التالية",
    position: "{{position}} من {{total}}",
  },
  avatar: {
    title: "الصورة الشخصية",
    add: "أضف صورة شخصية",
    change: "غيّر الصورة الشخصية",
    removalMessage: "ستُحذف صورتك ويظهر مكانها أول حرف من اسمك.",
  },
};
