import { expect, it } from "vitest";
import { createReleaseDatabase, upgradeDatabase } from "./releaseDatabase.ts";

it("assigns a distinct attendance number to each entry of a large roster", async () => {
  const database = await createReleaseDatabase("1.1.0");
  await database.db.query(`
    INSERT INTO roster_entries (id, academy_id, name, status, enrolled_on, payment_day, next_invoice_month, created_at)
    SELECT gen_random_uuid(), academy_id, 'Added', 'active', enrolled_on, payment_day, next_invoice_month, created_at
    FROM (SELECT * FROM roster_entries LIMIT 1) AS entry, generate_series(1, 500)`);

  const { db } = await upgradeDatabase(database);

  const { rowCount } = await db.query(
    "SELECT DISTINCT attendance_number FROM roster_entries WHERE name = 'Added'",
  );
  expect(rowCount).toBe(500);
});
