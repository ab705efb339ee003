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

export function createInboxRoutes() {
  const report = { ...DRAFT };

  const handlers: FakeHandlers = {
    countUnreadInboxItems: () => ({ items: [] }),
    countReportDrafts: () => ({ items: [] }),
    getReport: () => report,
    correctReport: ({ body }) => Object.assign(report, body),
    generateReports() {
      Object.assign(report, DRAFT);
      return { reportIds: [report.id], editedRosterEntryIds: [] };
    },
  };
  return { handlers, report };
}
