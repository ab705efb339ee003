import { describe, expect, it } from "vitest";
import { createEmptyReleaseDatabase, upgradeDatabase } from "./releaseDatabase.ts";

describe("public data of release 1.1.0", () => {
  it("keeps the newest position of a building under Incheon's former and current districts", async () => {
    const database = await createEmptyReleaseDatabase("1.1.0");
    await database.db.query(`
      INSERT INTO building_positions VALUES
        ('인천광역시', '서구|배움로|1', 37.1, 126.6, '2025-01-01'),
        ('인천광역시', '검단구|배움로|1', 37.2, 126.6, '2026-08-01'),
        ('부산광역시', '동구|배움로|1', 35.1, 129.0, '2025-01-01')`);

    const { db } = await upgradeDatabase(database);

    const { rows } = await db.query(
      "SELECT building_key, lat FROM building_positions ORDER BY lat",
    );
    expect(rows).toEqual([
      { building_key: "동구|배움로|1", lat: 35.1 },
      { building_key: "서구|배움로|1", lat: 37.2 },
    ]);
  });
});

describe("an owner's irregular course of release 1.1.0", () => {
  it.each([
    ["초등 수학 정규반 (보강 포함)", true],
    ["겨울 특강 (보강 포함)", false],
    ["초등 수학", false],
  ])("named %s has is_regular %s", async (courseName, expected) => {
    const database = await createEmptyReleaseDatabase("1.1.0");
    await database.db.query(
      `WITH academy AS (
         INSERT INTO academies (name, type, sido, sigungu, address, course_source, updated_at)
         VALUES ('바른수학학원', 'academy', '서울특별시', '강남구', '', 'owner', now()) RETURNING id)
       INSERT INTO courses (academy_id, sort_index, name, monthly_fee_krw, is_regular)
       SELECT id, 0, $1, 200000, false FROM academy`,
      [courseName],
    );

    const { db } = await upgradeDatabase(database);

    const { rows } = await db.query("SELECT is_regular FROM courses");
    expect(rows).toEqual([{ is_regular: expected }]);
  });
});
