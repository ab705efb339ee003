import { childGradeSchema, type ChildGrade } from "../../src/domain/enums.ts";
import { getSchoolYear } from "../../src/domain/schoolGrade.ts";
import type { Contact } from "../../src/features/academy/rosterEntries/schemas.ts";
import { shiftDate } from "../../src/time/seoulTime.ts";

const SCHOOL_NAMES = ["샛별", "해솔", "푸른숲"];
const RELATION_SETS: Contact["relation"][][] = [
  ["mother", "father", "student"],
  ["mother"],
  ["father", "mother"],
  ["mother", "student"],
];
const NOTES: Record<number, string> = {
  0: "땅콩 알레르기가 있어요. 수요일에는 할머니가 데리러 오세요.",
  8: "형제 할인 상담 예정",
  35: "수업이 끝나면 태권도 차량을 타요.",
};
const LAST_PRESCHOOL_AGE = 6;

function getSchoolSuffix(grade: ChildGrade): string {
  if (grade.startsWith("elementary")) return "초";
  return grade.startsWith("middle") ? "중" : "고";
}

/** No subscriber has a number that starts with 010-0000. */
export function buildSampleRecord(grade: ChildGrade, index: number, currentMonth: string) {
  const age = LAST_PRESCHOOL_AGE + childGradeSchema.options.indexOf(grade);
  return {
    school: `${SCHOOL_NAMES[index % SCHOOL_NAMES.length]}${getSchoolSuffix(grade)}`,
    birthDate: shiftDate(`${getSchoolYear(currentMonth) - age}-01-01`, (73 + index * 47) % 365),
    contacts: RELATION_SETS[index % RELATION_SETS.length]?.map((relation, contactIndex) => ({
      relation,
      phone: `0100000${1001 + index * 10 + contactIndex}`,
    })),
    note: NOTES[index],
  };
}
