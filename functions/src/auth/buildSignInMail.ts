import { type Language, SIGN_IN_CODE_LIFETIME_MINUTES } from "@gharsa/domain";

import type { Mail } from "../mail/types";

const MAIL_TEXT = {
  ar: {
    direction: "rtl",
    appName: "غرسة",
    heading: "رمز الدخول إلى غرسة",
    instruction: `أدخل هذا الرمز في التطبيق خلال ${SIGN_IN_CODE_LIFETIME_MINUTES} دقائق، ولا تشاركه مع أحد.`,
    footnote: "إن لم تطلب هذا الرمز فتجاهل هذه الرسالة.",
  },
  en: {
    direction: "ltr",
    appName: "Gharsa",
    heading: "Your Gharsa sign-in code",
    instruction: `Enter this code in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone.`,
    footnote: "If you didn’t ask for this code, you can ignore this e-mail.",
  },
} as const;

const COLORS = {
  background: "#F8F5EC",
  surface: "#FFFFFF",
  border: "#E4E2D5",
  text: "#17281F",
  textSecondary: "#59685E",
  primary: "#1B5E3F",
  primaryContainer: "#DCEBDD",
};
const FONT_FAMILY =
  "'Readex Pro',-apple-system,'Segoe UI',Tahoma,Arial,sans-serif";

/** Phones offer a code for autofill when it directly follows the word "code". */
function formatCodeLine(language: Language, code: string): string {
  return `${MAIL_TEXT[language].heading}: ${code}`;
}

function renderText(language: Language, code: string): string {
  const { instruction, footnote } = MAIL_TEXT[language];
  return `${formatCodeLine(language, code)}\n\n${instruction}\n${footnote}\n`;
}

// Mail clients support only tables and inline styles consistently.
function renderHtml(
  [firstLanguage, secondLanguage]: readonly [Language, Language],
  code: string
): string {
  const first = MAIL_TEXT[firstLanguage];
  const second = MAIL_TEXT[secondLanguage];
  const noteStyle = `margin:8px 0 0;font-size:14px;color:${COLORS.textSecondary}`;

  return `<!doctype html>
<html lang="${firstLanguage}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${first.heading}</title>
</head>
<body style="margin:0;padding:24px 16px;background:${COLORS.background}">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;text-align:center;font-family:${FONT_FAMILY};line-height:1.6;color:${COLORS.text}">
<tr><td style="padding:20px;border-radius:24px 24px 0 0;background:${COLORS.primary};color:${COLORS.surface};font-size:28px;font-weight:600">${first.appName}</td></tr>
<tr><td dir="${first.direction}" style="padding:32px 24px;background:${COLORS.surface}">
<h1 style="margin:0;font-size:20px;font-weight:600">${first.heading}</h1>
<p dir="ltr" style="margin:16px 0;padding:12px;border-radius:18px;background:${COLORS.primaryContainer};color:${COLORS.primary};font-size:36px;font-weight:600;letter-spacing:6px;-webkit-user-select:all;user-select:all">${code}</p>
<p style="margin:0;font-size:16px">${first.instruction}</p>
<p style="${noteStyle}">${first.footnote}</p>
</td></tr>
<tr><td lang="${secondLanguage}" dir="${second.direction}" style="padding:24px;border-top:1px solid ${COLORS.border};border-radius:0 0 24px 24px;background:${COLORS.surface}">
<h2 style="margin:0;font-size:16px;font-weight:600">${formatCodeLine(secondLanguage, code)}</h2>
<p style="${noteStyle}">${second.instruction} ${second.footnote}</p>
</td></tr>
</table>
</body>
</html>
`;
}

/** Builds the mail in both languages, with `language` first. */
export function buildSignInMail({
  email,
  code,
  language,
}: {
  email: string;
  code: string;
  language: Language;
}): Mail {
  const languages = [language, language === "ar" ? "en" : "ar"] as const;
  return {
    to: email,
    subject: formatCodeLine(language, code),
    text: languages.map((each) => renderText(each, code)).join("\n\n"),
    html: renderHtml(languages, code),
  };
}
