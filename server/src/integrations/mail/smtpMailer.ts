import nodemailer from "nodemailer";
import { z } from "zod";
import type { Mailer } from "./Mailer.ts";

/** Applies to each step of a delivery, so a stalled server fails before the app's 10 s timeout. */
const DEFAULT_TIMEOUT_MS = 6000;

export const smtpSettingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes("@"),
});

export function createSmtpMailer(
  settings: z.output<typeof smtpSettingsSchema>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Mailer {
  // nodemailer reads the options of a connection URL from its query.
  const url = new URL(settings.SMTP_URL);
  for (const option of ["dnsTimeout", "connectionTimeout", "greetingTimeout", "socketTimeout"]) {
    url.searchParams.set(option, String(timeoutMs));
  }
  const transport = nodemailer.createTransport(url.href);

  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: settings.MAIL_FROM });
    },
  };
}
