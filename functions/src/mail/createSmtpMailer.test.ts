import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { type ParsedMail, simpleParser } from "mailparser";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

import { buildSignInMail } from "../auth/buildSignInMail";

import { createSmtpMailer } from "./createSmtpMailer";

const MAIL = buildSignInMail({
  email: "salma@example.com",
  code: "012345",
  language: "ar",
});

let server: SMTPServer;

afterEach(() => new Promise<void>((resolve) => server.close(resolve)));

async function startSmtpServer(options: SMTPServerOptions = {}) {
  const deliveries: {
    login: unknown;
    recipients: string[];
    mail: ParsedMail;
  }[] = [];
  server = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) =>
      callback(null, { user: `${username}:${password}` }),
    async onData(stream, { user, envelope }, callback) {
      deliveries.push({
        login: user,
        recipients: envelope.rcptTo.map(({ address }) => address),
        mail: await simpleParser(stream),
      });
      callback();
    },
    ...options,
  });
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");
  const settings = {
    url: `smtp://gharsa:p%40ss@127.0.0.1:${(listener.address() as AddressInfo).port}`,
    from: "Gharsa <no-reply@example.com>",
  };
  return { settings, deliveries };
}

describe("createSmtpMailer", () => {
  it("delivers the bilingual sign-in mail intact", async () => {
    const { settings, deliveries } = await startSmtpServer();

    await createSmtpMailer(settings).sendMail(MAIL);

    expect(deliveries).toMatchObject([
      {
        recipients: [MAIL.to],
        mail: {
          from: {
            value: [{ name: "Gharsa", address: "no-reply@example.com" }],
          },
          subject: MAIL.subject,
          text: MAIL.text,
          html: MAIL.html,
        },
      },
    ]);
  });

  it("logs in with the credentials of the URL", async () => {
    const { settings, deliveries } = await startSmtpServer();

    await createSmtpMailer(settings).sendMail(MAIL);

    expect(deliveries[0]?.login).toBe("gharsa:p@ss");
  });

  it("treats an address that contains a comma as one recipient", async () => {
    const { settings, deliveries } = await startSmtpServer();

    await createSmtpMailer(settings).sendMail({
      ...MAIL,
      to: '"omar,salma"@example.com',
    });

    expect(deliveries[0]?.recipients).toEqual(['"omar,salma"@example.com']);
  });

  it("rejects when the server refuses the recipient", async () => {
    const { settings } = await startSmtpServer({
      onRcptTo: (_address, _session, callback) =>
        callback(new Error("No such mailbox")),
    });

    await expect(
      createSmtpMailer(settings).sendMail(MAIL)
    ).rejects.toMatchObject({ responseCode: 550 });
  });

  it("rejects when the server never greets", async () => {
    const { settings } = await startSmtpServer({ onConnect: () => {} });

    await expect(
      createSmtpMailer({ ...settings, timeoutMs: 50 }).sendMail(MAIL)
    ).rejects.toMatchObject({ code: "ETIMEDOUT" });
  });
});
