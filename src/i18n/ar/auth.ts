import { SIGN_IN_CODE_LIFETIME_MINUTES } from "@gharsa/domain";

import type { auth as english } from "../en/auth";
import type { ArabicResource } from "../types";

export const auth: ArabicResource<typeof english> = {
  offline: "لا يوجد اتصال. اتصل بالإنترنت لتسجّل الدخول.",
  welcome: {
    title: "اعرف دائمًا متى تسقي",
    speech: "ستمطر غدًا، فلا تسقِ اليوم!",
    features: {
      weather: "تذكيرات تتبع طقس مدينتك",
      guides: "أدلة لنباتات الشرفة والسطح والبيت",
      history: "سجلّ لكل ورقة تنمو وثمرة تُقطف",
    },
    action: "تابع بالبريد الإلكتروني",
  },
  email: {
    title: "ما بريدك الإلكتروني؟",
    message: "سنرسل إليك رمزًا تدخل به،\nفلا حاجة إلى كلمة مرور.",
    label: "البريد الإلكتروني",
    hint: "إن كانت هذه أول مرة، فسننشئ لك حسابًا.",
    action: "أرسل الرمز",
  },
  code: {
    title: "تفقّد بريدك",
    message: "اكتب الأرقام الستة التي أرسلناها إلى\n{{email}}",
    label: "رمز الدخول",
    hint: `صالح ${SIGN_IN_CODE_LIFETIME_MINUTES} دقائق. لم يصلك؟ تفقّد البريد المزعج.`,
    action: "سجّل الدخول",
    resend: "أرسل رمزًا جديدًا",
    resendCountdown: "رمز جديد بعد {{duration}}",
    deliveries: {
      resent: "أرسلنا رمزًا جديدًا، ولم تعد الرموز السابقة صالحة.",
      rateLimited: "لم نرسل رمزًا جديدًا لتقارب الطلبات. استخدم آخر رمز وصلك.",
    },
    changeAddress: "غيّر العنوان",
  },
  onboarding: {
    progress: "الخطوة {{stepNumber}} من {{stepCount}}",
    continue: "متابعة",
    skip: "ليس الآن",
    loading: "نجهّز لك كل شيء…",
    name: {
      title: "أهلًا، أنا ريحان",
      message: "سأساعدك على العناية بنباتاتك.\nبماذا أناديك؟",
      hint: "دخلت بحساب {{email}}",
      signOut: "خروج",
    },
    language: {
      title: "اختر لغتك",
      message: "يمكنك تغييرها متى شئت من «حسابي».",
    },
    location: {
      title: "أين حديقتك؟",
      message:
        "الحر يقدّم موعد الري والمطر يؤخّره. تكفيني منطقتك، ولا أطلب عنوانك.",
      search: "ابحث عن مدينتي",
      change: "اختر مدينة أخرى",
    },
    reminders: {
      title: "لن يفوتك موعد ري",
      message: "تذكير واحد في الثامنة صباحًا، ولا يصلك إلا إذا عطشت نبتة.",
      previewTime: "8:00 ص",
      previewPlants: "ريحان، نعناع، ليمون",
      action: "فعّل التذكيرات",
      finish: "انتقل إلى حديقتي",
    },
  },
};
