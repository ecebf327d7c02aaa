const ENGLISH_TEXT = {
  direction: "ltr",
  appName: "Gharsa",
  languageName: "English",
  headings: {
    email: "Delete your Gharsa account",
    code: "Check your inbox",
    deleted: "Your account has been deleted",
    noAccount: "No account uses this address",
  },
  messages: {
    email:
      "You do not need the app. We’ll e-mail you a sign-in code, to be sure that the account is yours.",
    code: "Enter the six digits that we sent to",
    deleted:
      "Uninstall Gharsa from your phones to be sure that their copies are gone.",
    noAccount: "There was nothing to delete. You may have used another one.",
  },
  removedTitle: "What goes, for good",
  removedMessage:
    "Your profile, garden, photos, chat with Rayhan, posts, comments, likes, follows, points and badges. Orders not yet on their way are cancelled.",
  keptTitle: "What stays",
  keptMessage:
    "The account’s random id and the date, and orders, reports and staff records without your personal details. Server logs and backups last until they expire.",
  emailLabel: "E-mail address",
  sendCode: "Send code",
  codeLabel: "Sign-in code",
  deleteAccount: "Delete my account for good",
  startOver: "Start again",
  errors: {
    emailInvalid: "Enter an address like name@example.com.",
    codeInvalid: "Enter the six digits from the e-mail.",
    rateLimited:
      "Too many tries. Use the last code that you received, or try again later.",
    mailUnavailable:
      "We could not send the e-mail. Check the address and try again.",
    codeWrong: "That code is not right.",
    codeExpired: "That code has expired. Ask for a new one.",
    codeLocked: "Too many wrong tries. Ask for a new code.",
    accountDisabled: "This account has been disabled.",
    orderOutForDelivery:
      "An order is out for delivery, and the courier needs your address. You can delete your account once it is delivered or refused.",
    unknown: "That did not work. Please try again.",
  },
};

const ARABIC_TEXT: PageText = {
  direction: "rtl",
  appName: "غرسة",
  languageName: "العربية",
  headings: {
    email: "احذف حسابك في غرسة",
    code: "تفقّد بريدك",
    deleted: "حُذف حسابك",
    noAccount: "لا حساب بهذا العنوان",
  },
  messages: {
    email:
      "لا تحتاج إلى التطبيق. سنرسل رمز دخول إلى بريدك لنتأكد من أن الحساب لك.",
    code: "اكتب الأرقام الستة التي أرسلناها إلى",
    deleted: "أزل غرسة من هواتفك لتضمن محو نسخها.",
    noAccount: "لم نجد ما نحذفه. ربما سجّلت بعنوان آخر.",
  },
  removedTitle: "ما يُحذف نهائيًا",
  removedMessage:
    "ملفك وحديقتك وصورك ومحادثتك مع ريحان ومنشوراتك وتعليقاتك وإعجاباتك ومتابعاتك ونقاطك وشاراتك. وتُلغى الطلبات التي لم تخرج للتوصيل.",
  keptTitle: "ما يبقى",
  keptMessage:
    "معرّف الحساب العشوائي وتاريخ الحذف، والطلبات والبلاغات وسجلات فريق العمل دون بياناتك الشخصية. وتبقى سجلات الخوادم والنسخ الاحتياطية حتى تنتهي مدتها.",
  emailLabel: "البريد الإلكتروني",
  sendCode: "أرسل الرمز",
  codeLabel: "رمز الدخول",
  deleteAccount: "احذف حسابي نهائيًا",
  startOver: "ابدأ من جديد",
  errors: {
    emailInvalid: "اكتب عنوانًا مثل name@example.com",
    codeInvalid: "اكتب الأرقام الستة الواردة في الرسالة.",
    rateLimited: "محاولات كثيرة. استخدم آخر رمز وصلك، أو حاول لاحقًا.",
    mailUnavailable: "تعذّر إرسال الرسالة. تحقق من العنوان وحاول مرة أخرى.",
    codeWrong: "الرمز غير صحيح.",
    codeExpired: "انتهت صلاحية الرمز. اطلب رمزًا جديدًا.",
    codeLocked: "تكررت المحاولات الخاطئة. اطلب رمزًا جديدًا.",
    accountDisabled: "هذا الحساب موقوف.",
    orderOutForDelivery:
      "لديك طلب خرج للتوصيل، والمندوب يحتاج إلى عنوانك. يمكنك حذف حسابك بعد استلام الطلب أو رفضه.",
    unknown: "لم تنجح العملية. حاول مرة أخرى.",
  },
};

export type PageText = typeof ENGLISH_TEXT;
export type PageErrorCode = keyof PageText["errors"];

export const PAGE_TEXT = { ar: ARABIC_TEXT, en: ENGLISH_TEXT };
