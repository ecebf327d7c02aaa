import type { growth as english } from "../en/growth";
import type { ArabicResource } from "../types";

export const growth: ArabicResource<typeof english> = {
  add: "سجّل النمو",
  addTitle: "سجل نمو جديد",
  editTitle: "تعديل سجل النمو",
  height: "الطول",
  centimeters: "سم",
  heightHint: "من سطح التربة إلى أعلى ورقة.",
  measurement: "{{height}} في {{date}}",
  lastHeight: "آخر قياس: {{measurement}}",
  date: "التاريخ",
  note: "ملاحظة",
  notePrompt: "أوراق جديدة، أول البراعم، أصيص أكبر…",
  emptyTitle: "تابعها وهي تكبر",
  emptyMessage: "أضف صورة أو قياس طول من حين لآخر لترى كم كبرت.",
  noHeight: "لم تقِس طولها بعد",
  noHeightHint: "قِس طول النبتة ليبدأ مخطط نموها.",
  change: {
    none: "لا تغيّر",
    thisWeek: "{{difference}} هذا الأسبوع",
    sinceDate: "{{difference}} منذ {{date}}",
  },
  chart: {
    summary: "مخطط الطول: من {{first}} إلى {{latest}}",
    singlePointSummary: "مخطط الطول: {{latest}}",
    singlePointHint: "قِسها في يوم آخر ليظهر منحنى النمو.",
  },
  comparison: {
    title: "قبل وبعد",
    daysApart_zero: "في اليوم نفسه",
    daysApart_one: "بينهما يوم واحد",
    daysApart_two: "بينهما يومان",
    daysApart_few: "بينهما {{count}} أيام",
    daysApart_many: "بينهما {{count}} يومًا",
    daysApart_other: "بينهما {{count}} يوم",
    first: "أول صورة",
    latest: "أحدث صورة",
  },
  timeline: "يوميات النمو",
  photoOfDate: "صورة بتاريخ {{date}}",
  showOlder: "اعرض الأقدم",
  delete: {
    action: "احذف السجل",
    title: "هل تحذف هذا السجل؟",
    message: "سيُحذف نهائيًا ما فيه من طول وصورة وملاحظة.",
  },
};
