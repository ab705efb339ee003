import type { Database } from "../../../db/query.ts";
import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { OperatorContext } from "../../../dependencies.ts";
import { OperatorError } from "../../../errors/OperatorError.ts";
import { enqueueJob } from "../../../jobs/queries.ts";
import { findOpenAccountId } from "../../academy/accounts/queries.ts";
import { restorePublicDataJob } from "../../academy/listing/restorePublicDataJob.ts";
import { notifyOfOutcome } from "../../community/listingReports/notifications.ts";
import { deleteReportById, deleteReportsByTopic } from "../../community/listingReports/queries.ts";
import type { ListingReportTopic } from "../../community/listingReports/schemas.ts";
import { refreshSearchIndex } from "../../directory/searchIndex/refreshSearchIndex.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import { applyCorrection, listCorrectedFields, type Correction } from "./applyCorrection.ts";
import { clearCorrectedFields, findListingForUpdate } from "./queries.ts";

async function lockUnverifiedListing(db: Database, academyId: string) {
  const listing = await findListingForUpdate(db, academyId);
  if (!listing) throw new OperatorError(`No listing has the academyId ${academyId}.`);
  if (await findOpenAccountId(db, academyId)) {
    throw new OperatorError(
      `${listing.name} is verified, so only its owner edits it. If it has closed, run revoke-owner first.`,
    );
  }
  return listing;
}

function listAnsweredTopics(correction: Correction): ListingReportTopic[] {
  const topics: ListingReportTopic[] = [];
  if (correction.status) topics.push(correction.status === "closed" ? "closed" : "stillOpen");
  if (correction.address) topics.push("moved");
  if (correction.phone !== undefined) topics.push("phone");
  if (correction.subjects) topics.push("subject");
  if (correction.courses) topics.push("fee");
  if (correction.name) topics.push("other");
  return topics;
}

/** Settles the reports about the corrected fields, and returns their count. */
export function correctListing(
  operatorContext: OperatorContext,
  academyId: string,
  correction: Correction,
) {
  return runWithTransactionContext(operatorContext, async (context) => {
    const { db } = context;
    if (listCorrectedFields(correction).length === 0) {
      throw new OperatorError("Nothing to correct. See correct-listing --help.");
    }
    const listing = await lockUnverifiedListing(db, academyId);
    await applyCorrection(context, listing, correction);
    await recordAuditEvent(context, "operator", {
      action: "listingCorrected",
      subjectId: academyId,
      subjectName: listing.name,
      details: correction,
    });

    const reports = await deleteReportsByTopic(db, academyId, listAnsweredTopics(correction));
    await notifyOfOutcome(context, reports, "corrected");
    await refreshSearchIndex(db, [academyId]);
    return reports.length;
  });
}

export function removeCorrections(operatorContext: OperatorContext, academyId: string) {
  return runWithTransactionContext(operatorContext, async (context) => {
    const { db } = context;
    const { name, correctedFields } = await lockUnverifiedListing(db, academyId);
    if (correctedFields.length === 0) throw new OperatorError(`${name} has no correction.`);

    await clearCorrectedFields(db, academyId);
    await enqueueJob(db, restorePublicDataJob, { academyId });
    await recordAuditEvent(context, "operator", {
      action: "listingCorrectionsRemoved",
      subjectId: academyId,
      subjectName: name,
      details: { correctedFields },
    });
  });
}

export function dismissListingReport(
  operatorContext: OperatorContext,
  reportId: string,
  reason: string,
) {
  return runWithTransactionContext(operatorContext, async (context) => {
    const [report] = await deleteReportById(context.db, reportId);
    if (!report) throw new OperatorError(`No unsettled report has the reportId ${reportId}.`);

    await recordAuditEvent(context, "operator", {
      action: "listingReportDismissed",
      subjectId: report.academyId,
      subjectName: report.academyName,
      details: { topic: report.topic, reason },
    });
    await notifyOfOutcome(context, [report], "dismissed", reason);
  });
}
