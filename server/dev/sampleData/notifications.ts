import { subHours } from "date-fns";
import sql from "sql-template-tag";
import { queryRow } from "../../src/db/query.ts";
import type { NotificationKind } from "../../src/features/notifications/kinds.ts";
import { getAcademyOwner } from "../factories/academyOwners.ts";
import { insertRow, type FactoryContext } from "../factories/insertRow.ts";
import { SAMPLE_CHILD_ID, SAMPLE_USERS } from "./accounts.ts";
import { SAMPLE_ACADEMY_ID } from "./directory.ts";

const MAX_UNREAD_AGE_HOURS = 12;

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
      isRead: ageHours > MAX_UNREAD_AGE_HOURS,
      createdAt: subHours(clock.now(), ageHours),
    });
  }
}

/** Inserts the rows directly, because past notifications must not be pushed. */
export async function loadSampleNotifications(context: FactoryContext): Promise<void> {
  const { parent, student, director } = SAMPLE_USERS;
  const { name } = await queryRow<{ name: string }>(
    context.db,
    sql`SELECT name FROM academies WHERE id = ${SAMPLE_ACADEMY_ID}`,
  );
  const childId = SAMPLE_CHILD_ID;

  await insertNotifications(context, { userId: parent.id, guardianUserId: parent.id, childId }, [
    [75, "paymentReminder", "납부 안내", `${name}에서 지우 학생의 납부 안내를 보냈어요.`],
    [25, "locationSharingStarted", "위치 공유 시작", "지우 학생이 위치 공유를 켰어요."],
    [24, "locationSharingEnded", "위치 공유 종료", "지우 학생이 위치 공유를 껐어요."],
  ]);
  await insertNotifications(context, { userId: student.id, childId }, [
    [25, "locationSharingRequested", "지금 어디예요?", "보호자가 위치를 알고 싶어 해요."],
  ]);
  const { memberId } = await getAcademyOwner(context, SAMPLE_ACADEMY_ID);
  await insertNotifications(context, { userId: director.id, memberId }, [
    [52, "review", "새 후기", `${name}에 후기가 올라왔어요.`],
    [27, "question", "새 질문", `${name}에 질문이 올라왔어요.`],
    [2, "inquiry", "새 상담 문의", "학부모가 상담을 신청했어요."],
  ]);
}
