import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { getComparison, saveComparison } from "../../src/features/directory/comparisons/queries.ts";
import { createReleaseDatabase, upgradeDatabase } from "./releaseDatabase.ts";

it.each([0, 4])("adds a null quotedFeeKRW to %i stored entries, in order", async (entryCount) => {
  const database = await createReleaseDatabase("1.0.0");
  const { rows } = await database.db.query("SELECT id FROM users LIMIT 1");
  const entries = Array.from({ length: entryCount }, () => ({
    academyId: randomUUID(),
    courseId: null,
    hours: 12.5,
    coveredHours: 16,
    addedExtras: [{ label: "교재비", amountKRW: 30_000 }],
  }));
  await saveComparison(database.db, rows[0].id, { entries });

  const { db } = await upgradeDatabase(database);

  expect(await getComparison(db, rows[0].id)).toEqual({
    entries: entries.map((entry) => ({ ...entry, quotedFeeKRW: null })),
  });
});
