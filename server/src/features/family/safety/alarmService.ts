import { randomUUID } from "node:crypto";
import { differenceInSeconds, max } from "date-fns";
import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import type { PairedStudent } from "../../identity/sessions/queries.ts";
import { markAlarmNotificationsRead } from "../../notifications/alarmQueries.ts";
import { notifyAlarm, notifyAlarmStopped } from "./alarmNotifications.ts";
import {
  findAlarm,
  findAlarmReceipt,
  findChildContact,
  findLatestAlarm,
  insertAlarm,
  markAlarmOpened,
  markAlarmStopped,
  type AlarmKey,
} from "./alarmQueries.ts";
import { getEventTime, isNewStop } from "./alarmRules.ts";
import type { AlarmAlert, AlarmStop, ChildAlarm } from "./alarmSchemas.ts";
import { activateShare, lockPairing } from "./studentService.ts";

function createNotFoundError({ childId, alarmId }: AlarmKey) {
  return new ApiError("notFound", `childId ${childId} has no alarmId ${alarmId}`);
}

/** Not throttled: a repeated alarm must never be refused. */
export async function sendAlarmAlert(context: Context, student: PairedStudent, alert: AlarmAlert) {
  const child = await lockPairing(context, student);
  const now = context.clock.now();
  const alarmId = alert.id ?? randomUUID();
  const startedAt = getEventTime(now, alert.elapsedSeconds);
  if (!(await insertAlarm(context.db, { childId: child.id, alarmId, startedAt }, now))) {
    throw new ApiError("familyRecordExists", `alarm id ${alarmId} is taken`);
  }

  const share = alert.hasLocationAccess ? await activateShare(context, student) : null;
  await notifyAlarm(context, child, { alarmId, startedAt, isSharing: share !== null });
  return { share };
}

export async function stopAlarm(
  context: Context,
  student: PairedStudent,
  { alarmId, elapsedSeconds, isSafe }: AlarmStop & { alarmId: string },
) {
  const { db, clock } = context;
  const child = await lockPairing(context, student);
  const alarmKey = { childId: child.id, alarmId };
  const alarm = await findAlarm(db, alarmKey);
  if (!alarm) throw createNotFoundError(alarmKey);
  if (!isNewStop(alarm, isSafe)) return;

  const stoppedAt = max([alarm.startedAt, getEventTime(clock.now(), elapsedSeconds)]);
  await markAlarmStopped(db, alarmId, { stoppedAt, isSafe });

  // The guardians would take the stop of an earlier alarm for the end of the current one.
  const latestAlarm = await findLatestAlarm(db, child.id);
  if (latestAlarm?.id !== alarmId) return;
  await notifyAlarmStopped(context, child, { alarmId, stoppedAt, isSafe });
}

export async function openAlarm({ db }: Context, alarmKey: AlarmKey, guardianId: string) {
  await markAlarmOpened(db, alarmKey, guardianId);
  await markAlarmNotificationsRead(db, guardianId, alarmKey.alarmId);
}

export async function getAlarmReceipt({ db }: Context, alarmKey: AlarmKey) {
  const receipt = await findAlarmReceipt(db, alarmKey);
  if (!receipt) throw createNotFoundError(alarmKey);
  return receipt;
}

export async function getChildAlarm({ db, clock }: Context, childId: string): Promise<ChildAlarm> {
  const contact = await findChildContact(db, childId);
  if (!contact) throw new ApiError("notFound", `childId ${childId} does not exist`);
  const alarm = await findLatestAlarm(db, childId);
  return {
    ...contact,
    alarm: alarm && { ...alarm, ageSeconds: differenceInSeconds(clock.now(), alarm.startedAt) },
  };
}
