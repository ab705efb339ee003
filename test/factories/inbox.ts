import type { Schemas } from "../../src/api/types";

type NoticeItem = Extract<Schemas["InboxItem"], { kind: "notice" }>;

export const NOTICE = {
  id: "notice",
  title: "Winter break",
  body: "We are closed on Monday.",
  sentAt: "2027-01-05T07:00:00.000Z",
};

export function buildNoticeItem(overrides: Partial<NoticeItem> = {}): NoticeItem {
  return {
    id: "item",
    childId: "child",
    childName: "김지우",
    academyName: "한걸음수학학원",
    createdAt: NOTICE.sentAt,
    correctedAt: null,
    isRead: false,
    isOpened: false,
    kind: "notice",
    content: { title: NOTICE.title, body: NOTICE.body },
    ...overrides,
  };
}

export function buildReportSummary(
  overrides: Partial<Schemas["ReportSummary"]> = {},
): Schemas["ReportSummary"] {
  return {
    id: "report",
    rosterEntryId: "entry",
    studentName: "김지우",
    period: "2026-12",
    status: "draft",
    revision: 1,
    isEdited: false,
    isAiDraft: false,
    isModelPending: false,
    isLinked: true,
    isRead: false,
    ...overrides,
  };
}
