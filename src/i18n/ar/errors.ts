import type { errors as english } from "../en/errors";
import type { ArabicResource } from "../types";

import { accountErrors } from "./accountErrors";
import { achievementsErrors } from "./achievementsErrors";
import { assistantErrors } from "./assistantErrors";
import { communityErrors } from "./communityErrors";
import { editorErrors } from "./editorErrors";
import { shopErrors } from "./shopErrors";

export const errors: ArabicResource<typeof english> = {
  ...accountErrors,
  ...achievementsErrors,
  ...assistantErrors,
  ...communityErrors,
  ...editorErrors,
  ...shopErrors,
  crashTitle: "حدث خطأ غير متوقع",
  crashMessage: "حديقتك محفوظة على هذا الهاتف. حاول مرة أخرى.",
  loadTitle: "تعذّر التحميل",
  loadMessage: "لم يضِع شيء. حاول مرة أخرى.",
  unknown: "لم تنجح العملية. حاول مرة أخرى.",
  unreachable: "لا يوجد اتصال. تحقق من الإنترنت وحاول مرة أخرى.",
  timeout: "تأخر رد الخادم. حاول مرة أخرى.",
  unauthenticated: "تعذّر التحقق من تسجيل دخولك. حاول مرة أخرى.",
  forbidden: "لا يملك حسابك صلاحية هذا الإجراء.",
  invalidInput: "بعض ما أدخلته غير مقبول. راجعه من فضلك.",
  rateLimited: "محاولات كثيرة. حاول مجددًا بعد {{duration}}.",
  codeWrong_zero: "الرمز غير صحيح، ولم تبقَ محاولات.",
  codeWrong_one: "الرمز غير صحيح. بقيت محاولة واحدة.",
  codeWrong_two: "الرمز غير صحيح. بقيت محاولتان.",
  codeWrong_few: "الرمز غير صحيح. بقيت {{count}} محاولات.",
  codeWrong_many: "الرمز غير صحيح. بقيت {{count}} محاولة.",
  codeWrong_other: "الرمز غير صحيح. بقيت {{count}} محاولة.",
  codeExpired: "انتهت صلاحية الرمز. اطلب رمزًا جديدًا.",
  codeLocked: "تكررت المحاولات الخاطئة. اطلب رمزًا جديدًا.",
  accountDisabled: "هذا الحساب موقوف.",
  mailUnavailable: "تعذّر إرسال الرسالة. تحقق من العنوان وحاول مرة أخرى.",
  mediaNotAnImage: "هذا الملف ليس صورة.",
  mediaTooLarge: "حجم الصورة أكبر من 5 ميغابايت.",
  mediaTooManyPixels: "دقة الصورة أعلى من 25 ميغابكسل.",
  mediaDailyLimit: "رفعت 200 صورة اليوم. حاول مجددًا غدًا.",
  seconds_zero: "{{count}} ثانية",
  seconds_one: "ثانية",
  seconds_two: "ثانيتين",
  seconds_few: "{{count}} ثوانٍ",
  seconds_many: "{{count}} ثانية",
  seconds_other: "{{count}} ثانية",
  minutes_zero: "{{count}} دقيقة",
  minutes_one: "دقيقة",
  minutes_two: "دقيقتين",
  minutes_few: "{{count}} دقائق",
  minutes_many: "{{count}} دقيقة",
  minutes_other: "{{count}} دقيقة",
  hours_zero: "{{count}} ساعة",
  hours_one: "ساعة",
  hours_two: "ساعتين",
  hours_few: "{{count}} ساعات",
  hours_many: "{{count}} ساعة",
  hours_other: "{{count}} ساعة",
};
