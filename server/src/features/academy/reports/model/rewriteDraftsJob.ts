import { z } from "zod";
import type { Context } from "../../../../dependencies.ts";
import { defineJob, type Job } from "../../../../jobs/defineJob.ts";
import { enqueueJob } from "../../../../jobs/queries.ts";
import { reportRevisionSchema, type ReportRevision } from "../schemas.ts";
import { writeReportBody } from "../text/reportText.ts";
import { findPendingDraft, keepBuiltInBody, saveModelBody } from "./queries.ts";

async function rewriteDraft(
  { db, logger, reportGenerator }: Context,
  draft: ReportRevision,
): Promise<void> {
  const input = await findPendingDraft(db, draft);
  if (!input) return;

  const summary = await reportGenerator
    ?.writeSummary(input.figures, input.language)
    .catch((error: unknown) => {
      logger.warn({ err: error, reportId: draft.id }, "report model failed; built-in draft kept");
      return null;
    });
  if (summary) await saveModelBody(db, draft, writeReportBody(input, summary));
  else await keepBuiltInBody(db, draft);
}

/** Rewrites the first draft and enqueues the rest, so a batch sends one model request at a time. */
export const rewriteDraftsJob: Job<{ drafts: ReportRevision[] }> = defineJob({
  name: "rewriteReportDrafts",
  payload: z.object({ drafts: z.array(reportRevisionSchema) }),
  async run({ drafts: [draft, ...remainingDrafts] }, context) {
    if (draft) await rewriteDraft(context, draft);
    if (remainingDrafts.length > 0) {
      await enqueueJob(context.db, rewriteDraftsJob, { drafts: remainingDrafts });
    }
  },
});
