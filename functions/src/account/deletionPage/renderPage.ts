import escapeHtml from "validator/lib/escape";

import type { Language } from "@gharsa/domain";

import { PAGE_TEXT, type PageErrorCode, type PageText } from "./pageText";

const STYLE_SHEET = `
:root { color-scheme: light dark; --background: #F8F5EC; --surface: #FFFFFF; --text: #17281F; --text-secondary: #59685E; --primary: #1B5E3F; --error: #B23E2A; --error-container: #FBE3D6 }
@media (prefers-color-scheme: dark) {
:root { --background: #0F1713; --surface: #18231D; --text: #E9F0E8; --text-secondary: #9FB0A4; --primary: #8FD0A0; --error: #F2907C; --error-container: #43302A }
}
* { box-sizing: border-box; margin: 0 }
body { max-width: 472px; margin: auto; padding: 16px; background: var(--background); color: var(--text); font: 1rem/1.6 system-ui, sans-serif }
header { display: flex; align-items: center; justify-content: space-between; padding-bottom: 16px }
header b { color: var(--primary); font-size: 1.25rem }
main, form, aside { display: grid; gap: 12px }
main { padding: 24px; border-radius: 24px; background: var(--surface); overflow-wrap: anywhere }
aside { padding: 24px; font-size: 0.875rem }
h1 { font-size: 1.5rem; line-height: 1.35 }
h2 { font-size: 1rem }
p { color: var(--text-secondary) }
a { padding: 10px; color: var(--primary); font-weight: 600; text-align: center }
input, button { width: 100%; min-height: 52px; padding: 0 16px; font: inherit }
input { margin-top: 4px; background: none; border: 1.5px solid #8A968D; border-radius: 16px }
button { border: 0; border-radius: 26px; background: var(--primary); color: var(--surface); font-weight: 600 }
button:disabled { opacity: 0.5 }
.destructive { background: var(--error) }
[role=alert] { padding: 10px 12px; border-radius: 12px; background: var(--error-container); color: var(--error) }
`;

/**
 * A deletion takes seconds. A second press would find the code used, and its
 * error would replace the confirmation. The form also works without scripts.
 */
export const PAGE_SCRIPT = `addEventListener("submit", () => { document.querySelector("button").disabled = true; });`;

export interface PageState {
  step: keyof PageText["headings"];
  /** As it was typed, so it must be escaped. */
  email: string;
  errorCode?: PageErrorCode;
}

function renderActions(text: PageText, { step, email }: PageState): string {
  const emailValue = escapeHtml(email);
  // An empty `href`, like a form without `action`, keeps the `language` query.
  const startOverLink = `<a href="">${text.startOver}</a>`;

  switch (step) {
    case "email":
      return `<form method="post">
<label>${text.emailLabel}<input name="email" value="${emailValue}" inputmode="email" autocomplete="email" autocapitalize="none" dir="ltr" required></label>
<button>${text.sendCode}</button>
</form>`;
    case "code":
      return `<form method="post">
<input type="hidden" name="email" value="${emailValue}">
<label>${text.codeLabel}<input name="code" inputmode="numeric" autocomplete="one-time-code" dir="ltr" required autofocus></label>
<button class="destructive">${text.deleteAccount}</button>
</form>
${startOverLink}`;
    case "noAccount":
      return startOverLink;
    case "deleted":
      return "";
  }
}

export function renderPage(language: Language, state: PageState): string {
  const { step, email, errorCode } = state;
  const text = PAGE_TEXT[language];
  const otherLanguage = language === "ar" ? "en" : "ar";
  const recipient = step === "code" ? ` <bdi>${escapeHtml(email)}</bdi>` : "";

  return `<!doctype html>
<html lang="${language}" dir="${text.direction}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${text.headings[step]}</title>
<style>${STYLE_SHEET}</style>
<script>${PAGE_SCRIPT}</script>
</head>
<body>
<header><b>${text.appName}</b><a href="?language=${otherLanguage}" lang="${otherLanguage}">${PAGE_TEXT[otherLanguage].languageName}</a></header>
<main>
<h1>${text.headings[step]}</h1>
<p>${text.messages[step]}${recipient}</p>
${errorCode ? `<p role="alert">${text.errors[errorCode]}</p>` : ""}
${renderActions(text, state)}
</main>
<aside>
<section><h2>${text.removedTitle}</h2><p>${text.removedMessage}</p></section>
<section><h2>${text.keptTitle}</h2><p>${text.keptMessage}</p></section>
</aside>
</body>
</html>
`;
}
