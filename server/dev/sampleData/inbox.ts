import { randomUUID } from "node:crypto";
import { min, subDays, subHours } from "date-fns";
import sql from "sql-template-tag";
import { executeStatement } from "../../src/db/query.ts";
import type { Context } from "../../src/dependencies.ts";
import type { AcademyMember } from "../../src/domain/academyRoles.ts";
import { saveAssessment } from "../../src/features/academy/grades/service.ts";
import { sendNotice } from "../../src/features/academy/notices/service.ts";
import { sendReports } from "../../src/features/academy/reports/draftService.ts";
import { generateReports } from "../../src/features/academy/reports/generationService.ts";
import { listPeriodReports } from "../../src/features/academy/reports/readQueries.ts";
import {
  formatSeoulDate,
  formatSeoulMonth,
  parseSeoulDateTime,
  shiftMonth,
} from "../../src/time/seoulTime.ts";
import { getAcademyOwner } from "../factories/academyOwners.ts";
import { backdateContext, discardPushJobs } from "../factories/history.ts";
import { SAMPLE_CHILD_ID } from "./accounts.ts";
import { SAMPLE_ACADEMY_ID } from "./directory.ts";
import { SAMPLE_CLASSES } from "./directoryFeatured.ts";
import { SAMPLE_ASSESSMENT_TITLES, SAMPLE_COMMENTS, SAMPLE_NOTICES } from "./inboxTexts.ts";
import { SAMPLE_ROSTER } from "./roster.ts";
import { SeededRandom } from "./SeededRandom.ts";

/** Oldest first. */
const SAMPLE_CHILD_SCORES = [68, 72, 70, 76, 74, 78, 84, 80, 86, 88, 94];
const ASSESSMENT_INTERVAL_DAYS = 15;
const REPORT_MONTH_COUNT = 5;
const LAST_DAY_FOR_PREVIOUS_MONTH = 20;
const MAX_UNREAD_AGE_DAYS = 2;

function listClassStudents(classId: string | undefined) {
  return SAMPLE_ROSTER.filter((student) => classId === undefined || student.classId === classId);
}

async function loadNotices(context: Context, owner: AcademyMember): Promise<void> {
  for (const { ageHours, classId, ...text } of SAMPLE_NOTICES) {
    const pastContext = backdateContext(context, subHours(context.clock.now(), ageHours));
    const rosterEntryIds = listClassStudents(classId).map(({ id }) => id);
    await sendNotice(pastContext, owner, { ...text, rosterEntryIds });
  }
}

async function loadAssessments(context: Context, owner: AcademyMember): Promise<void> {
  const random = new SeededRandom(50);
  for (const [index, sampleChildScore] of SAMPLE_CHILD_SCORES.entries()) {
    const ageDays = (SAMPLE_CHILD_SCORES.length - 1 - index) * ASSESSMENT_INTERVAL_DAYS;
    for (const [classIndex, { id: classId, name }] of SAMPLE_CLASSES.entries()) {
      const gradedAt = subHours(subDays(context.clock.now(), ageDays + classIndex), 3);
      const grades = listClassStudents(classId).map(({ id, childId }) => ({
        rosterEntryId: id,
        score: childId === SAMPLE_CHILD_ID ? sampleChildScore : random.getInteger(62, 98),
        comment:
          childId === SAMPLE_CHILD_ID || random.getBoolean(0.2)
            ? (SAMPLE_COMMENTS[index % SAMPLE_COMMENTS.length] ?? "")
            : "",
      }));
      await saveAssessment(
        backdateContext(context, gradedAt),
        { ...owner, assessmentId: randomUUID() },
        {
          title: `${name} ${random.pickItem(SAMPLE_ASSESSMENT_TITLES)}`,
          subject: "math",
          date: formatSeoulDate(gradedAt),
          max: 100,
          grades,
        },
      );
    }
  }
}

/** Ends with the month that the app's report list opens on, in which one class's reports stay drafts. */
async function loadReports(context: Context, owner: AcademyMember): Promise<void> {
  const rosterEntryIds = SAMPLE_ROSTER.filter(({ childId }) => childId).map(({ id }) => id);
  const unsentIds = listClassStudents(SAMPLE_CLASSES[3].id).map(({ id }) => id);
  const now = context.clock.now();
  const latestPeriod = formatSeoulMonth(subDays(now, LAST_DAY_FOR_PREVIOUS_MONTH));
  for (let ageMonths = REPORT_MONTH_COUNT - 1; ageMonths >= 0; ageMonths -= 1) {
    const period = shiftMonth(latestPeriod, -ageMonths);
    const sentAt = parseSeoulDateTime(`${shiftMonth(period, 1)}-01`, "14:00");
    const pastContext = backdateContext(context, min([sentAt, now]));
    await generateReports(pastContext, owner, {
      period,
      language: "ko",
      rosterEntryIds,
    });
    const drafts = await listPeriodReports(context.db, owner, period);
    await sendReports(
      pastContext,
      owner,
      drafts.filter(({ rosterEntryId }) => ageMonths > 0 || !unsentIds.includes(rosterEntryId)),
    );
  }
}

/** The sample family has read all but the newest items. Other families have read three in four. */
async function loadReadStates({ db, clock }: Context): Promise<void> {
  await executeStatement(
    db,
    sql`
      WITH inserted AS (
        INSERT INTO inbox_reads (user_id, inbox_item_id)
        SELECT user_id, item.id FROM notifications JOIN inbox_items AS item ON item.id = record_id
        WHERE CASE WHEN child_id = ${SAMPLE_CHILD_ID}
          THEN item.created_at < ${subDays(clock.now(), MAX_UNREAD_AGE_DAYS)}
          ELSE hashtext(child_id || body) % 4 <> 0 END
        RETURNING user_id, inbox_item_id
      )
      UPDATE notifications SET is_read = true FROM inserted
      WHERE notifications.user_id = inserted.user_id AND record_id = inbox_item_id`,
  );
}

/** Reports count attendance, so load this after it. */
export async function loadSampleInbox(context: Context): Promise<void> {
  const owner = await getAcademyOwner(context, SAMPLE_ACADEMY_ID);
  await loadNotices(context, owner);
  await loadAssessments(context, owner);
  await loadReports(context, owner);
  await loadReadStates(context);
  await discardPushJobs(context.db);
}
