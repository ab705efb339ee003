import { groupItems } from "../../collections.ts";
import { updateCoverage } from "../../domain/courseCoverage.ts";
import type { ImportTransaction } from "../runImport.ts";
import { updateAcademies, type StoredAcademy } from "./academyQueries.ts";
import { deleteCourses, listStoredCourses, upsertCourses } from "./courseQueries.ts";
import { diffCourses } from "./diffCourses.ts";
import type { Listing, StoredCourse } from "./listing.ts";

interface ListingUpdate extends Listing {
  stored: StoredAcademy;
}

function isEditedSource(courseSource: string | null): boolean {
  return courseSource === "owner" || courseSource === "operator";
}

function planWrite(
  { stored: { id, courseSource }, academy, courses }: ListingUpdate,
  storedCourses: StoredCourse[],
) {
  const { upsertedCourses, deletedCourseIds } = diffCourses(id, storedCourses, courses);
  const hasCourseChanges = upsertedCourses.length + deletedCourseIds.length > 0;
  // Public data must not restore the subject of a course that the owner has deleted.
  const coverage = isEditedSource(courseSource)
    ? updateCoverage(academy, courses, storedCourses)
    : {};
  return {
    academy: { id, hasCourseChanges, ...academy, ...coverage },
    upsertedCourses,
    deletedCourseIds,
  };
}

/** Writes the listings that differ from their stored academies, and leaves the others untouched. */
export async function updateListings(
  { db, startedAt, report, changedAcademyIds }: ImportTransaction,
  updates: ListingUpdate[],
): Promise<void> {
  const storedById = new Map(updates.map(({ stored }) => [stored.id, stored]));
  const storedCourses = await listStoredCourses(db, [...storedById.keys()]);
  const coursesByAcademyId = groupItems(storedCourses, (course) => course.academyId);
  const writes = updates.map((update) =>
    planWrite(update, coursesByAcademyId.get(update.stored.id) ?? []),
  );

  const academies = writes.map((write) => write.academy);
  const updatedAcademies = await updateAcademies(db, academies, startedAt);
  const idsWithPublicCourses = new Set(
    updatedAcademies
      .filter(({ courseSource }) => !isEditedSource(courseSource))
      .map(({ id }) => id),
  );
  const courseWrites = writes.filter(({ academy }) => idsWithPublicCourses.has(academy.id));
  await deleteCourses(
    db,
    courseWrites.flatMap((write) => write.deletedCourseIds),
  );
  await upsertCourses(
    db,
    courseWrites.flatMap((write) => write.upsertedCourses),
  );
  changedAcademyIds.push(...updatedAcademies.map(({ id }) => id));

  const closedCount = updatedAcademies.filter(
    ({ id, status }) => status === "closed" && storedById.get(id)?.status !== "closed",
  ).length;
  report.academies.changedCount += updatedAcademies.length - closedCount;
  report.academies.closedCount += closedCount;
}
