import { subDays } from "date-fns";
import sql from "sql-template-tag";
import { queryRows } from "../../src/db/query.ts";
import { saveComparison } from "../../src/features/directory/comparisons/queries.ts";
import { upsertFavorite } from "../../src/features/directory/favorites/queries.ts";
import { upsertNote } from "../../src/features/directory/notes/queries.ts";
import type { FactoryContext } from "../factories/insertRow.ts";
import { SAMPLE_USERS } from "./accounts.ts";
import { createAcademyId, SAMPLE_ACADEMY_ID } from "./directory.ts";

const SAMPLE_NOTES = [
  "시험 4주 전부터 내신 대비. 형제 할인 물어보기",
  "레벨 테스트는 토요일 오전 11시. 차량은 아파트 정문까지 와요.",
];

/** The sample parent saved the sample academy and three priced ones in their neighborhood. */
export async function loadSampleFavorites({ db, clock }: FactoryContext): Promise<void> {
  const { parent } = SAMPLE_USERS;
  const academies = await queryRows<{ id: string }>(
    db,
    sql`
      SELECT id FROM academies WHERE dong = ${parent.dong} AND course_source IS NOT NULL
      ORDER BY id <> ${SAMPLE_ACADEMY_ID}, md5(name) LIMIT 4`,
  );
  for (const [index, academy] of academies.entries()) {
    const favorite = { academyId: academy.id, priceSelection: {} };
    const savedAt = subDays(clock.now(), index);
    await upsertFavorite(db, parent.id, favorite, savedAt);
    const note = SAMPLE_NOTES[index];
    if (note) await upsertNote(db, { userId: parent.id, academyId: academy.id }, note, savedAt);
  }
}

/** The sample parent compares the featured academies. The third lists no fee, and quoted one. */
export async function loadSampleComparison({ db }: FactoryContext): Promise<void> {
  const unedited = {
    courseId: null,
    hours: null,
    coveredHours: null,
    quotedFeeKRW: null,
    addedExtras: [],
  };
  await saveComparison(db, SAMPLE_USERS.parent.id, {
    entries: [
      { ...unedited, academyId: createAcademyId(0) },
      { ...unedited, academyId: createAcademyId(1) },
      { ...unedited, academyId: createAcademyId(2), quotedFeeKRW: 350_000, coveredHours: 18 },
    ],
  });
}
