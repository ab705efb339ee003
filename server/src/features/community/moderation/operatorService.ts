import { runInTransaction } from "../../../db/transaction.ts";
import type { OperatorContext } from "../../../dependencies.ts";
import type { LocalizedText } from "../../../domain/enums.ts";
import { OperatorError } from "../../../errors/OperatorError.ts";
import { refreshPostCounts } from "../../academy/postCounts/queries.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import { enqueueNotifications } from "../../notifications/enqueueNotification.ts";
import { resolvePostReports, updateHiddenAt } from "./reportQueries.ts";

function buildNotification(
  { academyId, academyName }: { academyId: string; academyName: string },
  userIds: (string | null)[],
  body: LocalizedText,
) {
  const recipients = userIds.filter((userId) => userId !== null);
  return { recipients, academyId, title: { ko: academyName, en: academyName }, body };
}

/** Notifies the author and the reporters, as 정보통신망법 제44조의2 requires. */
export function hidePost({ pool, clock }: OperatorContext, postId: string, reason: string) {
  return runInTransaction(pool, async (db) => {
    const post = await updateHiddenAt(db, postId, clock.now());
    if (!post) throw new OperatorError(`postId ${postId} is not a visible post`);

    const reports = await resolvePostReports(db, postId, clock.now());
    await recordAuditEvent({ db, clock }, "operator", {
      action: "postHidden",
      subjectId: postId,
      details: { reason },
    });
    const reporterIds = reports.map((report) => report.reporterId);
    await enqueueNotifications({ db, clock }, "moderation", [
      buildNotification(post, [post.authorId], {
        ko: `내 글이 운영 정책에 따라 가려졌어요. 사유: ${reason}`,
        en: `Our team hid your post. Reason: ${reason}`,
      }),
      buildNotification(post, reporterIds, {
        ko: "신고하신 글을 확인하고 가렸어요.",
        en: "We reviewed the post that you reported and hid it.",
      }),
    ]);
    await refreshPostCounts(db, [post.academyId]);
  });
}

export function restorePost({ pool, clock }: OperatorContext, postId: string) {
  return runInTransaction(pool, async (db) => {
    const post = await updateHiddenAt(db, postId, null);
    if (!post) throw new OperatorError(`postId ${postId} is not a hidden post`);
    await recordAuditEvent({ db, clock }, "operator", {
      action: "postRestored",
      subjectId: postId,
    });

    await enqueueNotifications({ db, clock }, "moderation", [
      buildNotification(post, [post.authorId], {
        ko: "가려졌던 내 글이 다시 공개되었어요.",
        en: "Your hidden post is visible again.",
      }),
    ]);
    await refreshPostCounts(db, [post.academyId]);
  });
}

export function dismissPostReports({ pool, clock }: OperatorContext, postId: string) {
  return runInTransaction(pool, async (db) => {
    const reports = await resolvePostReports(db, postId, clock.now());
    if (reports.length === 0) throw new OperatorError(`postId ${postId} has no unresolved report`);
    await recordAuditEvent({ db, clock }, "operator", {
      action: "postReportsDismissed",
      subjectId: postId,
    });
  });
}
