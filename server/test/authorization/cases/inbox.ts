import sql from "sql-template-tag";
import {
  buildAssessmentInput,
  buildNoticeInput,
  createAssessment,
  createNotice,
  createReportDraft,
} from "../../../dev/factories/inbox.ts";
import { createRosterEntry } from "../../../dev/factories/roster.ts";
import { queryRow } from "../../../src/db/query.ts";
import type { TestApi } from "../../testApi.ts";
import { PARENTS, STUDENTS, type AuthorizationCases, type Scenario } from "../scenario.ts";

const FAMILIES = [...PARENTS, ...STUDENTS];
const PERIOD = "2026-12";

async function createRecords({ academy, child }: Scenario, api: TestApi) {
  const rosterEntry = await createRosterEntry(api, academy.id, { childId: child.id });
  const student = { academy, rosterEntry };
  return {
    ...student,
    notice: await createNotice(api, student),
    assessment: await createAssessment(api, student),
    draft: await createReportDraft(api, student, PERIOD),
  };
}

function createOwnerCase(
  createBody?: (records: Awaited<ReturnType<typeof createRecords>>) => object,
): AuthorizationCases[string] {
  return {
    allowed: ["director"],
    async createRequest(scenario, api) {
      const records = await createRecords(scenario, api);
      const params = {
        rosterEntryId: records.rosterEntry.id,
        noticeId: records.notice.id,
        assessmentId: records.assessment.id,
        reportId: records.draft.id,
      };
      return { params, body: createBody?.(records) };
    },
  };
}

export default {
  sendNotice: createOwnerCase(buildNoticeInput),
  listNotices: { allowed: ["director"] },
  getNotice: createOwnerCase(),
  deleteNotice: createOwnerCase(),
  listAssessments: { allowed: ["director"] },
  saveAssessment: createOwnerCase(buildAssessmentInput),
  deleteAssessment: createOwnerCase(),
  listStudentGrades: createOwnerCase(),
  listRecentScores: { allowed: ["parent"] },
  listReports: { allowed: ["director"], createRequest: () => ({ query: { period: PERIOD } }) },
  listStudentReports: createOwnerCase(),
  countReportDrafts: { allowed: ["director"] },
  generateReports: createOwnerCase(({ rosterEntry }) => ({
    period: PERIOD,
    language: "ko",
    rosterEntryIds: [rosterEntry.id],
  })),
  sendReports: createOwnerCase(({ draft }) => ({ reports: [draft] })),
  getReport: createOwnerCase(),
  updateReportDraft: createOwnerCase(() => ({ body: "고친 내용", isAiDraft: false })),
  deleteReportDraft: createOwnerCase(),
  listInboxItems: { allowed: FAMILIES },
  countUnreadInboxItems: { allowed: FAMILIES },
  markInboxItemsRead: { allowed: FAMILIES, createRequest: () => ({ body: {} }) },
  getInboxItem: {
    allowed: ["parent", "student"],
    async createRequest(scenario, api) {
      const { notice } = await createRecords(scenario, api);
      return {
        params: await queryRow<{ itemId: string }>(
          api.db,
          sql`SELECT id AS "itemId" FROM inbox_items WHERE notice_id = ${notice.id}`,
        ),
      };
    },
  },
} satisfies AuthorizationCases;
