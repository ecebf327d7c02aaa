import type { plant as english } from "../en/plant";
import type { ArabicResource } from "../types";

export const plant: ArabicResource<typeof english> = {
  add: "أضف نبتة",
  addToGarden: "أضف إلى حديقتي",
  added: "تمت إضافة «{{name}}» إلى حديقتك",
  needsSpace: "لكل نبتة مكان تعيش فيه. أضف مساحة أولًا ثم نكمل من هنا.",
  addGrowthEntry: "أضف صورة أو قياس طول",
  editTitle: "عدّل النبتة",
  diagnose: "شخّص مشكلة",
  options: "خيارات النبتة",
  space: "المساحة",
  container: "مزروعة في",
  containers: {
    small: "أصيص صغير",
    medium: "أصيص متوسط",
    large: "أصيص كبير",
    ground: "في الأرض",
  },
  containerSizes: {
    small: "صغير",
    medium: "متوسط",
    large: "كبير",
    ground: "الأرض",
  },
  containerHints: {
    small: "أصيص لا يزيد قطره على 15 سم، وهو الأسرع جفافًا.",
    medium: "أصيص قطره من 15 إلى 30 سم.",
    large: "أصيص أو حوض يزيد قطره على 30 سم.",
    ground: "تربة الأرض، وهي الأطول احتفاظًا بالماء.",
  },
  lastWatered: {
    label: "آخر ريّة",
    never: "لم تُسقَ بعد",
    twoDaysAgo: "قبل يومين",
    earlier: "قبل ذلك",
    date: "تاريخ آخر ريّة",
  },
  nickname: "اسم تميّزها به",
  plantedAt: "تاريخ الزراعة",
  baseDays: {
    label: "المدة الأساسية بين ريّتين",
    hint: "المعتاد {{days}}، وتتغير بحسب الأصيص والطقس.",
  },
  age: {
    today: "زُرعت اليوم",
    days_zero: "زُرعت اليوم",
    days_one: "عمرها يوم واحد",
    days_two: "عمرها يومان",
    days_few: "عمرها {{count}} أيام",
    days_many: "عمرها {{count}} يومًا",
    days_other: "عمرها {{count}} يوم",
    since: "زُرعت في {{date}}",
  },
  sun: { full: "شمس كاملة", partial: "شمس جزئية", shade: "ظل" },
  sections: {
    guide: "الدليل",
    companions: "الجيران",
    careLog: "سجل العناية",
    growth: "النمو",
  },
  picker: {
    search: "ابحث بالعربية أو English",
    noResultsTitle: "لا نبتة تطابق «{{query}}»",
    noResultsMessage: "جرّب اسمًا آخر، أو اختر نبتة مشابهة وسمِّها كما تشاء.",
    showAll: "اعرض كل النباتات",
  },
  move: {
    action: "انقلها إلى مساحة أخرى",
    confirmation: "تم نقل «{{name}}» إلى «{{space}}»",
  },
  archive: {
    action: "أرشِف النبتة",
    hint: "يبقى سجلها وتتوقف تذكيراتها",
    confirmation: "تمت أرشفة «{{name}}»",
    notice: "نبتة مؤرشفة: سجلها محفوظ وتذكيراتها متوقفة.",
  },
  restore: {
    action: "استعادة",
    actionForPlant: "استعادة «{{name}}»",
    confirmation: "عادت «{{name}}» إلى {{space}}",
  },
  delete: {
    action: "احذف النبتة",
    title: "هل تحذف «{{name}}»؟",
    message:
      "سيُحذف معها سجل العناية وسجل النمو والصور. لا يمكن التراجع عن ذلك.",
  },
};
