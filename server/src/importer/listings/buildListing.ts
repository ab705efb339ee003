import type { GradeBand } from "../../domain/enums.ts";
import { getFieldDate, getSourceId, type DirectoryRecord } from "../directory/directoryRecord.ts";
import { findAcademyCategory } from "../parsers/academyCategory.ts";
import { findAcademySubjects } from "../parsers/academySubjects.ts";
import { findBuildingName } from "../parsers/buildingName.ts";
import { findGradeBands, mergeGradeBands } from "../parsers/gradeBands.ts";
import { findSubjects, mergeSubjects } from "../parsers/subjects.ts";
import { parseCapacity, parseOpeningDate, parsePhone, type Position } from "../parsers/values.ts";
import { getKnownDate } from "../sourceDate.ts";
import type { TuitionSchedule } from "../tuition/tuitionRow.ts";
import { buildNeisCourses, buildOfficeCourses, type CourseDefaults } from "./buildCourses.ts";
import type { Course, Listing, PublicAcademy } from "./listing.ts";
import type { LocatedRecord } from "./locateRecords.ts";

interface ListingInputs {
  schedule: TuitionSchedule | undefined;
  position: Position | undefined;
  /** A refresh omitted the academy, but it has an open account. */
  isKeptOpen: boolean;
  today: string;
}

interface SourcedCourses extends Pick<PublicAcademy, "courseSource" | "courseSourceDate"> {
  courses: Course[];
}

/** Courses come from one source and are never merged: the office's file, else NEIS. */
function selectCourses(
  record: DirectoryRecord,
  schedule: TuitionSchedule | undefined,
  defaults: CourseDefaults,
): SourcedCourses {
  if (schedule) {
    const courses = buildOfficeCourses(schedule.courses, defaults);
    return { courses, courseSource: "office", courseSourceDate: getKnownDate(schedule.sourceDate) };
  }

  const { tuitionText = "", tuitionDisclosure = "" } = record.fields;
  const isDisclosed = tuitionDisclosure.toUpperCase() !== "N";
  const courses = isDisclosed ? buildNeisCourses(tuitionText, defaults) : [];
  if (courses.length === 0) return { courses, courseSource: null, courseSourceDate: null };
  return {
    courses,
    courseSource: "neis",
    courseSourceDate: getKnownDate(getFieldDate(record, "tuitionText")),
  };
}

/**
 * Whether "성인" is the only stated band, beside courses such as "바이엘" that state none. Keeping
 * that band would exclude a children's academy from every search for a child's grade.
 */
function hasIncidentalAdultBand(grades: GradeBand[], courses: Course[]): boolean {
  const isAdultOnly = grades.length === 1 && grades[0] === "adult";
  return isAdultOnly && courses.some((course) => course.gradeBands.length === 0);
}

/** Combines one academy's values from the public sources. */
export function buildListing(
  { record, address, addressText, region }: LocatedRecord,
  { schedule, position, isKeptOpen, today }: ListingInputs,
): Listing {
  const { fields } = record;
  const { name = "", category = "", courseList = "", status = "" } = fields;
  const defaults = {
    subjects: findAcademySubjects(fields),
    gradeBands: findGradeBands(`${name} ${category}`),
  };
  const { courses, courseSource, courseSourceDate } = selectCourses(record, schedule, defaults);

  const academy: PublicAcademy = {
    sourceId: getSourceId(record),
    sourceDate: getKnownDate(record.sourceDate),
    registrationNumber: record.registrationNumber,
    status: (record.isClosed && !isKeptOpen) || /폐원|폐소|말소/.test(status) ? "closed" : "open",
    name,
    type: fields.type === "교습소" ? "tutoring" : "academy",
    sido: address.province.sido,
    sigungu: region?.sigungu ?? address.district,
    dong: region?.dong ?? null,
    address: addressText,
    phone: parsePhone(fields.phone),
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    positionPrecision: position ? "building" : null,
    subjects: mergeSubjects(
      defaults.subjects,
      findSubjects(courseList),
      courses.flatMap((course) => course.subjects),
    ),
    grades: mergeGradeBands(
      defaults.gradeBands,
      findGradeBands(courseList),
      courses.flatMap((course) => course.gradeBands),
    ),
    capacity: parseCapacity(fields.capacity),
    openedOn: parseOpeningDate(fields.openedOn, today),
    instructorCount: schedule?.instructorCount ?? null,
    buildingName: findBuildingName(addressText),
    category: findAcademyCategory(fields),
    courseSource,
    courseSourceDate,
  };
  if (!hasIncidentalAdultBand(academy.grades, courses)) return { academy, courses };
  return {
    academy: { ...academy, grades: [] },
    courses: courses.map((course) => ({ ...course, gradeBands: [] })),
  };
}
