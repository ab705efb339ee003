import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { expect, it, onTestFinished } from "vitest";
import { listenOnLoopback } from "../../../test/listenOnLoopback.ts";
import { createSignInMail } from "../../features/identity/signIn/signInMail.ts";
import { createSmtpMailer, createTransportUrl } from "./smtpMailer.ts";

async function startLoopbackServer(options = {}) {
  const receivedMails = [];
  const server = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, _session, callback) {
      receivedMails.push(await simpleParser(stream));
      callback();
    },
    ...options,
  });
  const host = await listenOnLoopback(server);
  onTestFinished(() => server.close());

  const settings = {
    SMTP_URL: `smtp://${host}`,
    MAIL_FROM: "학원길 <no-reply@example.com>",
  };
  return { settings, receivedMails };
}

const mail = createSignInMail("mom@example.com", "012345", "ko");

it("delivers a sign-in code to the SMTP server", async () => {
  const { settings, receivedMails } = await startLoopbackServer();

  await createSmtpMailer(settings).send(mail);

  expect(receivedMails).toMatchObject([
    {
      from: { value: [{ name: "학원길", address: "no-reply@example.com" }] },
      to: { text: "mom@example.com" },
      subject: "[학원길] 인증번호 012345",
      text: expect.stringContaining("012345"),
      html: expect.stringContaining("012345"),
    },
  ]);
});

it("rejects when the server rejects the recipient", async () => {
  const { settings } = await startLoopbackServer({
    onRcptTo: (_address, _session, callback) => callback(new Error("Unknown mailbox")),
  });

  await expect(createSmtpMailer(settings).send(mail)).rejects.toThrow("Unknown mailbox");
});

it("rejects a server without STARTTLS under the options of a remote host", async () => {
  const { settings } = await startLoopbackServer();
  const remoteOptions = new URL(createTransportUrl("smtp://smtp.example.com", 1000)).search;

  const mailer = createSmtpMailer({ ...settings, SMTP_URL: settings.SMTP_URL + remoteOptions });

  await expect(mailer.send(mail)).rejects.toMatchObject({ code: "ETLS" });
});

it("times out when the server sends no greeting", async () => {
  const { settings } = await startLoopbackServer({ onConnect: () => undefined });

  await expect(createSmtpMailer(settings, 50).send(mail)).rejects.toMatchObject({
    code: "ETIMEDOUT",
  });
});
