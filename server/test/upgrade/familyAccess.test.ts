import { randomBytes, randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { insertRow } from "../../dev/factories/insertRow.ts";
import { createEmptyReleaseDatabase, upgradeDatabase } from "./releaseDatabase.ts";

const createdAt = "2027-01-01T00:00:00Z";
const expiresAt = "2027-06-30T00:00:00Z";

async function createReleaseFamily() {
  const database = await createEmptyReleaseDatabase("1.1.0");
  const { db } = database;
  async function insertUser(role) {
    const id = randomUUID();
    const email = `${id}@example.com`;
    await insertRow(db, "users", { id, email, role, displayName: role, language: "ko", createdAt });
    return id;
  }
  const parentId = await insertUser("parent");
  const guardianId = await insertUser("parent");
  const studentId = await insertUser("student");
  const childId = randomUUID();
  await insertRow(db, "children", {
    id: childId,
    parentId,
    name: "민준",
    grade: "middle1",
    linkedStudentUserId: studentId,
    createdAt,
  });
  for (const userId of [parentId, guardianId]) {
    await insertRow(db, "guardians", { childId, userId, createdAt });
  }
  return { database, parentId, guardianId, studentId, childId };
}

describe("a family of version 1.1.0", () => {
  it("revokes only the student's earlier session", async () => {
    const { database, parentId, studentId } = await createReleaseFamily();
    const sessions = [studentId, studentId, parentId, parentId].map((userId, index) => ({
      id: randomUUID(),
      userId,
      tokenHash: randomBytes(32),
      createdAt: `2027-01-0${index + 1}T00:00:00Z`,
      expiresAt,
    }));
    for (const session of sessions) await insertRow(database.db, "sessions", session);

    const { db } = await upgradeDatabase(database);

    const { rows } = await db.query("SELECT id FROM sessions ORDER BY created_at");
    expect(rows).toEqual(sessions.slice(1).map(({ id }) => ({ id })));
  });

  it.each([
    { email: null, expectedName: "민준" },
    { email: "student@example.com", expectedName: "student" },
  ])("names a student with email $email $expectedName", async ({ email, expectedName }) => {
    const { database, studentId } = await createReleaseFamily();
    await database.db.query("UPDATE users SET email = $1 WHERE id = $2", [email, studentId]);

    const { db } = await upgradeDatabase(database);

    const { rows } = await db.query("SELECT display_name FROM users WHERE id = $1", [studentId]);
    expect(rows).toEqual([{ display_name: expectedName }]);
  });

  it("keeps only the primary guardian's invite", async () => {
    const { database, parentId, guardianId, childId } = await createReleaseFamily();
    for (const issuedByUserId of [parentId, guardianId]) {
      const invite = { childId, issuedByUserId, kind: "guardianInvite", expiresAt };
      await insertRow(database.db, "link_codes", { ...invite, codeHash: randomBytes(32) });
    }

    const { db } = await upgradeDatabase(database);

    const { rows } = await db.query("SELECT issued_by_user_id FROM link_codes");
    expect(rows).toEqual([{ issued_by_user_id: parentId }]);
  });
});
