import { isDeepStrictEqual } from "node:util";
import type { Context } from "../../../dependencies.ts";
import type { AccountScope } from "../../../domain/academyRoles.ts";
import { languageSchema } from "../../../domain/enums.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import type { NewDraft } from "./draftQueries.ts";
import { writeDrafts } from "./generationService.ts";
import { listReportSources, type ReportKey, type ReportSource } from "./readQueries.ts";

/** Returns each report's draft as today's records would give it, and whether the report differs. */
export async function listCurrentDrafts(
  context: Context,
  scope: AccountScope,
  reportIds: string[],
) {
  const sources = await listReportSources(context.db, reportIds);
  const currentDrafts = [];
  for (const period of new Set(sources.map((source) => source.period))) {
    for (const language of languageSchema.options) {
      const batch = sources.filter(
        (source) => source.period === period && source.language === language,
      );
      if (batch.length === 0) continue;
      const sourcesByEntryId = new Map(batch.map((source) => [source.rosterEntryId, source]));
      const request = { period, language, rosterEntryIds: [...sourcesByEntryId.keys()] };
      for (const draft of await writeDrafts(context, scope, request)) {
        const source = sourcesByEntryId.get(draft.rosterEntryId);
        if (source)
          currentDrafts.push({ reportId: source.id, draft, isOutdated: isOutdated(source, draft) });
      }
    }
  }
  return currentDrafts;
}

function isOutdated(source: ReportSource, draft: NewDraft): boolean {
  return !isDeepStrictEqual([source.figures, source.comments], [draft.figures, draft.comments]);
}

export async function getCurrentDraft(context: Context, key: ReportKey) {
  const [currentDraft] = await listCurrentDrafts(context, key, [key.reportId]);
  if (!currentDraft) throw new ApiError("notFound", `reportId ${key.reportId} does not exist`);
  return currentDraft;
}
