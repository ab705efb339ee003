import { describe, expect, it } from "vitest";
import { migrateDatabase } from "../../src/db/migrate.ts";
import { searchQuerySchema } from "../../src/features/directory/academies/searchSchemas.ts";
import { searchAcademies } from "../../src/features/directory/academies/service.ts";
import { refreshSearchIndex } from "../../src/features/directory/searchIndex/refreshSearchIndex.ts";
import { dumpTables } from "../dumpTables.ts";
import { runDuringTransaction } from "../runDuringTransaction.ts";
import { createReleaseDatabase, upgradeDatabase } from "./releaseDatabase.ts";

async function refreshAllAcademies(db) {
  const { rows } = await db.query("SELECT id FROM academies");
  await refreshSearchIndex(
    db,
    rows.map((row) => row.id),
  );
}

describe("a database of version 1.0.0", () => {
  const createDatabase = () => createReleaseDatabase("1.0.0", 22);
  const upgrade = async () => upgradeDatabase(await createDatabase());

  it("keeps every row", async () => {
    const { db, tablesBefore } = await upgrade();

    const tablesAfter = await dumpTables(db);

    for (const [tableName, rowsBefore] of Object.entries(tablesBefore)) {
      const expectedRows = rowsBefore.map((row) => expect.objectContaining(JSON.parse(row)));
      expect(tablesAfter[tableName].map((row) => JSON.parse(row))).toEqual(
        expect.arrayContaining(expectedRows),
      );
    }
  });

  it.each([{ max: 150_000 }, { cap: 40 }, { nameQuery: "람" }])(
    "counts its academies in a search for %o",
    async (query) => {
      const { db } = await upgrade();

      const { totalCount } = await searchAcademies(db, searchQuerySchema.parse(query));

      expect(totalCount).toBe(1);
    },
  );

  it("has the search entries and prices that a refresh computes", async () => {
    const { db } = await upgrade();
    const dumpIndex = async () => {
      await db.query(
        "UPDATE search_entries SET name_tokens = ARRAY(SELECT unnest(name_tokens) ORDER BY 1)",
      );
      return dumpTables(db);
    };
    const tablesBefore = await dumpIndex();

    await refreshAllAcademies(db);

    expect(await dumpIndex()).toEqual(tablesBefore);
  });

  it("has totals that return to zero when its academies close", async () => {
    const { db } = await upgrade();

    await db.query("UPDATE academies SET status = 'closed'");
    await refreshAllAcademies(db);

    const { rows } = await db.query(
      `SELECT academy_count FROM price_counts UNION SELECT academy_count FROM capacity_counts
       UNION SELECT academy_count FROM name_token_counts`,
    );
    expect(rows).toEqual([{ academy_count: 0 }]);
  });

  it("counts a save that its server commits during the migration", async () => {
    const { db, databaseUrl } = await createDatabase();

    await runDuringTransaction(
      { db, pool: db },
      (context) => context.db.query("UPDATE search_entries SET capacity = 900"),
      () => migrateDatabase(databaseUrl),
    );

    const { rows } = await db.query("SELECT DISTINCT capacity FROM capacity_counts");
    expect(rows).toEqual([{ capacity: 900 }]);
  });

  it("marks an edited draft that predates the entry's family", async () => {
    const { db } = await upgrade();

    const { rows } = await db.query("SELECT body FROM reports WHERE has_family_changed");

    expect(rows).toEqual([{ body: "이전 가족에게 쓴 리포트" }]);
  });
});
