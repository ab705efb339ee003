import type { Context } from "../../../dependencies.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import { enqueueJob } from "../../../jobs/queries.ts";
import { listAttendanceMonths, summarizeDays } from "../attendance/monthService.ts";
import { requireRecipients } from "../inboxDelivery/service.ts";
import {
  getGradesByEntryId,
  upsertDrafts,
  type NewDraft,
  type ReportGrade,
} from "./draftQueries.ts";
import { rewriteDraftsJob } from "./model/rewriteDraftsJob.ts";
import { listPeriodReports } from "./readQueries.ts";
import type { GenerationRequest } from "./schemas.ts";
import { calculateSubjectFigures } from "./subjectFigures.ts";
import { writeReportBody } from "./text/reportText.ts";

const MAX_COMMENT_COUNT = 3;

function listLatestComments(grades: ReportGrade[], period: string): string[] {
  const comments = grades
    .filter(({ date, comment }) => date.startsWith(period) && comment !== "")
    .map(({ comment }) => comment);
  return [...new Set(comments)].slice(-MAX_COMMENT_COUNT);
}

export async function writeDrafts(
  context: Context,
  scope: AccountScope,
  { rosterEntryIds, period, language }: GenerationRequest,
): Promise<NewDraft[]> {
  const recipients = await requireRecipients(context.db, scope, rosterEntryIds);
  const monthScope = { ...scope, rosterEntryIds, isFamilyView: true };
  const months = await listAttendanceMonths(context, monthScope, period);
  const attendanceByEntryId = new Map(months.map((month) => [month.rosterEntryId, month.summary]));
  const gradesByEntryId = await getGradesByEntryId(context.db, rosterEntryIds, period);

  return recipients.map(({ rosterEntryId, studentName, academyName, isPreschool }) => {
    const grades = gradesByEntryId.get(rosterEntryId) ?? [];
    const figures = {
      attendance: attendanceByEntryId.get(rosterEntryId) ?? summarizeDays([]),
      subjects: isPreschool ? [] : calculateSubjectFigures(grades, period),
    };
    const comments = listLatestComments(grades, period);
    const input = { academyName, studentName, period, language, figures, comments };
    return { ...input, rosterEntryId, body: writeReportBody(input) };
  });
}

/** Stores built-in drafts at once. A configured model rewrites them afterwards, in a job. */
export async function generateReports(
  context: Context,
  scope: AccountScope,
  request: GenerationRequest,
) {
  const { db, reportGenerator } = context;
  const drafts = await upsertDrafts(
    db,
    scope.accountId,
    await writeDrafts(context, scope, request),
    {
      overwritesEdits: request.overwritesEdits ?? false,
      isModelPending: reportGenerator !== null,
    },
  );
  if (reportGenerator) await enqueueJob(db, rewriteDraftsJob, { drafts });

  const requestedIds = new Set(request.rosterEntryIds);
  const reports = await listPeriodReports(db, scope, request.period);
  return {
    reportIds: drafts.map(({ id }) => id),
    editedRosterEntryIds: reports
      .filter(
        (report) =>
          requestedIds.has(report.rosterEntryId) && report.status === "draft" && report.isEdited,
      )
      .map((report) => report.rosterEntryId),
  };
}
