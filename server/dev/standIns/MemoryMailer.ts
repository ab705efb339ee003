import type { Mail, Mailer } from "../../src/integrations/mail/Mailer.ts";

export class MemoryMailer implements Mailer {
  readonly sentMails: Mail[] = [];

  send(mail: Mail): Promise<void> {
    this.sentMails.push(mail);
    return Promise.resolve();
  }
}
