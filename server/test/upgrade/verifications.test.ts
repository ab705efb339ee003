import { expect, it } from "vitest";
import { listVerifications } from "../../src/features/academy/verification/queries.ts";
import { STUDY_ROOM } from "../verifications.ts";
import { createReleaseDatabase, upgradeDatabase } from "./releaseDatabase.ts";

it("converts a pending study room to a new listing of that type", async () => {
  const database = await createReleaseDatabase("1.1.0");
  await database.db.query(
    `INSERT INTO verifications (user_id, study_room, business_no, representative_name, opening_date,
       status, reason, created_at)
     SELECT id, $1::jsonb - 'type', '9999100014', '김예시', '2019-03-04', 'pending', 'operatorReview', now()
     FROM users WHERE role = 'parent' AND id NOT IN (SELECT user_id FROM verifications) LIMIT 1`,
    [STUDY_ROOM],
  );

  const { db } = await upgradeDatabase(database);

  const verifications = await listVerifications(db, "pending");
  expect(verifications.map(({ newListing }) => newListing)).toContainEqual(STUDY_ROOM);
});
