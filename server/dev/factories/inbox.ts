import { randomUUID } from "node:crypto";
import type { Context } from "../../src/dependencies.ts";
import type { AssessmentInput } from "../../src/features/academy/grades/schemas.ts";
import { saveAssessment } from "../../src/features/academy/grades/service.ts";
import type { NoticeInput } from "../../src/features/academy/notices/schemas.ts";
import { sendNotice } from "../../src/features/academy/notices/service.ts";
import { generateReports } from "../../src/features/academy/reports/generationService.ts";
import { getAcademyOwner } from "./academyOwners.ts";

/** The result of `createRosterFamily` has this shape. */
interface RosterStudent {
  academy: { id: string };
  rosterEntry: { id: string };
}

type GradeOverrides = Partial<AssessmentInput> & { score?: number | null; comment?: string };

export function buildNoticeInput(
  { rosterEntry }: RosterStudent,
  overrides: Partial<NoticeInput> = {},
): NoticeInput {
  return {
    title: "겨울 특강 안내",
    body: "다음 주 월요일에 시작해요.",
    rosterEntryIds: [rosterEntry.id],
    ...overrides,
  };
}

export async function createNotice(
  context: Context,
  student: RosterStudent,
  overrides?: Partial<NoticeInput>,
) {
  const owner = await getAcademyOwner(context, student.academy.id);
  return sendNotice(context, owner, buildNoticeInput(student, overrides));
}

/** An assessment with one grade. */
export function buildAssessmentInput(
  { rosterEntry }: RosterStudent,
  { score = 87, comment = "", ...overrides }: GradeOverrides = {},
): AssessmentInput {
  return {
    title: "단원 평가",
    subject: "math",
    date: "2026-12-14",
    max: 100,
    grades: [{ rosterEntryId: rosterEntry.id, score, comment }],
    ...overrides,
  };
}

export async function createAssessment(
  context: Context,
  student: RosterStudent,
  overrides?: GradeOverrides,
) {
  const owner = await getAcademyOwner(context, student.academy.id);
  const key = { ...owner, assessmentId: randomUUID() };
  await saveAssessment(context, key, buildAssessmentInput(student, overrides));
  return { id: key.assessmentId };
}

export async function createReportDraft(
  context: Context,
  { academy, rosterEntry }: RosterStudent,
  period = "2026-12",
) {
  const owner = await getAcademyOwner(context, academy.id);
  const { reportIds } = await generateReports(context, owner, {
    period,
    language: "ko",
    rosterEntryIds: [rosterEntry.id],
  });
  const [id] = reportIds;
  if (!id) throw new Error(`rosterEntryId ${rosterEntry.id} already has a report for ${period}`);
  return { id, revision: 1 };
}
