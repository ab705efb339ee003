import { describe, expect, it } from "vitest";
import { dumpTables } from "../dumpTables.ts";
import { createReleaseDatabase, upgradeDatabase } from "./releaseDatabase.ts";

/** These are rebuilt from the listings, which searchIndex.test.ts checks. */
const SEARCH_INDEX_TABLE = /^(academy_prices|search_entries|areas|area_\w+|name_token_counts)$/;

describe("a database of version 1.0.0", () => {
  const createDatabase = () => createReleaseDatabase("1.0.0", 22);
  const upgrade = async () => upgradeDatabase(await createDatabase());

  it("keeps every row", async () => {
    const { db, tablesBefore } = await upgrade();

    const tablesAfter = await dumpTables(db);

    for (const [tableName, rowsBefore] of Object.entries(tablesBefore)) {
      if (SEARCH_INDEX_TABLE.test(tableName)) continue;
      const expectedRows = rowsBefore.map((row) => expect.objectContaining(JSON.parse(row)));
      expect(tablesAfter[tableName].map((row) => JSON.parse(row))).toEqual(
        expect.arrayContaining(expectedRows),
      );
    }
  });

  it("marks an edited draft that predates the entry's family", async () => {
    const { db } = await upgrade();

    const { rows } = await db.query("SELECT body FROM reports WHERE has_family_changed");

    expect(rows).toEqual([{ body: "이전 가족에게 쓴 리포트" }]);
  });
});
