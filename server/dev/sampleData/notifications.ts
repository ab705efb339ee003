import { subHours, subMinutes } from "date-fns";
import sql from "sql-template-tag";
import { executeStatement, queryRow, queryRows } from "../../src/db/query.ts";
import type { Context } from "../../src/dependencies.ts";
import { notifyEventRecorded } from "../../src/features/academy/attendance/notifications.ts";
import type { AttendanceKind } from "../../src/features/academy/attendance/schemas.ts";
import {
  notifyShareRequested,
  notifySharesEnded,
  notifyShareStarted,
} from "../../src/features/family/safety/notifications.ts";
import type { NotificationKind } from "../../src/features/notifications/kinds.ts";
import { getAcademyOwner } from "../factories/academyOwners.ts";
import { backdateContext } from "../factories/history.ts";
import { insertRow, type FactoryContext } from "../factories/insertRow.ts";
import { SAMPLE_CHILD_ID, SAMPLE_USERS } from "./accounts.ts";
import { SAMPLE_ACADEMY_ID } from "./directory.ts";

const MAX_UNREAD_AGE_HOURS = 12;
const CHECK_IN_COUNT = 8;
const CHILD_NAME = "지우";

type SampleNotification = [ageHours: number, kind: NotificationKind, title: string, body: string];

async function insertNotifications(
  { db, clock }: FactoryContext,
  sharedFields: Record<string, string>,
  notifications: SampleNotification[],
) {
  for (const [ageHours, kind, title, body] of notifications) {
    await insertRow(db, "notifications", {
      ...sharedFields,
      kind,
      title,
      body,
      academyId: SAMPLE_ACADEMY_ID,
      createdAt: subHours(clock.now(), ageHours),
    });
  }
}

async function notifyRecentCheckIns(context: Context, academyName: string): Promise<void> {
  const student = {
    childId: SAMPLE_CHILD_ID,
    childName: CHILD_NAME,
    academyId: SAMPLE_ACADEMY_ID,
    academyName,
  };
  const events = await queryRows<{ kind: AttendanceKind; at: string }>(
    context.db,
    sql`
      SELECT kind, at FROM attendance_events
      WHERE roster_entry_id IN (SELECT id FROM roster_entries WHERE child_id = ${SAMPLE_CHILD_ID})
      ORDER BY at DESC LIMIT ${CHECK_IN_COUNT}`,
  );
  for (const event of events.toReversed()) {
    await notifyEventRecorded(backdateContext(context, new Date(event.at)), student, event);
  }
}

async function notifyLatestShare(context: Context): Promise<void> {
  const childId = SAMPLE_CHILD_ID;
  const { startedAt, endedAt } = await queryRow<{ startedAt: string; endedAt: string }>(
    context.db,
    sql`SELECT max(started_at) AS "startedAt", max(ended_at) AS "endedAt" FROM location_shares`,
  );
  const requestContext = backdateContext(context, subMinutes(startedAt, 2));
  await notifyShareRequested(requestContext, childId, SAMPLE_USERS.parent);
  const startContext = backdateContext(context, new Date(startedAt));
  await notifyShareStarted(startContext, { id: childId, name: CHILD_NAME });
  await notifySharesEnded(backdateContext(context, new Date(endedAt)), [
    { childId, childName: CHILD_NAME, endedAt, hasExpired: false },
  ]);
}

/** Describes the sample's check-ins and location shares, so load this after them. */
export async function loadSampleNotifications(context: Context): Promise<void> {
  const { db, clock } = context;
  const { parent, director } = SAMPLE_USERS;
  const { name } = await queryRow<{ name: string }>(
    db,
    sql`SELECT name FROM academies WHERE id = ${SAMPLE_ACADEMY_ID}`,
  );

  await notifyRecentCheckIns(context, name);
  await notifyLatestShare(context);
  const guardianFields = { userId: parent.id, guardianUserId: parent.id, childId: SAMPLE_CHILD_ID };
  await insertNotifications(context, guardianFields, [
    [75, "paymentReminder", "납부 안내", `${name}에서 지우 학생의 납부 안내를 보냈어요.`],
  ]);
  const { memberId } = await getAcademyOwner(context, SAMPLE_ACADEMY_ID);
  await insertNotifications(context, { userId: director.id, memberId }, [
    [52, "review", "새 후기", `${name}에 후기가 올라왔어요.`],
    [27, "question", "새 질문", `${name}에 질문이 올라왔어요.`],
    [2, "inquiry", "새 상담 문의", "학부모가 상담을 신청했어요."],
  ]);
  const cutoff = subHours(clock.now(), MAX_UNREAD_AGE_HOURS);
  await executeStatement(
    db,
    sql`UPDATE notifications SET is_read = true WHERE created_at < ${cutoff}`,
  );
}
