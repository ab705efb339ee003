import type { ChildGrade, Language, LocalizedText } from "../../../domain/enums.ts";
import { getGradeOnDate } from "../../../domain/schoolGrade.ts";
import type { SheetRow } from "../../../spreadsheets/writeWorkbook.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import type { Contact } from "../rosterEntries/schemas.ts";
import { STATUS_NAMES } from "../rosterEntries/statusNames.ts";
import type { RegisterRow } from "./queries.ts";
import { STUDENT_COLUMNS, type SheetDefinition } from "./SheetDefinition.ts";

const CONTACT_COLUMNS: Record<Contact["relation"], LocalizedText> = {
  mother: { ko: "어머니 연락처", en: "Mother's phone" },
  father: { ko: "아버지 연락처", en: "Father's phone" },
  guardian: { ko: "보호자 연락처", en: "Guardian's phone" },
  student: { ko: "학생 연락처", en: "Student's phone" },
};

const SCHOOL_LEVELS: Record<string, LocalizedText> = {
  preschool: { ko: "유아", en: "Preschool" },
  elementary: { ko: "초", en: "Elementary " },
  middle: { ko: "중", en: "Middle " },
  high: { ko: "고", en: "High " },
  adult: { ko: "성인", en: "Adult" },
};

/** Returns "중1" or "Middle 1". */
function formatGrade(grade: ChildGrade, language: Language): string {
  return grade.replace(/^[a-z]+/, (level) => SCHOOL_LEVELS[level]?.[language] ?? level);
}

function createRow(
  student: RegisterRow & { number: number },
  language: Language,
  today: string,
): SheetRow {
  const { grade, contacts, statusChanges } = student;
  const lastChange = statusChanges.at(-1);
  return [
    student.number,
    student.name,
    student.school,
    grade && formatGrade(getGradeOnDate(grade, student.gradeSchoolYear, today).grade, language),
    student.birthDate,
    student.classNames.join(", "),
    ...Object.keys(CONTACT_COLUMNS).map((relation) =>
      contacts
        .filter((contact) => contact.relation === relation)
        .map(({ phone }) => phone)
        .join(", "),
    ),
    STATUS_NAMES[student.status][language],
    student.enrolledOn,
    lastChange?.status === "withdrawn" ? lastChange.fromDate : null,
    statusChanges
      .map(({ fromDate, status }) => `${fromDate} ${STATUS_NAMES[status][language]}`)
      .join(", "),
    student.amountKRW,
    student.paymentDay,
    student.note,
  ];
}

export const REGISTER_SHEET: SheetDefinition = {
  name: { ko: "수강생 대장", en: "Students" },
  columns: [
    ...STUDENT_COLUMNS,
    { ko: "학교", en: "School", width: 14 },
    { ko: "학년", en: "Grade", width: 13 },
    { ko: "생년월일", en: "Birth date", width: 12 },
    { ko: "반", en: "Classes", width: 18 },
    ...Object.values(CONTACT_COLUMNS).map((title) => ({ ...title, width: 16 })),
    { ko: "상태", en: "Status", width: 11 },
    { ko: "등록일", en: "Enrolled on", width: 12 },
    { ko: "퇴원일", en: "Withdrawn on", width: 13 },
    { ko: "변동 내역", en: "Status history", width: 24 },
    { ko: "수업료", en: "Tuition", width: 12 },
    { ko: "납부일", en: "Payment day", width: 12 },
    { ko: "메모", en: "Note", width: 40 },
  ],
  listRows({ students, language, clock }) {
    const today = formatSeoulDate(clock.now());
    return [[...students.values()].map((student) => createRow(student, language, today))];
  },
};
