import type { Mail, Mailer } from "../../src/integrations/mail/Mailer.ts";

export class MemoryMailer implements Mailer {
  readonly sentMails: Mail[] = [];
  onSend?: (mail: Mail) => void;

  send(mail: Mail): Promise<void> {
    this.sentMails.push(mail);
    this.onSend?.(mail);
    return Promise.resolve();
  }

  findLastSignInCode(email: string): string | undefined {
    return this.sentMails.findLast((mail) => mail.to === email)?.subject.match(/\d{6}/)?.[0];
  }
}
