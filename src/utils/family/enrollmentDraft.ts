import { fieldLimits } from "../../api/fieldLimits";
import type { Schemas } from "../../api/types";
import type { EnrollmentDraft } from "../../types/household";
import { getSeoulDate } from "../dates";
import { convertCourseToItems } from "./enrollmentForms";

type Academy = Pick<Schemas["Academy"], "id" | "name" | "subjects" | "timetable">;
type Course = Schemas["Course"];

export function listPublishedClasses({ timetable }: Academy) {
  const namesById = new Map(timetable.map(({ classId, className }) => [classId, className]));
  return [...namesById].map(([id, name]) => ({
    id,
    name,
    slots: timetable
      .filter(({ classId }) => classId === id)
      .map(({ weekday, start, end }) => ({ weekday, start, end })),
  }));
}

/** Returns the times of the class that is named as `course`, or of the academy's only class. */
export function findPublishedSlots(academy: Academy, course: Course | null) {
  const classes = listPublishedClasses(academy);
  return classes.find(({ name }) => classes.length === 1 || name === course?.name)?.slots;
}

export function getCourseFields(course: Course | null) {
  return {
    courseId: course?.id ?? null,
    courseName: course?.name.slice(0, fieldLimits.updateEnrollment.courseName) ?? null,
  };
}

/** Fills in a new enrollment from the directory. */
export function createEnrollmentDraft(academy: Academy, course: Course | null): EnrollmentDraft {
  const subject = course?.subjects[0] ?? academy.subjects[0];
  const slots = findPublishedSlots(academy, course);
  return {
    academyId: academy.id,
    label: academy.name.slice(0, fieldLimits.updateEnrollment.label),
    ...getCourseFields(course),
    ...(subject && { subject }),
    ...(course && { items: convertCourseToItems(course) }),
    ...(slots && { schedule: { fromDate: getSeoulDate(), slots } }),
  };
}
