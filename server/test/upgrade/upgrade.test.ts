import { describe, expect, it } from "vitest";
import { dumpTables } from "../dumpTables.ts";
import { createReleaseDatabase, upgradeDatabase } from "./releaseDatabase.ts";
import { getUpgradedRow, getUpgradedTableName } from "./schemaChanges.ts";

/** These are rebuilt from the listings, which searchIndex.test.ts checks. */
const SEARCH_INDEX_TABLE =
  /^(academy_prices|search_entries|areas|area_\w+|(name_token|price|capacity)_counts)$/;

/** These become class sessions and marks, which attendance.test.ts checks. */
const WEEKDAY_HISTORY_TABLES = ["weekly_schedules", "excused_absences"];

it.each(["1.0.0", "1.1.0"])("keeps every row of version %s", async (version) => {
  const { db, tablesBefore } = await upgradeDatabase(await createReleaseDatabase(version));

  const tablesAfter = await dumpTables(db);

  for (const [tableName, rowsBefore] of Object.entries(tablesBefore)) {
    if (SEARCH_INDEX_TABLE.test(tableName)) continue;
    if (WEEKDAY_HISTORY_TABLES.includes(tableName)) continue;
    const upgradedRows = rowsBefore.map((row) => getUpgradedRow(tableName, JSON.parse(row)));
    const expectedRows = upgradedRows.map((row) => expect.objectContaining(row));
    expect(tablesAfter[getUpgradedTableName(tableName)].map((row) => JSON.parse(row))).toEqual(
      expect.arrayContaining(expectedRows),
    );
  }
});

describe("a database of version 1.0.0", () => {
  const createDatabase = () => createReleaseDatabase("1.0.0");
  const upgrade = async () => upgradeDatabase(await createDatabase());

  it("marks an edited draft that predates the entry's family", async () => {
    const { db } = await upgrade();

    const { rows } = await db.query("SELECT body FROM reports WHERE has_family_changed");

    expect(rows).toEqual([{ body: "이전 가족에게 쓴 리포트" }]);
  });
});
