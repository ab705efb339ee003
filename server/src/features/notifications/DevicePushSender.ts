import type { Database } from "../../db/query.ts";
import type { Dependencies } from "../../dependencies.ts";
import type { PushClients, PushMessage } from "../../integrations/push/PushClient.ts";
import type { PushData, PushSender } from "../../integrations/push/PushSender.ts";
import { listEarlierPendingAlarms } from "./alarmQueries.ts";
import { recordFailedPush } from "./failedPushQueries.ts";
import { isAlarmKind, NOTIFICATION_KINDS } from "./kinds.ts";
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

async function isAlarmPending(db: Database, stopNotificationId: string, sessionId: string) {
  const alarms = await listEarlierPendingAlarms(db, stopNotificationId);
  return alarms.some(({ deliveredSessionIds }) => !deliveredSessionIds.includes(sessionId));
}

type SenderDependencies = Pick<Dependencies, "pool" | "alarmPool" | "clock" | "logger">;

/** Sends to each of the user's signed-in devices that has not yet accepted the notification. */
export class DevicePushSender implements PushSender {
  private readonly dependencies: SenderDependencies;
  private readonly clients: PushClients;

  constructor(dependencies: SenderDependencies, clients: PushClients) {
    this.dependencies = dependencies;
    this.clients = clients;
  }

  async send(userId: string, title: string, body: string, data: PushData): Promise<void> {
    const { clock } = this.dependencies;
    const { channelId } = NOTIFICATION_KINDS[data.kind];
    const message = {
      title: truncateText(title, MAX_TITLE_LENGTH),
      body: truncateText(body, MAX_BODY_LENGTH),
      channelId,
      isAlarm: isAlarmKind(data.kind),
      data,
    };
    const { notificationId } = data;
    const pool = this.getPool(message);
    const devices = await listUndeliveredDevices(pool, { userId, notificationId }, clock.now());
    // Every success must be recorded before a rejection schedules the retry.
    const results = await Promise.allSettled(
      devices.map((device) => this.sendToDevice(device, message)),
    );
    const failure = results.find((result) => result.status === "rejected");
    if (failure) throw failure.reason;
  }

  private getPool({ isAlarm }: PushMessage) {
    return isAlarm ? this.dependencies.alarmPool : this.dependencies.pool;
  }

  private async sendToDevice({ sessionId, service, token }: Device, message: PushMessage) {
    const { clock, logger } = this.dependencies;
    const { notificationId, kind } = message.data;
    const pool = this.getPool(message);
    const client = this.clients[service];
    if (!client) return;

    // A stop that overtook its alarm would leave the alarm as the device's latest push.
    if (kind === "alarmStopped" && (await isAlarmPending(pool, notificationId, sessionId))) {
      throw new Error(`sessionId ${sessionId} has not accepted the alarm that precedes the stop`);
    }

    const result = await client.send(token, message);
    switch (result.status) {
      case "accepted":
        return recordDelivery(pool, notificationId, sessionId);
      case "invalidToken":
        logger.warn({ service, reason: result.reason }, "push token is invalid");
        return deleteInvalidPushToken(pool, token, result.invalidatedAt ?? clock.now());
      case "rejected":
        logger.error({ service, reason: result.reason }, "push was rejected and is not retried");
        return recordFailedPush(pool, { notificationId, reason: result.reason }, clock.now());
    }
  }
}
