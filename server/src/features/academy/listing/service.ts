import { isDeepStrictEqual } from "node:util";
import type { Database } from "../../../db/query.ts";
import type { Context } from "../../../dependencies.ts";
import type { AcademyMember } from "../../../domain/academyRoles.ts";
import { updateCoverage } from "../../../domain/courseCoverage.ts";
import { ApiError } from "../../../errors/ApiError.ts";
import { formatSeoulDate } from "../../../time/seoulTime.ts";
import { refreshSearchIndex } from "../../directory/searchIndex/refreshSearchIndex.ts";
import { recordAuditEvent } from "../../identity/audit/queries.ts";
import { lockOpenAccount } from "../accounts/service.ts";
import { listOtherClassNames } from "../classes/timetableQueries.ts";
import type { ClassEdit } from "../classes/timetableSchemas.ts";
import { saveTimetable } from "../classes/timetableService.ts";
import { requestListingChanges } from "../listingChanges/service.ts";
import { deleteCourses, listCourses, setCourseSource, upsertCourses } from "./courseQueries.ts";
import { MAX_CLASS_COUNT } from "../rosterEntries/limits.ts";
import { enqueueTuitionChanges } from "./flushTuitionChangesJob.ts";
import { countInstructors, upsertInstructor } from "./instructorQueries.ts";
import { getAcademyProfileForUpdate, setUpdatedAt, updateAcademyProfile } from "./queries.ts";
import {
  MAX_COURSE_COUNT,
  academyProfileChangesSchema,
  type AcademyProfile,
  type AcademyProfileChanges,
  type CourseChanges,
  type InstructorEdit,
} from "./schemas.ts";
import { findAmountChanges } from "./tuitionChanges.ts";

const MAX_INSTRUCTOR_COUNT = 200;

/** Serializes the edit with other edits, imports and closing, and returns the stored profile. */
async function beginListingEdit({ db, clock }: Context, { accountId, academyId }: AcademyMember) {
  await lockOpenAccount(db, accountId);
  const profile = await getAcademyProfileForUpdate(db, academyId);
  await setUpdatedAt(db, academyId, clock.now());
  return profile;
}

function checkRecordLimit(countName: string, count: number, maxCount: number): void {
  if (count <= maxCount) return;
  throw new ApiError(
    "listingLimitReached",
    `${countName} must be at most ${maxCount}, received ${count}`,
  );
}

/** Subjects and grades are sets, so their order is not a change. */
function isSameValue(first: unknown, second: unknown): boolean {
  return Array.isArray(first) && Array.isArray(second)
    ? isDeepStrictEqual(new Set(first), new Set(second))
    : first === second;
}

/** Only a field whose value changes is protected from later imports. */
async function applyProfileChanges(
  db: Database,
  academyId: string,
  storedProfile: AcademyProfile,
  changes: AcademyProfileChanges,
): Promise<void> {
  const profile = { ...storedProfile, ...changes };
  const editedFields = academyProfileChangesSchema
    .keyof()
    .options.filter((field) => !isSameValue(storedProfile[field], profile[field]));
  if (editedFields.length > 0) await updateAcademyProfile(db, academyId, profile, editedFields);
}

export async function saveProfile(
  context: Context,
  member: AcademyMember,
  { name, ...changes }: AcademyProfileChanges,
) {
  const storedProfile = await beginListingEdit(context, member);
  await requestListingChanges(context, member, { name });
  await applyProfileChanges(context.db, member.academyId, storedProfile, changes);
  await refreshSearchIndex(context.db, [member.academyId]);
}

/** Makes the owner the source of all the academy's courses, including the unchanged ones. */
export async function saveCourses(context: Context, member: AcademyMember, changes: CourseChanges) {
  const { db, clock } = context;
  const { accountId, academyId } = member;
  const profile = await beginListingEdit(context, member);
  const storedCourses = await listCourses(db, academyId);
  const { courses } = changes;

  const courseIds = new Set([...storedCourses, ...courses].map(({ id }) => id));
  for (const courseId of changes.deletedCourseIds) courseIds.delete(courseId);
  checkRecordLimit("courseCount", courseIds.size, MAX_COURSE_COUNT);

  await deleteCourses(db, academyId, changes.deletedCourseIds);
  if ((await upsertCourses(db, academyId, courses)) < courses.length) {
    throw new ApiError("notFound", `a course id does not belong to academyId ${academyId}`);
  }
  await setCourseSource(db, academyId, "owner", formatSeoulDate(clock.now()));

  const coverage = updateCoverage(profile, storedCourses, await listCourses(db, academyId));
  await applyProfileChanges(db, academyId, profile, coverage);

  const amountChanges = findAmountChanges(storedCourses, changes);
  if (amountChanges.length > 0) {
    await recordAuditEvent(context, member, {
      action: "tuitionChanged",
      accountId,
      subjectId: academyId,
      subjectName: profile.name,
      details: { amountChanges },
    });
    await enqueueTuitionChanges(context, member, amountChanges);
  }
  await refreshSearchIndex(db, [academyId]);
}

export async function saveInstructor(
  context: Context,
  member: AcademyMember,
  instructor: InstructorEdit,
) {
  const { db } = context;
  await beginListingEdit(context, member);
  if (!(await upsertInstructor(db, member.academyId, instructor))) {
    throw new ApiError("notFound", `instructorId ${instructor.id} belongs to another academy`);
  }
  checkRecordLimit(
    "instructorCount",
    await countInstructors(db, member.academyId),
    MAX_INSTRUCTOR_COUNT,
  );
}

export async function saveClass(context: Context, member: AcademyMember, classEdit: ClassEdit) {
  const { db } = context;
  await beginListingEdit(context, member);
  const otherNames = await listOtherClassNames(db, member.accountId, classEdit.id);
  checkRecordLimit("classCount", otherNames.length + 1, MAX_CLASS_COUNT);
  if (otherNames.includes(classEdit.name)) {
    throw new ApiError("duplicateClassName", `another class has the name ${classEdit.name}`);
  }
  await saveTimetable(context, member.accountId, classEdit);
}
