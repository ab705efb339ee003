import { expect, it } from "vitest";
import { migrateDatabase } from "../../src/db/migrate.ts";
import { formatSeoulDate } from "../../src/time/seoulTime.ts";
import { createReleaseDatabase } from "./releaseDatabase.ts";

/** In 1.1.0.sql this entry has had a class on Thursdays since 2026-01-01. */
const ENTRY_ID = "f3e2ff77-3eaf-4dbf-a32b-37951d4530b7";

async function listUpgradedRows(releaseStatements, query) {
  const { db, databaseUrl } = await createReleaseDatabase("1.1.0");
  await db.query(releaseStatements);
  await migrateDatabase(databaseUrl);
  return (await db.query(query)).rows;
}

it("dates a pause from the day on which the weekly schedule became empty", async () => {
  const rows = await listUpgradedRows(
    `UPDATE roster_entries SET status = 'paused' WHERE id = '${ENTRY_ID}';
     INSERT INTO weekly_schedules VALUES ('${ENTRY_ID}', '2026-06-10', '{}');
     DELETE FROM attendance_events;
     DELETE FROM invoices`,
    "SELECT from_date, status FROM roster_status_changes",
  );

  expect(rows).toEqual([{ from_date: "2026-06-10", status: "paused" }]);
});

it("dates a withdrawal that no weekly schedule recorded from the upgrade", async () => {
  const startDate = formatSeoulDate(new Date());
  const rows = await listUpgradedRows(
    `UPDATE roster_entries SET status = 'withdrawn' WHERE id = '${ENTRY_ID}'`,
    "SELECT from_date, status FROM roster_status_changes",
  );

  // The migration reads the database's clock, which can pass midnight.
  const upgradeDate = expect.toBeOneOf([startDate, formatSeoulDate(new Date())]);
  expect(rows).toEqual([{ from_date: upgradeDate, status: "withdrawn" }]);
});

it("starts a membership with the weekly schedule that its class explains", async () => {
  const rows = await listUpgradedRows(
    `UPDATE weekly_schedules SET weekdays = '{1}';
     INSERT INTO weekly_schedules VALUES ('${ENTRY_ID}', '2026-09-01', '{4}')`,
    "SELECT from_date FROM roster_classes WHERE until_date = 'infinity'",
  );

  expect(rows).toEqual([{ from_date: "2026-09-01" }]);
});
