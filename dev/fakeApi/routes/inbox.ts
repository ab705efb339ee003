import type { Schemas } from "../../../src/api/types";
import type { FakeHandlers } from "../types";

const DRAFT: Schemas["Report"] = {
  id: "report",
  rosterEntryId: "rosterEntry",
  studentName: "김지우",
  period: "2026-12",
  language: "en",
  body: "Generated text",
  figures: {
    attendance: {
      scheduledCount: 8,
      attendedCount: 6,
      absentCount: 2,
      extraVisitCount: 0,
      ratePercent: 75,
    },
    subjects: [],
  },
  status: "draft",
  revision: 1,
  isEdited: false,
  isAiDraft: false,
  isModelPending: false,
  isLinked: true,
  isRead: false,
  correctedAt: null,
};

const GRADE: Schemas["Grade"] = {
  id: "grade",
  academyId: "academy",
  academyName: "한걸음수학학원",
  title: "단원 평가",
  subject: "math",
  date: "2026-12-01",
  score: 90,
  max: 100,
  comment: "",
};

const GRADE_ITEM: Schemas["InboxItem"] = {
  id: "item",
  childId: "child",
  childName: "김지우",
  academyName: GRADE.academyName,
  createdAt: "2026-12-01T09:00:00.000Z",
  correctedAt: null,
  isRead: true,
  isOpened: true,
  kind: "grade",
  content: GRADE,
};

export function createInboxRoutes() {
  const report = { ...DRAFT };

  const handlers: FakeHandlers = {
    countUnreadInboxItems: () => ({ items: [] }),
    countReportDrafts: () => ({ items: [] }),
    listInboxItems: () => ({ items: [GRADE_ITEM], nextCursor: null }),
    getInboxItem: () => GRADE_ITEM,
    listRecentScores: () => ({ items: [GRADE] }),
    listAssessments: () => ({ items: [], nextCursor: null }),
    listReports: () => ({ items: [] }),
    listOutdatedReportDrafts: () => ({ reportIds: report.isOutdated ? [report.id] : [] }),
    getReport: () => report,
    correctReport: ({ body }) => Object.assign(report, body),
    updateReportDraft({ body: { refreshesFigures, ...edit } }) {
      if (refreshesFigures) report.isOutdated = false;
      return Object.assign(report, edit, { isEdited: true, revision: report.revision + 1 });
    },
    generateReports() {
      Object.assign(report, DRAFT);
      return { reportIds: [report.id], editedRosterEntryIds: [] };
    },
  };
  return { handlers, report };
}
