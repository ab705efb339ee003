import type { PushData, PushSender } from "../../src/integrations/push/PushSender.ts";

export interface SentPush {
  userId: string;
  title: string;
  body: string;
  data: PushData;
}

export class MemoryPushSender implements PushSender {
  readonly sentPushes: SentPush[] = [];

  send(userId: string, title: string, body: string, data: PushData): Promise<void> {
    this.sentPushes.push({ userId, title, body, data });
    return Promise.resolve();
  }

  /** Returns the user's pushes, oldest first. */
  listPushes(userId: string): SentPush[] {
    return this.sentPushes.filter((push) => push.userId === userId);
  }
}
