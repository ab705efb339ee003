import { describe, expect, it } from "vitest";
import { migrateDatabase } from "../../src/db/migrate.ts";
import { listAttendanceMonths } from "../../src/features/academy/attendance/monthService.ts";
import { TestClock } from "../TestClock.ts";
import { createReleaseDatabase } from "./releaseDatabase.ts";

const ACADEMY_ID = "00000000-0000-4000-8000-000000000001";
/** In 1.1.0.sql this entry has had a class on Thursdays from 16:00 since 2026-01-01. */
const ENTRY_ID = "f3e2ff77-3eaf-4dbf-a32b-37951d4530b7";

/** Returns "DD status" for each of the entry's sessions in `month` after the upgrade. */
async function listUpgradedSessions(releaseStatements, month) {
  const { db, databaseUrl } = await createReleaseDatabase("1.1.0");
  await db.query(releaseStatements);
  await migrateDatabase(databaseUrl);
  const [{ days }] = await listAttendanceMonths(
    { db, clock: new TestClock() },
    { rosterEntryIds: [ENTRY_ID] },
    month,
  );
  return days.flatMap((day) =>
    day.classSessions.map(({ date, status }) => `${date.slice(8)} ${status}`),
  );
}

describe("attendance of version 1.1.0", () => {
  it("keeps its events, closures and excuses", async () => {
    const sessions = await listUpgradedSessions(
      `INSERT INTO attendance_events (academy_id, roster_entry_id, kind, at, distance_m, accepted)
         VALUES ('${ACADEMY_ID}', '${ENTRY_ID}', 'in', '2026-11-05 19:30+09', 10, true);
       INSERT INTO closure_days VALUES ('${ACADEMY_ID}', '2026-11-12');
       INSERT INTO excused_absences VALUES ('${ENTRY_ID}', '2026-11-05'), ('${ENTRY_ID}', '2026-11-19')`,
      "2026-11",
    );

    expect(sessions).toEqual(["05 present", "12 closed", "19 excused", "26 absent"]);
  });

  it("has one session for each weekday of its recorded schedules", async () => {
    const sessions = await listUpgradedSessions(
      `INSERT INTO weekly_schedules VALUES ('${ENTRY_ID}', '2026-11-10', '{1}'), ('${ENTRY_ID}', '2026-11-24', '{}')`,
      "2026-11",
    );

    expect(sessions).toEqual(["05 unrecorded", "16 unrecorded", "23 unrecorded"]);
  });

  it("has no session during a pause that ended before the upgrade", async () => {
    const sessions = await listUpgradedSessions(
      `INSERT INTO weekly_schedules VALUES ('${ENTRY_ID}', '2026-11-10', '{}'), ('${ENTRY_ID}', '2026-11-24', '{4}')`,
      "2026-11",
    );

    expect(sessions).toEqual(["05 unrecorded", "26 unrecorded"]);
  });

  it("counts a visit to a class on a public holiday", async () => {
    const sessions = await listUpgradedSessions(
      `INSERT INTO attendance_events (academy_id, roster_entry_id, kind, at, distance_m, accepted)
         VALUES ('${ACADEMY_ID}', '${ENTRY_ID}', 'in', '2026-09-24 16:00+09', 10, true)`,
      "2026-09",
    );

    expect(sessions).toContain("24 present");
  });

  it("has the current weekdays when no schedule was recorded", async () => {
    expect(await listUpgradedSessions("DELETE FROM weekly_schedules", "2026-11")).toHaveLength(4);
  });

  it("keeps an excuse for a day after the upgrade", async () => {
    const sessions = await listUpgradedSessions(
      `INSERT INTO excused_absences VALUES ('${ENTRY_ID}', '2099-01-08')`,
      "2099-01",
    );

    expect(sessions).toContain("08 excused");
  });
});
