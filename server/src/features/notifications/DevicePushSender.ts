import type { Dependencies } from "../../dependencies.ts";
import type { PushClients, PushMessage } from "../../integrations/push/PushClient.ts";
import type { PushData, PushSender } from "../../integrations/push/PushSender.ts";
import { NOTIFICATION_KINDS } from "./kinds.ts";
import {
  deleteInvalidPushToken,
  listUndeliveredDevices,
  recordDelivery,
  type Device,
} from "./pushTokenQueries.ts";

// These keep any text inside the 4,096-byte payload limit of FCM and APNs.
const MAX_TITLE_LENGTH = 80;
const MAX_BODY_LENGTH = 400;

function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  return codePoints.length <= maxLength ? text : `${codePoints.slice(0, maxLength - 1).join("")}…`;
}

/** Sends to each of the user's signed-in devices that has not yet accepted the notification. */
export class DevicePushSender implements PushSender {
  private readonly dependencies: Pick<Dependencies, "pool" | "clock" | "logger">;
  private readonly clients: PushClients;

  constructor(dependencies: Pick<Dependencies, "pool" | "clock" | "logger">, clients: PushClients) {
    this.dependencies = dependencies;
    this.clients = clients;
  }

  async send(userId: string, title: string, body: string, data: PushData): Promise<void> {
    const { pool, clock } = this.dependencies;
    const { channelId } = NOTIFICATION_KINDS[data.kind];
    const message = {
      title: truncateText(title, MAX_TITLE_LENGTH),
      body: truncateText(body, MAX_BODY_LENGTH),
      channelId,
      data,
    };
    const { notificationId } = data;
    const devices = await listUndeliveredDevices(pool, { userId, notificationId }, clock.now());
    // Every success must be recorded before a rejection schedules the retry.
    const results = await Promise.allSettled(
      devices.map((device) => this.sendToDevice(device, message)),
    );
    const failure = results.find((result) => result.status === "rejected");
    if (failure) throw failure.reason;
  }

  private async sendToDevice({ sessionId, service, token }: Device, message: PushMessage) {
    const { pool, clock, logger } = this.dependencies;
    const client = this.clients[service];
    if (!client) return;

    const result = await client.send(token, message);
    switch (result.status) {
      case "accepted":
        return recordDelivery(pool, message.data.notificationId, sessionId);
      case "invalidToken":
        logger.warn({ service, reason: result.reason }, "push token is invalid");
        return deleteInvalidPushToken(pool, token, result.invalidatedAt ?? clock.now());
      case "rejected":
        logger.error({ service, reason: result.reason }, "push was rejected and is not retried");
    }
  }
}
