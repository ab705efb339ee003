import type { ChildGrade } from "../../src/domain/enums.ts";
import { formatSeoulMonth, shiftMonth } from "../../src/time/seoulTime.ts";
import { createChild } from "../factories/families.ts";
import type { FactoryContext } from "../factories/insertRow.ts";
import { createRosterEntry } from "../factories/roster.ts";
import { createUser } from "../factories/users.ts";
import { SAMPLE_CHILD_ID } from "./accounts.ts";
import { SAMPLE_ACADEMY_ID } from "./directory.ts";
import { SAMPLE_CLASSES } from "./directoryFeatured.ts";
import { buildSampleRecord } from "./rosterRecords.ts";

const PAYMENT_DAYS = [15, 1, 7, 3, 10, 25, 31, 20, 5];
const UNLINKED_NAMES = new Set(["문하준", "배지안", "류건우", "남궁윤"]);

function listClassStudents(classId: string, grade: ChildGrade, amountKRW: number, names: string) {
  return names.split(" ").map((name) => ({ name, grade, amountKRW, classId }));
}

const STUDENTS = [
  listClassStudents(
    SAMPLE_CLASSES[0].id,
    "middle1",
    320_000,
    "김지우 박도윤 오수아 최서아 김민준 김민준 송예린 문하준",
  ),
  listClassStudents(
    SAMPLE_CLASSES[1].id,
    "middle2",
    320_000,
    "강하린 윤시우 이예준 임채원 조민서 신유준 황다은 배지안 서준혁",
  ),
  listClassStudents(
    SAMPLE_CLASSES[2].id,
    "middle3",
    470_000,
    "권서연 안주원 홍지민 전태윤 고나윤 양현우 손가온 류건우",
  ),
  listClassStudents(
    SAMPLE_CLASSES[3].id,
    "high1",
    520_000,
    "백승민 허유나 노시현 심소율 하도현 곽예서 성민재 차수빈",
  ),
  listClassStudents(
    SAMPLE_CLASSES[4].id,
    "elementary5",
    225_000,
    "김하윤 이예준 박시아 최이안 정라온 장서우 유리아 구선우 남궁윤",
  ),
].flat();

function createSampleId(serialNumber: number): string {
  return `00000000-0000-4000-8000-${String(serialNumber).padStart(12, "0")}`;
}

function getChildId(name: string, index: number): string | null {
  if (index === 0) return SAMPLE_CHILD_ID;
  return UNLINKED_NAMES.has(name) ? null : createSampleId(4101 + index);
}

/** The 42 active students of the sample academy. The first is the sample child. */
export const SAMPLE_ROSTER = STUDENTS.map((student, index) => ({
  ...student,
  id: createSampleId(4001 + index),
  childId: getChildId(student.name, index),
  paymentDay: PAYMENT_DAYS[index % PAYMENT_DAYS.length] ?? 1,
}));

/** Every student enrolled on the first day of the month this many months ago. */
export const SAMPLE_ENROLLED_MONTH_COUNT = 6;

export async function loadSampleRoster(context: FactoryContext): Promise<void> {
  const currentMonth = formatSeoulMonth(context.clock.now());
  const enrolledOn = `${shiftMonth(currentMonth, -SAMPLE_ENROLLED_MONTH_COUNT)}-01`;

  for (const [index, { classId, ...entry }] of SAMPLE_ROSTER.entries()) {
    if (entry.childId && entry.childId !== SAMPLE_CHILD_ID) {
      const name = entry.name.slice(1);
      const parent = await createUser(context, { displayName: `${name} 어머님` });
      await createChild(context, parent.id, { id: entry.childId, name, grade: entry.grade });
    }
    await createRosterEntry(context, SAMPLE_ACADEMY_ID, {
      ...entry,
      ...buildSampleRecord(entry.grade, index, currentMonth),
      enrolledOn,
      nextInvoiceMonth: enrolledOn,
      classIds: [classId],
    });
  }
}
