import { runWithTransactionContext } from "../../../db/transaction.ts";
import type { OperatorContext } from "../../../dependencies.ts";
import { OperatorError } from "../../../errors/OperatorError.ts";
import { refreshPostCounts } from "../../academy/postCounts/queries.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import { notifyAuthor, notifyReporters } from "./notifications.ts";
import {
  findPostForUpdate,
  listHidingReports,
  resolvePostReports,
  updateVisibility,
} from "./reportQueries.ts";
import { getDecisionDueTime, isRightsReason } from "./rightsComplaints.ts";

/**
 * Notifies the author and the reporters, as 정보통신망법 제44조의2 requires. For a rights complaint,
 * returns the time by which the final decision is due.
 */
export function hidePost(
  operatorContext: OperatorContext,
  postId: string,
  reason: string,
  { isRightsComplaint = false } = {},
): Promise<Date | null> {
  return runWithTransactionContext(operatorContext, async (context) => {
    const { db, clock } = context;
    const post = await findPostForUpdate(db, postId);
    if (!post || post.hiddenAt) throw new OperatorError(`postId ${postId} is not a visible post`);

    const hiddenAt = clock.now();
    const reports = await resolvePostReports(db, postId, hiddenAt);
    const isTemporary =
      isRightsComplaint || reports.some((report) => isRightsReason(report.reason));
    const decisionDueAt = isTemporary ? getDecisionDueTime(hiddenAt) : null;
    await updateVisibility(db, postId, { hiddenAt, decisionDueAt });
    await recordAuditEvent(context, "operator", {
      action: "postHidden",
      subjectId: postId,
      details: { reason, decisionDueAt },
    });

    const decision = isTemporary ? "hiddenTemporarily" : "hidden";
    await notifyAuthor(context, post, decision, reason);
    await notifyReporters(context, post, decision, reports);
    await refreshPostCounts(db, [post.academyId]);
    return decisionDueAt;
  });
}

export function keepPostHidden(operatorContext: OperatorContext, postId: string, reason: string) {
  return runWithTransactionContext(operatorContext, async (context) => {
    const { db } = context;
    const post = await findPostForUpdate(db, postId);
    if (!post?.decisionDueAt) {
      throw new OperatorError(`postId ${postId} is not hidden on an undecided rights complaint`);
    }
    await updateVisibility(db, postId, { hiddenAt: post.hiddenAt, decisionDueAt: null });
    await recordAuditEvent(context, "operator", {
      action: "postKeptHidden",
      subjectId: postId,
      details: { reason },
    });
    await notifyAuthor(context, post, "keptHidden", reason);
    await notifyReporters(context, post, "keptHidden", await listHidingReports(db, postId));
  });
}

export function restorePost(operatorContext: OperatorContext, postId: string) {
  return runWithTransactionContext(operatorContext, async (context) => {
    const { db } = context;
    const post = await findPostForUpdate(db, postId);
    if (!post?.hiddenAt) throw new OperatorError(`postId ${postId} is not a hidden post`);

    const reports = await listHidingReports(db, postId);
    await updateVisibility(db, postId, { hiddenAt: null, decisionDueAt: null });
    await recordAuditEvent(context, "operator", { action: "postRestored", subjectId: postId });
    await notifyAuthor(context, post, "restored");
    await notifyReporters(context, post, "restored", reports);
    await refreshPostCounts(db, [post.academyId]);
  });
}

export function dismissPostReports(operatorContext: OperatorContext, postId: string) {
  return runWithTransactionContext(operatorContext, async (context) => {
    const { db, clock } = context;
    const post = await findPostForUpdate(db, postId);
    const reports = await resolvePostReports(db, postId, clock.now());
    if (!post || reports.length === 0) {
      throw new OperatorError(`postId ${postId} has no unresolved report`);
    }
    await recordAuditEvent(context, "operator", {
      action: "postReportsDismissed",
      subjectId: postId,
    });
    await notifyReporters(context, post, "dismissed", reports);
  });
}
