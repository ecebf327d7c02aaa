import type { care as english } from "../en/care";
import type { ArabicResource } from "../types";

export const care: ArabicResource<typeof english> = {
  log: "سجّل عناية",
  editTitle: "تعديل السجل",
  type: "ماذا فعلت؟",
  types: { water: "ري", fertilize: "تسميد", harvest: "حصاد" },
  entries: {
    water: "ريّة",
    fertilize: "تسميد",
    harvest: "حصاد: {{amount}}",
    rain: "مطر {{mm}} مم",
  },
  rainHint: "يُحسب ريّة",
  when: "متى؟",
  date: "التاريخ",
  time: "الوقت",
  quantity: "كم حصدت؟",
  units: { g: "غرام", kg: "كيلوغرام", pieces: "حبة" },
  amounts: {
    g: "{{quantity}} غ",
    kg: "{{quantity}} كغ",
    pieces_zero: "{{count}} حبة",
    pieces_one: "حبة واحدة",
    pieces_two: "حبتان",
    pieces_few: "{{count}} حبات",
    pieces_many: "{{count}} حبة",
    pieces_other: "{{count}} حبة",
  },
  note: "ملاحظة",
  notePrompts: {
    water: "كيف كانت رطوبة التربة؟",
    fertilize: "ما نوع السماد وكميته؟",
    harvest: "كيف كان شكل المحصول وطعمه؟",
  },
  lastWatered: "آخر ري كان {{when}}",
  all: "الكل",
  showOlder: "اعرض الأقدم",
  emptyTitle: "لم تسجّل شيئًا بعد",
  emptyMessage: "يظهر هنا كل ما تسجّله من ري وتسميد وحصاد.",
  noMatchTitle: "لا سجلات من هذا النوع بعد",
  showAll: "اعرض كل السجلات",
  delete: {
    action: "احذف السجل",
    title: "هل تحذف هذا السجل؟",
    message: "سيُحسب موعد الري القادم وسلسلة العناية من دونه.",
  },
};
