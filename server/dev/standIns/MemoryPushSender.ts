import type { PushData, PushSender } from "../../src/integrations/push/PushSender.ts";

export interface SentPush {
  userId: string;
  title: string;
  body: string;
  data: PushData;
}

export class MemoryPushSender implements PushSender {
  readonly sentPushes: SentPush[] = [];
  onSend?: (push: SentPush) => Promise<void>;

  async send(userId: string, title: string, body: string, data: PushData): Promise<void> {
    const push = { userId, title, body, data };
    this.sentPushes.push(push);
    await this.onSend?.(push);
  }

  /** Returns the user's pushes, oldest first. */
  listPushes(userId: string): SentPush[] {
    return this.sentPushes.filter((push) => push.userId === userId);
  }
}
