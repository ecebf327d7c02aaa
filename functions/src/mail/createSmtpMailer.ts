import { createTransport } from "nodemailer";

import type { Mailer } from "./types";

/** Per step, so that a silent server fails before the app's 15 s timeout. */
const SMTP_TIMEOUT_MS = 6000;

interface SmtpSettings {
  url: string;
  from: string;
  timeoutMs?: number;
}

export function createSmtpMailer({
  url,
  from,
  timeoutMs = SMTP_TIMEOUT_MS,
}: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async sendMail({ to, ...content }) {
      // nodemailer would parse a string as a list of addresses.
      await transport.sendMail({
        ...content,
        from,
        to: { name: "", address: to },
      });
    },
  };
}
