import type { Dependencies } from "../../dependencies.ts";
import { ApiError } from "../../errors/ApiError.ts";
import type { Mail } from "./Mailer.ts";

/** Throws `mailNotSent`. An SMTP error can quote the recipient, so it is logged without them. */
export async function sendMail(
  { mailer, logger }: Pick<Dependencies, "mailer" | "logger">,
  mail: Mail,
): Promise<void> {
  try {
    await mailer.send(mail);
  } catch (error) {
    logger.error({ reason: String(error).replaceAll(mail.to, "[email]") }, "mail was not sent");
    throw new ApiError("mailNotSent", "the SMTP server did not accept the mail");
  }
}
