import { isDeepStrictEqual } from "node:util";
import type { Context } from "../../../dependencies.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import type { DeliveredItem } from "../inboxDelivery/queries.ts";
import { deliverCorrections } from "../inboxDelivery/service.ts";
import { getCurrentDraft } from "./currentDraftService.ts";
import { updateSentReport } from "./draftQueries.ts";
import { getReport } from "./draftService.ts";
import { lockReports, type ReportKey } from "./readQueries.ts";
import type { ReportCorrection } from "./schemas.ts";

function createPushText({ academyName, childName }: DeliveredItem) {
  return {
    title: { ko: "학습 리포트 정정", en: "Learning report corrected" },
    body: {
      ko: `${academyName}에서 ${childName} 학생의 학습 리포트를 정정했어요.`,
      en: `${academyName} corrected the learning report for ${childName}.`,
    },
  };
}

/** Replaces a sent report's text and figures, and notifies its family. */
export async function correctReport(
  context: Context,
  key: ReportKey,
  { revision, body, figures }: ReportCorrection,
): Promise<void> {
  const { reportId } = key;
  await lockReports(context.db, key, [reportId]);
  const report = await getReport(context, key);
  if (!report.correctionDraft) {
    throw new ApiError(
      "reportNotCorrectable",
      `reportId ${reportId} is in no linked family's inbox`,
    );
  }
  const { draft, isOutdated } = await getCurrentDraft(context, key);
  if (revision !== report.revision || !isDeepStrictEqual(figures, draft.figures)) {
    throw new ApiError("reportChanged", `revision or figures of reportId ${reportId} changed`);
  }

  // The correction of an outdated report starts from the built-in text.
  const isAiDraft = report.isAiDraft && !isOutdated;
  await updateSentReport(context.db, reportId, { ...draft, body, isAiDraft });
  await deliverCorrections(context, { kind: "report", recordIds: [reportId], createPushText });
}
