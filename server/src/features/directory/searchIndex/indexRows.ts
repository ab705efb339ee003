// Rows by column name. migrations/0123_plain_search_index.sql describes the columns.
import { differenceInCalendarDays } from "date-fns";
import type { Area } from "../regions/areaKeys.ts";
import type { IndexedAcademy } from "./indexedAcademy.ts";
import {
  calculateHourlyRate,
  getPriceKey,
  listRepresentativePrices,
} from "./representativePrices.ts";
import { GRADE_BAND_WORDS, listRegionWords, SUBJECT_WORDS } from "./tagWords.ts";
import { createPlainText, extractInitials, joinTextKeys, listNameVariants } from "./textKeys.ts";

export type SearchEntryRow = ReturnType<typeof createSearchEntryRow>;
export type PriceRow = ReturnType<typeof createPriceRows>[number];
export type AreaRow = ReturnType<typeof createAreaRow>;

export function createAreaKeys({ sido, sigungu, dong }: IndexedAcademy) {
  return {
    sido_key: `${sido}/`,
    sigungu_key: `${sido}/${sigungu}/`,
    dong_key: `${sido}/${sigungu}/${dong ?? ""}/`,
  };
}

/** Exceeds the days from any real opening date to AGE_REFERENCE_DATE. */
const AGE_LIMIT_DAYS = 100_000;
/** Fixed, so that scores stored on different days are comparable. */
const AGE_REFERENCE_DATE = "2100-01-01";

function calculateAgeDays({ openedOn }: IndexedAcademy): number {
  const ageDays = openedOn ? differenceInCalendarDays(AGE_REFERENCE_DATE, openedOn) : 0;
  return ageDays > 0 && ageDays < AGE_LIMIT_DAYS ? ageDays : 0;
}

/** How informative a listing is: each fact outweighs all those after it. The older one wins a tie. */
function calculateListingScore(academy: IndexedAcademy): number {
  const { isVerified, courses, reviewCount } = academy;
  const isPriced = courses.some((course) => course.isRegular);
  const hasHours = courses.some((course) => course.isRegular && course.monthlyMinutes !== null);
  const factScore =
    (isVerified ? 8 : 0) + (isPriced ? 4 : 0) + (hasHours ? 2 : 0) + (reviewCount > 0 ? 1 : 0);
  return factScore * AGE_LIMIT_DAYS + calculateAgeDays(academy);
}

/** The mean rating. Among equal means, the academy with more reviews scores higher. */
function calculateRatingScore({ ratingSum, reviewCount }: IndexedAcademy): number | null {
  return reviewCount > 0 ? ratingSum / reviewCount + reviewCount * 1e-12 : null;
}

function createTextColumns(academy: IndexedAcademy, subjectAndGradeWords: string[]) {
  const names = listNameVariants(academy.name);
  const regionWords = [academy.sido, academy.sigungu, academy.dong].flatMap(listRegionWords);
  const courseNames = academy.courses.map((course) => course.name);
  const nameKeys = joinTextKeys(names);
  const tagKeys = joinTextKeys([...subjectAndGradeWords, ...regionWords]);
  return {
    plain_name: createPlainText(academy.name),
    name_keys: nameKeys,
    initial_keys: joinTextKeys(names.map(extractInitials)),
    tag_keys: tagKeys,
    all_keys: nameKeys + tagKeys + joinTextKeys([...courseNames, academy.buildingName ?? ""]),
  };
}

export function createSearchEntryRow(academy: IndexedAcademy) {
  const courses = academy.courses.filter((course) => course.isRegular);
  const subjects = [...new Set([academy, ...courses].flatMap((source) => source.subjects))];
  const gradeBands = [
    ...new Set([...academy.grades, ...courses.flatMap((course) => course.gradeBands)]),
  ];
  const monthlyTotals = listRepresentativePrices(academy).map(
    ({ subject, gradeBand, course }) =>
      [getPriceKey(subject, gradeBand), course.monthlyTotalKRW] as const,
  );
  return {
    academy_id: academy.id,
    is_ranked_last: academy.category !== null,
    listing_score: calculateListingScore(academy),
    rating_score: calculateRatingScore(academy),
    lat: academy.lat,
    lng: academy.lng,
    capacity: academy.capacity,
    subjects: subjects.length > 0 ? subjects : null,
    grade_bands: gradeBands,
    has_unknown_grade_bands:
      gradeBands.length === 0 || courses.some((course) => course.gradeBands.length === 0),
    monthly_totals: Object.fromEntries(monthlyTotals),
    ...createAreaKeys(academy),
    ...createTextColumns(academy, [
      ...subjects.flatMap((subject) => SUBJECT_WORDS[subject]),
      ...gradeBands.flatMap((gradeBand) => GRADE_BAND_WORDS[gradeBand]),
    ]),
  };
}

/** A closed academy keeps its prices for its own page, but no average includes them. */
export function createPriceRows(academy: IndexedAcademy) {
  const areaKeys = createAreaKeys(academy);
  const isOpen = academy.status === "open";
  return listRepresentativePrices(academy).map(
    ({ subject, gradeBand, comparedSubject, course }) => ({
      academy_id: academy.id,
      subject,
      grade_band: gradeBand,
      course_id: course.id,
      compared_subject: comparedSubject,
      monthly_total_krw: course.monthlyTotalKRW,
      hourly_rate_krw: calculateHourlyRate(course),
      academy_type: academy.type,
      sigungu_key: isOpen ? areaKeys.sigungu_key : null,
      dong_key: isOpen && academy.dong ? areaKeys.dong_key : null,
    }),
  );
}

export function createAreaRow({ key, level }: Area) {
  const name = key.split("/").at(-2) ?? null;
  return { area_key: key, level, name_keys: joinTextKeys(listRegionWords(name)) };
}
