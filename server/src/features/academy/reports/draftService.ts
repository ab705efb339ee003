import type { Database } from "../../../db/query.ts";
import type { Context } from "../../../dependencies.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import type { DeliveredItem } from "../inboxDelivery/queries.ts";
import { deliverToInboxes } from "../inboxDelivery/service.ts";
import { getCurrentDraft, listOutdatedIds } from "./currentDraftService.ts";
import {
  deleteReport,
  listFamilyChangedReportIds,
  markReportsSent,
  updateDraftBody,
  updateDraftFigures,
} from "./draftQueries.ts";
import {
  findReport,
  isReadableByLinkedFamily,
  lockReports,
  type ReportKey,
} from "./readQueries.ts";
import type { DraftEdit, Report, ReportRevision } from "./schemas.ts";
import { replaceBuiltInSummary } from "./text/reportText.ts";

export async function getReport(context: Context, key: ReportKey): Promise<Report> {
  const { db } = context;
  const report = await findReport(db, key);
  if (!report) throw new ApiError("notFound", `reportId ${key.reportId} does not exist`);
  if (report.status === "sent" && !(await isReadableByLinkedFamily(db, report.id))) return report;

  const { draft, isOutdated } = await getCurrentDraft(context, key);
  if (report.status === "sent") {
    const { body, figures } = isOutdated ? draft : report;
    return { ...report, isOutdated, correctionDraft: { body, figures } };
  }
  const familyChangedIds = await listFamilyChangedReportIds(db, [report.id]);
  return { ...report, isOutdated, hasFamilyChanged: familyChangedIds.length > 0 };
}

async function requireDraft(db: Database, key: ReportKey): Promise<void> {
  const { reportId } = key;
  const [report] = await lockReports(db, key, [reportId]);
  if (!report) throw new ApiError("notFound", `reportId ${reportId} does not exist`);
  if (report.status === "sent") {
    throw new ApiError("reportAlreadySent", `reportId ${reportId} has status sent`);
  }
}

export async function editDraft(context: Context, key: ReportKey, edit: DraftEdit) {
  const { db } = context;
  await requireDraft(db, key);
  if (!edit.refreshesFigures) return updateDraftBody(db, key.reportId, edit);

  const { source, draft } = await getCurrentDraft(context, key);
  await updateDraftFigures(db, key.reportId, draft);
  const body = replaceBuiltInSummary(edit.body, source, draft);
  return updateDraftBody(db, key.reportId, { ...edit, body });
}

export async function deleteDraft(db: Database, key: ReportKey): Promise<void> {
  await requireDraft(db, key);
  await deleteReport(db, key.reportId);
}

function createPushText({ academyName, childName }: DeliveredItem) {
  return {
    title: { ko: "학습 리포트 도착", en: "New learning report" },
    body: {
      ko: `${academyName}에서 ${childName} 학생의 학습 리포트를 보냈어요.`,
      en: `${academyName} sent a learning report for ${childName}.`,
    },
  };
}

/**
 * Skips reports that are sent or outdated, have no linked family or were written for an earlier one. The
 * revision check keeps a text that the model wrote after the director's review from being sent unread.
 */
export async function sendReports(
  context: Context,
  scope: AccountScope,
  reviewedReports: ReportRevision[],
) {
  const revisionsById = new Map(reviewedReports.map(({ id, revision }) => [id, revision]));
  const reportIds = [...revisionsById.keys()];
  const reports = await lockReports(context.db, scope, reportIds);
  if (reports.length < revisionsById.size) {
    throw new ApiError(
      "notFound",
      `expected ${revisionsById.size} reports, found ${reports.length}`,
    );
  }

  const familyChangedReportIds = await listFamilyChangedReportIds(context.db, reportIds);
  const linkedDrafts = reports.filter(
    ({ id, status, isLinked }) =>
      status === "draft" && isLinked && !familyChangedReportIds.includes(id),
  );
  const changedDraft = linkedDrafts.find(({ id, revision }) => revision !== revisionsById.get(id));
  if (changedDraft) {
    throw new ApiError(
      "reportChanged",
      `reportId ${changedDraft.id} has revision ${changedDraft.revision}`,
    );
  }

  const linkedIds = linkedDrafts.map(({ id }) => id);
  const outdatedIds = new Set(await listOutdatedIds(context, scope, linkedIds));
  const drafts = linkedDrafts.filter(({ id }) => !outdatedIds.has(id));
  await markReportsSent(
    context.db,
    drafts.map(({ id }) => id),
  );
  const records = drafts.map(({ id, rosterEntryId }) => ({ recordId: id, rosterEntryId }));
  await deliverToInboxes(context, { kind: "report", records, createPushText });
  return { sentCount: drafts.length, familyChangedReportIds, outdatedReportIds: [...outdatedIds] };
}
