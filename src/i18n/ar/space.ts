import type { space as english } from "../en/space";
import type { ArabicResource } from "../types";

export const space: ArabicResource<typeof english> = {
  add: "أضف مساحة",
  newTitle: "مساحة جديدة",
  editTitle: "تعديل المساحة",
  options: "خيارات «{{name}}»",
  addPlantTo: "أضف نبتة إلى «{{name}}»",
  emptyMessage: "لم تزرع شيئًا هنا بعد",
  waterDue: "اسقِ ما حان موعده",
  waterEvery: "اسقِ كل نباتات المساحة",
  name: "الاسم",
  type: "ما نوع المساحة؟",
  types: {
    balcony: "شرفة",
    pots: "مجموعة أصص",
    rooftop: "سطح",
    deck: "فناء",
    farm: "مزرعة صغيرة",
  },
  placement: "أين تقع؟",
  outdoor: "في الخارج",
  indoor: "في الداخل",
  outdoorHint: "تتبع مواعيدُ الري الحرارةَ والرطوبة والمطر.",
  indoorHint: "لا تتأثر مواعيد الري بالطقس.",
  rainCover: "مسقوفة",
  rainCoverHint: "لا يصل المطر إلى هذه النباتات",
  delete: {
    action: "احذف المساحة",
    title: "هل تحذف «{{name}}»؟",
    emptyMessage: "لا نباتات في هذه المساحة.",
    message_zero: "لا نباتات في هذه المساحة.",
    message_one:
      "ستُحذف نبتتها أيضًا مع سجل العناية والنمو. لا يمكن التراجع عن ذلك.",
    message_two:
      "ستُحذف نبتتاها أيضًا مع سجلات العناية والنمو. لا يمكن التراجع عن ذلك.",
    message_few:
      "ستُحذف معها {{count}} نباتات بسجلات العناية والنمو. لا يمكن التراجع عن ذلك.",
    message_many:
      "ستُحذف معها {{count}} نبتة بسجلات العناية والنمو. لا يمكن التراجع عن ذلك.",
    message_other:
      "ستُحذف معها {{count}} نبتة بسجلات العناية والنمو. لا يمكن التراجع عن ذلك.",
  },
};
