import { subMonths } from "date-fns";
import { refreshSearchIndex } from "../../src/features/directory/searchIndex/refreshSearchIndex.ts";
import { formatSeoulDate } from "../../src/time/seoulTime.ts";
import { insertRows, type FactoryContext } from "../factories/insertRow.ts";
import { FEATURED_ACADEMIES } from "./directoryFeatured.ts";
import { generateSampleAcademies } from "./directoryGenerator.ts";
import { SAMPLE_NEIGHBORHOODS } from "./directoryNeighborhoods.ts";

/** The academy that the sample director owns. */
export const SAMPLE_ACADEMY_ID = "00000000-0000-4000-8000-000000000001";

/** Index 0 gives SAMPLE_ACADEMY_ID. FEATURED_ACADEMIES have the first indexes. */
export function createAcademyId(index: number): string {
  return String(index).padStart(8, "0") + SAMPLE_ACADEMY_ID.slice(8);
}

/** Spreads the academies over 18 years. The sample academy has been open for nine. */
function getMonthsOpen(index: number): number {
  return (110 + index * 47) % 216;
}

export async function loadSampleDirectory({ db, clock }: FactoryContext): Promise<void> {
  const sourceDate = formatSeoulDate(clock.now());
  const academies = [...FEATURED_ACADEMIES, ...generateSampleAcademies()].map((academy, index) => ({
    ...academy,
    id: createAcademyId(index),
    registrationNumber: String(10_001 + index),
  }));

  // No legal dong code starts with 99.
  const regionRows = SAMPLE_NEIGHBORHOODS.map(({ region, center }, index) => ({
    code: String(9_900_000_000 + index),
    ...region,
    ...center,
  }));
  const academyRows = academies.map(({ courses, instructors, ...academy }, index) => ({
    ...academy,
    sourceId: `SAMPLE-${academy.registrationNumber}`,
    sourceDate,
    openedOn: formatSeoulDate(subMonths(clock.now(), getMonthsOpen(index))),
    instructorCount: academy.type === "academy" ? 2 + (index % 8) : 1,
    ...(courses.length > 0 && { courseSource: "office", courseSourceDate: sourceDate }),
    updatedAt: clock.now(),
  }));
  const courseRows = academies.flatMap(({ id, courses }) =>
    courses.map((course, sortIndex) => ({ ...course, academyId: id, sortIndex })),
  );
  const instructorRows = academies.flatMap(({ id, instructors }) =>
    instructors.map((instructor, sortIndex) => ({ ...instructor, academyId: id, sortIndex })),
  );

  await insertRows(db, "regions", regionRows);
  await insertRows(db, "academies", academyRows);
  await insertRows(db, "courses", courseRows);
  await insertRows(db, "instructors", instructorRows);

  await refreshSearchIndex(
    db,
    academies.map((academy) => academy.id),
  );
}
