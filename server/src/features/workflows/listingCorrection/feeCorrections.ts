import { randomUUID } from "node:crypto";
import { isRegularCourse } from "../../../domain/regularCourse.ts";
import { OperatorError } from "../../../errors/OperatorError.ts";
import { findCourseGradeBands } from "../../../importer/parsers/gradeBands.ts";
import { findSubjects } from "../../../importer/parsers/subjects.ts";
import type { CourseEdit } from "../../academy/listing/schemas.ts";

export interface CourseFee {
  /** A course's name, or its id. */
  course: string;
  monthlyFeeKRW: number;
}

export interface FeeCorrections {
  fee?: CourseFee[];
  addCourse?: CourseFee[];
  removeCourse?: string[];
}

function getCourseId(courses: CourseEdit[], nameOrId: string): string {
  const [course, namesake] = courses.filter(({ id, name }) => [id, name].includes(nameOrId));
  if (!course) throw new OperatorError(`The listing has no course "${nameOrId}".`);
  if (namesake) throw new OperatorError(`Several courses are named "${nameOrId}". Give its id.`);
  return course.id;
}

function setFee(course: Omit<CourseEdit, "monthlyFeeKRW" | "isRegular">, monthlyFeeKRW: number) {
  return {
    ...course,
    monthlyFeeKRW,
    isRegular: isRegularCourse({ name: course.name, monthlyFeeKRW }),
  };
}

/** As in an import, the name gives the subjects and grade bands. */
function createCourse({ course: name, monthlyFeeKRW }: CourseFee): CourseEdit {
  const subjects = findSubjects(name);
  const gradeBands = findCourseGradeBands(name, subjects);
  return setFee(
    { id: randomUUID(), name, subjects, gradeBands, monthlyMinutes: null, extras: [] },
    monthlyFeeKRW,
  );
}

/** Returns all the listing's courses after the corrections. */
export function applyFeeCorrections(
  courses: CourseEdit[],
  { fee = [], addCourse = [], removeCourse = [] }: FeeCorrections,
): CourseEdit[] {
  const removedIds = removeCourse.map((course) => getCourseId(courses, course));
  const feesById = new Map(
    fee.map(({ course, monthlyFeeKRW }) => [getCourseId(courses, course), monthlyFeeKRW]),
  );
  const keptCourses = courses
    .filter(({ id }) => !removedIds.includes(id))
    .map((course) => {
      const monthlyFeeKRW = feesById.get(course.id);
      return monthlyFeeKRW === undefined ? course : setFee(course, monthlyFeeKRW);
    });
  return [...keptCourses, ...addCourse.map(createCourse)];
}
