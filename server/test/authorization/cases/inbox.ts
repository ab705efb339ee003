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
import { getReport, sendReports } from "../../../src/features/academy/reports/draftService.ts";
import type { TestApi } from "../../testApi.ts";
import {
  CLASS_MEMBERS,
  MEMBERS,
  USERS,
  type AuthorizationCases,
  type Scenario,
} from "../scenario.ts";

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

function createStudentCase(
  createBody?: (records: Awaited<ReturnType<typeof createRecords>>) => object,
): AuthorizationCases[string] {
  return {
    allowed: CLASS_MEMBERS,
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
  sendNotice: createStudentCase(buildNoticeInput),
  listNotices: { allowed: MEMBERS },
  getNotice: createStudentCase(),
  deleteNotice: createStudentCase(),
  listAssessments: { allowed: MEMBERS },
  saveAssessment: createStudentCase(buildAssessmentInput),
  updateAssessment: createStudentCase(() => ({ title: "기말 평가" })),
  deleteAssessment: createStudentCase(),
  listStudentGrades: createStudentCase(),
  listRecentScores: { allowed: ["parent"] },
  listReports: { allowed: MEMBERS, createRequest: () => ({ query: { period: PERIOD } }) },
  listOutdatedReportDrafts: {
    allowed: MEMBERS,
    createRequest: () => ({ query: { period: PERIOD } }),
  },
  listStudentReports: createStudentCase(),
  countReportDrafts: { allowed: MEMBERS },
  generateReports: createStudentCase(({ rosterEntry }) => ({
    period: PERIOD,
    language: "ko",
    rosterEntryIds: [rosterEntry.id],
  })),
  correctReport: {
    allowed: ["director"],
    async createRequest({ academy, child, owner }, api) {
      const rosterEntry = await createRosterEntry(api, academy.id, { childId: child.id });
      const draft = await createReportDraft(api, { academy, rosterEntry });
      await sendReports(api, owner, [draft]);
      const params = { reportId: draft.id };
      const { revision, figures } = await getReport(api, { ...owner, ...params });
      return { params, body: { revision, figures, body: "정정한 리포트" } };
    },
  },
  sendReports: {
    ...createStudentCase(({ draft }) => ({ reports: [draft] })),
    allowed: ["director"],
  },
  getReport: createStudentCase(),
  updateReportDraft: createStudentCase(() => ({ body: "고친 내용", isAiDraft: false })),
  deleteReportDraft: createStudentCase(),
  listInboxItems: { allowed: USERS },
  countUnreadInboxItems: { allowed: USERS },
  markInboxItemsRead: { allowed: USERS, createRequest: () => ({ body: {} }) },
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
