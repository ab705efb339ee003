import type { PushData } from "./PushSender.ts";

export type PushPlatform = "android" | "ios";

export interface PushMessage {
  title: string;
  body: string;
  channelId: string;
  priority: "high" | "normal";
  data: PushData;
}

export type PushResult =
  | { status: "accepted" }
  | { status: "invalidToken"; reason: string; invalidatedAt?: Date }
  /** The payload or the server's configuration is wrong, so a retry would fail too. */
  | { status: "rejected"; reason: string };

/** Sends to one device through one provider. */
export interface PushClient {
  /** Rejects on a timeout, a connection error or a retryable response. */
  send(token: string, message: PushMessage): Promise<PushResult>;
}

/** A platform whose provider is not configured has no client. */
export type PushClients = Partial<Record<PushPlatform, PushClient>>;
