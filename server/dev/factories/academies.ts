import { randomUUID } from "node:crypto";
import pg from "pg";
import { runInTransaction } from "../../src/db/transaction.ts";
import type { AcademyType, GradeBand, Subject } from "../../src/domain/enums.ts";
import { refreshSearchIndex } from "../../src/features/directory/searchIndex/refreshSearchIndex.ts";
import { insertRow, type FactoryContext } from "./insertRow.ts";

export interface CourseFields {
  name: string;
  subjects: Subject[];
  gradeBands: GradeBand[];
  monthlyFeeKRW: number;
  monthlyMinutes: number | null;
  extras: { label: string; amountKRW: number }[];
  isRegular: boolean;
}

export interface AcademyFields {
  id: string;
  sourceId: string | null;
  status: "open" | "closed" | "unpublished";
  name: string;
  type: AcademyType;
  sido: string;
  sigungu: string;
  dong: string | null;
  address: string;
  subjects: Subject[];
  grades: GradeBand[];
  phone?: string;
  capacity?: number;
  introduction?: string;
  lat?: number;
  lng?: number;
  positionPrecision?: "entrance" | "building";
  reviewCount?: number;
  ratingSum?: number;
  courses: Partial<CourseFields>[];
}

const DEFAULT_COURSE: Omit<CourseFields, "subjects"> = {
  name: "중등 수학",
  gradeBands: ["middle"],
  monthlyFeeKRW: 300_000,
  monthlyMinutes: null,
  extras: [],
  isRegular: true,
};

/** Tests create academies concurrently, and the index's locks work only inside a transaction. */
function indexAcademy({ db }: FactoryContext, academyId: string): Promise<void> {
  if (!(db instanceof pg.Pool)) return refreshSearchIndex(db, [academyId]);
  return runInTransaction(db, (transaction) => refreshSearchIndex(transaction, [academyId]));
}

export async function createAcademy(
  context: FactoryContext,
  overrides: Partial<AcademyFields> = {},
) {
  const id = randomUUID();
  const { courses, ...academy }: AcademyFields = {
    id,
    sourceId: `B10-${id}`,
    status: "open",
    name: "바른수학학원",
    type: "academy",
    sido: "서울특별시",
    sigungu: "강남구",
    dong: "대치동",
    address: "서울특별시 강남구 삼성로 100",
    subjects: ["math"],
    grades: [],
    courses: [],
    ...overrides,
  };
  const courseSource = courses.length > 0 ? "neis" : null;
  await insertRow(context.db, "academies", {
    ...academy,
    courseSource,
    updatedAt: context.clock.now(),
  });
  for (const [sortIndex, courseOverrides] of courses.entries()) {
    const course = { ...DEFAULT_COURSE, subjects: academy.subjects, ...courseOverrides };
    const extras = JSON.stringify(course.extras);
    await insertRow(context.db, "courses", { ...course, extras, academyId: academy.id, sortIndex });
  }
  await indexAcademy(context, academy.id);
  return academy;
}
