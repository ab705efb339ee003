import { expect, it } from "vitest";
import { listPostsDueSoon } from "../../src/features/community/moderation/rightsComplaints.ts";
import { createReleaseDatabase, upgradeDatabase } from "./releaseDatabase.ts";

it("lists a post that 1.1.0 hid on a rights complaint as due", async () => {
  const database = await createReleaseDatabase("1.1.0");
  await database.db.query("UPDATE post_reports SET reason = 'falseClaim'");
  await database.db.query("UPDATE posts SET hidden_at = '2027-01-01T00:00:00Z'");

  const { db } = await upgradeDatabase(database);

  expect(await listPostsDueSoon(db, new Date("2027-01-25"))).toMatchObject([
    { decisionDueAt: "2027-01-31T00:00:00.000Z" },
  ]);
});
