import type { PushData } from "./PushSender.ts";

export type PushService = "fcm" | "apns" | "apnsSandbox";

export interface PushMessage {
  title: string;
  body: string;
  channelId: string;
  isAlarm: boolean;
  data: PushData;
}

export type PushResult =
  | { status: "accepted" }
  | { status: "invalidToken"; reason: string; invalidatedAt?: Date }
  /** The payload or the server's configuration is wrong, so a retry would fail too. */
  | { status: "rejected"; reason: string };

/** Sends to one device through one service. */
export interface PushClient {
  /** Rejects on a timeout, a connection error or a retryable response. */
  send(token: string, message: PushMessage): Promise<PushResult>;
}

/** A service that is not configured has no client. */
export type PushClients = Partial<Record<PushService, PushClient>>;
