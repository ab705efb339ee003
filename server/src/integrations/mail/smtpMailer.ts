import nodemailer from "nodemailer";
import { z } from "zod";
import type { Mailer } from "./Mailer.ts";

/** Applies to each step of a delivery, so a stalled server fails before the app's 10 s timeout. */
const DEFAULT_TIMEOUT_MS = 6000;

const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

export const smtpSettingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes("@"),
});

/** nodemailer reads the options of a connection URL from its query. */
export function createTransportUrl(smtpUrl: string, timeoutMs: number): string {
  const url = new URL(smtpUrl);
  for (const option of ["dnsTimeout", "connectionTimeout", "greetingTimeout", "socketTimeout"]) {
    url.searchParams.set(option, String(timeoutMs));
  }
  if (!LOOPBACK_HOSTNAMES.includes(url.hostname)) url.searchParams.set("requireTLS", "true");
  return url.href;
}

export function createSmtpMailer(
  settings: z.output<typeof smtpSettingsSchema>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Mailer {
  const transport = nodemailer.createTransport(createTransportUrl(settings.SMTP_URL, timeoutMs));

  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: settings.MAIL_FROM });
    },
  };
}
