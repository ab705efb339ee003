import { differenceInYears } from "date-fns/differenceInYears";
import { parseISO } from "date-fns/parseISO";
import { t } from "i18next";
import type { Schemas } from "../../api/types";
import { formatSido, type Region } from "./regions";

const MAX_NAMED_SUBJECT_COUNT = 2;

/** The completed years between two YYYY-MM-DD dates. */
export function countYearsOpen(openedOn: string, today: string): number {
  return Math.max(0, differenceInYears(parseISO(today), parseISO(openedOn)));
}

export function formatYearsOpen(openedOn: string, today: string): string {
  const count = countYearsOpen(openedOn, today);
  return count === 0 ? t("search.card.newlyOpened") : t("search.card.yearsOpen", { count });
}

export function formatFloor(floor: number): string {
  return floor < 0
    ? t("academyDetail.basementFloor", { floor: -floor })
    : t("academyDetail.floor", { floor });
}

/** Returns "수학·과학", or "수학·과학 외 2" for more subjects. */
export function formatSubjects(subjects: Schemas["Subject"][]): string {
  const names = subjects
    .slice(0, MAX_NAMED_SUBJECT_COUNT)
    .map((subject) => t(`domain.subject.${subject}`))
    .join(t("search.card.subjectSeparator"));
  const omittedCount = subjects.length - MAX_NAMED_SUBJECT_COUNT;
  return omittedCount > 0 ? t("search.card.moreSubjects", { names, omittedCount }) : names;
}

/** The academy's region from `firstLevel` down, such as "강남구 대치동" for "sigungu". */
export function formatArea(
  { sido, sigungu, dong }: Pick<Schemas["AcademyCard"], keyof Region>,
  firstLevel: keyof Region,
): string {
  const namesByLevel = {
    sido: [formatSido(sido), sigungu, dong],
    sigungu: [sigungu, dong],
    dong: [dong ?? sigungu],
  };
  return namesByLevel[firstLevel].filter(Boolean).join(" ");
}

export function hasNamesake(academy: { id: string; name: string }, academies: (typeof academy)[]) {
  return academies.some(({ id, name }) => name === academy.name && id !== academy.id);
}
