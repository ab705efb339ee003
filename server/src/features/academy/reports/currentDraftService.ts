import type { Context } from "../../../dependencies.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import { languageSchema } from "../../../domain/enums.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { writeDrafts } from "./generationService.ts";
import { isOutdated } from "./isOutdated.ts";
import {
  listPeriodReports,
  listReportSources,
  type ReportKey,
  type ReportSource,
} from "./readQueries.ts";

/** Writes the drafts of those `sources` that have `period` and `language`, in one batch. */
async function writeCurrentDrafts(
  context: Context,
  scope: AccountScope,
  sources: ReportSource[],
  { period, language }: Pick<ReportSource, "period" | "language">,
) {
  const batch = sources.filter(
    (source) => source.period === period && source.language === language,
  );
  if (batch.length === 0) return [];
  const sourcesByEntryId = new Map(batch.map((source) => [source.rosterEntryId, source]));
  const request = { period, language, rosterEntryIds: [...sourcesByEntryId.keys()] };
  const drafts = await writeDrafts(context, scope, request);
  return drafts.flatMap((draft) => {
    const source = sourcesByEntryId.get(draft.rosterEntryId);
    return source ? { source, draft, isOutdated: isOutdated(source, draft) } : [];
  });
}

/** Returns each report's draft as today's records would give it, and whether the report differs. */
async function listCurrentDrafts(context: Context, scope: AccountScope, reportIds: string[]) {
  const sources = await listReportSources(context.db, reportIds);
  const currentDrafts = [];
  for (const period of new Set(sources.map((source) => source.period))) {
    for (const language of languageSchema.options) {
      currentDrafts.push(
        ...(await writeCurrentDrafts(context, scope, sources, { period, language })),
      );
    }
  }
  return currentDrafts;
}

/** Returns those of `reportIds` that no longer match the records. */
export async function listOutdatedIds(context: Context, scope: AccountScope, reportIds: string[]) {
  const currentDrafts = await listCurrentDrafts(context, scope, reportIds);
  return currentDrafts.filter((draft) => draft.isOutdated).map(({ source }) => source.id);
}

export async function listOutdatedDraftIds(context: Context, scope: AccountScope, period: string) {
  const reports = await listPeriodReports(context.db, scope, period);
  const draftIds = reports.filter(({ status }) => status === "draft").map(({ id }) => id);
  return listOutdatedIds(context, scope, draftIds);
}

export async function getCurrentDraft(context: Context, key: ReportKey) {
  const [currentDraft] = await listCurrentDrafts(context, key, [key.reportId]);
  if (!currentDraft) throw new ApiError("notFound", `reportId ${key.reportId} does not exist`);
  return currentDraft;
}
