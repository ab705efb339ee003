import { expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { searchAcademies } from "../../../../test/directory.ts";
import { dumpTables } from "../../../../test/dumpTables.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import { gradeBandSchema, subjectSchema } from "../../../domain/enums.ts";
import { rebuildSearchIndex, refreshSearchIndex } from "./refreshSearchIndex.ts";

const api = setUpTestApi();
const GANGNAM = { sido: "서울특별시", sigungu: "강남구" };

function updateAndRefresh(academy, statement) {
  return runInTransaction(api.pool, async (db) => {
    await db.query(statement, [academy.id]);
    await refreshSearchIndex(db, [academy.id]);
  });
}

it("changes no row when the academy is unchanged", async () => {
  const academy = await createAcademy(api, {
    lat: 37.5,
    lng: 127.06,
    positionPrecision: "building",
    courses: [{}],
  });
  const tablesBefore = await dumpTables(api.db);

  await refreshSearchIndex(api.db, [academy.id, academy.id]);

  expect(await dumpTables(api.db)).toEqual(tablesBefore);
});

it("removes an academy that closes from the list and its count", async () => {
  const academy = await createAcademy(api);

  await updateAndRefresh(academy, "UPDATE academies SET status = 'closed' WHERE id = $1");

  expect(await searchAcademies(api)).toMatchObject({ items: [], totalCount: 0 });
});

it("keeps the average exact when tuition edits run concurrently", async () => {
  const academies = await Promise.all(
    Array.from({ length: 4 }, () =>
      createAcademy(api, { courses: [{ name: "A" }, { name: "B" }] }),
    ),
  );

  await Promise.all(
    academies.flatMap((academy) => [
      updateAndRefresh(
        academy,
        "UPDATE courses SET monthly_fee_krw = 100000 WHERE academy_id = $1 AND name = 'A'",
      ),
      updateAndRefresh(
        academy,
        "UPDATE courses SET monthly_fee_krw = 200000 WHERE academy_id = $1 AND name = 'B'",
      ),
    ]),
  );

  const { items } = await searchAcademies(api);
  expect(items[0].price.average).toMatchObject({ averageKRW: 100_000, sampleSize: 4 });
});

it("keeps the counts exact when academies swap dongs concurrently", async () => {
  const dongs = ["대치동", "역삼동", "대치동", "역삼동", "대치동"];
  const academies = await Promise.all(dongs.map((dong) => createAcademy(api, { dong })));

  await Promise.all(
    academies.map((academy) =>
      updateAndRefresh(
        academy,
        "UPDATE academies SET dong = CASE dong WHEN '대치동' THEN '역삼동' ELSE '대치동' END WHERE id = $1",
      ),
    ),
  );

  expect((await searchAcademies(api, { ...GANGNAM, dong: "역삼동" })).totalCount).toBe(3);
});

it("indexes an academy that is priced for every subject and grade band", async () => {
  const courses = subjectSchema.options.flatMap((subject, subjectIndex) =>
    gradeBandSchema.options.map((gradeBand, bandIndex) => ({
      subjects: [subject],
      gradeBands: [gradeBand],
      monthlyFeeKRW: 123_457 + subjectIndex * 71_311 + bandIndex * 13_337,
    })),
  );
  const name = String.fromCodePoint(
    ...Array.from({ length: 100 }, (_, index) => 0xac00 + index * 97),
  );
  await createAcademy(api, { name, courses });

  expect(
    (await searchAcademies(api, { subject: "other", grade: "adult", min: 1 })).totalCount,
  ).toBe(1);
});

it("restores every derived row in a rebuild", async () => {
  await createAcademy(api, { courses: [{ monthlyMinutes: 960 }] });
  const tablesBefore = await dumpTables(api.db);
  await api.db.query(
    "TRUNCATE search_entries, academy_prices, areas, area_averages, area_price_ranges",
  );

  await rebuildSearchIndex(api.pool);

  expect(await dumpTables(api.db)).toEqual(tablesBefore);
});

it("removes a deleted course's subject from the averages", async () => {
  const academy = await createAcademy(api, { courses: [{}] });

  await updateAndRefresh(academy, "DELETE FROM courses WHERE academy_id = $1");

  expect((await api.db.query("SELECT * FROM area_averages")).rows).toEqual([]);
});

it("lists an academy whose name has only punctuation", async () => {
  await createAcademy(api, { name: "(...)" });

  expect(await searchAcademies(api)).toMatchObject({ items: [{ name: "(...)" }], totalCount: 1 });
});
