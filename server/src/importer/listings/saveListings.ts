import { groupItems } from "../collections.ts";
import type { ImportTransaction } from "../runImport.ts";
import { insertAcademies, listStoredAcademies, updateAcademies } from "./academyQueries.ts";
import { deleteCourses, listStoredCourses, upsertCourses } from "./courseQueries.ts";
import { diffCourses } from "./diffCourses.ts";
import { createOrderedId } from "./createOrderedId.ts";
import type { Listing, StoredCourse } from "./listing.ts";

function planWrite({ academy, courses }: Listing, id: string, storedCourses: StoredCourse[]) {
  const { upsertedCourses, deletedCourseIds } = diffCourses(id, storedCourses, courses);
  const hasCourseChanges = upsertedCourses.length + deletedCourseIds.length > 0;
  return { academy: { id, hasCourseChanges, ...academy }, upsertedCourses, deletedCourseIds };
}

/** Writes the listings that differ from the stored academies, and leaves the others untouched. */
export async function saveListings(
  { db, startedAt, report, writtenAcademyIds }: ImportTransaction,
  listings: Listing[],
): Promise<void> {
  const sourceIds = listings.map(({ academy }) => academy.sourceId);
  const storedAcademies = await listStoredAcademies(db, sourceIds);
  const storedBySourceId = new Map(storedAcademies.map((academy) => [academy.sourceId, academy]));
  const storedIds = storedAcademies.map((academy) => academy.id);
  const coursesByAcademyId = groupItems(
    await listStoredCourses(db, storedIds),
    (course) => course.academyId,
  );

  const writes = listings.map((listing) => {
    const id = storedBySourceId.get(listing.academy.sourceId)?.id ?? createOrderedId();
    return planWrite(listing, id, coursesByAcademyId.get(id) ?? []);
  });
  const academies = writes.map((write) => write.academy);
  const newAcademies = academies.filter(({ sourceId }) => !storedBySourceId.has(sourceId));
  const knownAcademies = academies.filter(({ sourceId }) => storedBySourceId.has(sourceId));

  await insertAcademies(db, newAcademies, startedAt);
  const updatedAcademies = await updateAcademies(db, knownAcademies, startedAt);
  const writtenAcademies = [...newAcademies, ...updatedAcademies];

  const idsWithPublicCourses = new Set(
    writtenAcademies.filter(({ courseSource }) => courseSource !== "owner").map(({ id }) => id),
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
  writtenAcademyIds.push(...writtenAcademies.map(({ id }) => id));

  const closedCount = updatedAcademies.filter(
    ({ sourceId, status }) =>
      status === "closed" && storedBySourceId.get(sourceId)?.status !== "closed",
  ).length;
  report.academies.addedCount += newAcademies.length;
  report.academies.changedCount += updatedAcademies.length - closedCount;
  report.academies.closedCount += closedCount;
}
