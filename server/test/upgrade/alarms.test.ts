import { expect, it } from "vitest";
import { migrateDatabase } from "../../src/db/migrate.ts";
import { listChildSafetyStatuses } from "../../src/features/family/safety/guardianQueries.ts";
import { createReleaseDatabase } from "./releaseDatabase.ts";

const ALARM_AT = "2027-01-08T07:00:00.000Z";

it("keeps an alarm active that version 1.0.0 stored as a notification", async () => {
  const { db, databaseUrl } = await createReleaseDatabase("1.0.0");
  const { rows } = await db.query(
    `INSERT INTO public.notifications (user_id, kind, title, body, child_id, created_at)
     SELECT user_id, 'alarm', '긴급', '경보음', child_id, $1 FROM public.guardians LIMIT 1
     RETURNING user_id, child_id`,
    [ALARM_AT],
  );

  await migrateDatabase(databaseUrl);

  expect(await listChildSafetyStatuses(db, rows[0].user_id, new Date(ALARM_AT))).toContainEqual(
    expect.objectContaining({ childId: rows[0].child_id, alarmAt: ALARM_AT }),
  );
});
