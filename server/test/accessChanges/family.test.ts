import { describe, expect, it } from "vitest";
import { addGuardian, createChild } from "../../dev/factories/families.ts";
import { insertRow } from "../../dev/factories/insertRow.ts";
import { createUser } from "../../dev/factories/users.ts";
import { issuePairingCode } from "../../src/features/family/linking/pairingService.ts";
import { findSession } from "../../src/features/identity/sessions/service.ts";
import { purgeExpiredRowsJob } from "../../src/features/workflows/retention/purgeJob.ts";
import { listPushes } from "../pushes.ts";
import { setUpTestApi } from "../testApi.ts";

const api = setUpTestApi();

async function createEnglishFamily(studentEmail = null) {
  const parent = await createUser(api, { language: "en" });
  const guardian = await createUser(api, { language: "en" });
  const student = await createUser(api, { language: "en", role: "student", email: studentEmail });
  const child = await createChild(api, parent.id, { linkedStudentUserId: student.id });
  await addGuardian(api, child.id, guardian.id);
  return { parent, guardian, student, child };
}

const listPushTitles = async (user) =>
  (await listPushes(api, user)).map(({ title }) => title).toSorted();
const getAccessVersion = async (user) => (await api.as(user).get("/me")).headers["access-version"];

const signStudentOut = ({ student }) => api.as(student).post("/auth/signout").expect(204);
const unpairStudent = ({ guardian, child }) =>
  api.as(guardian).delete(`/children/${child.id}/student`).expect(204);
const removeGuardian = ({ parent, guardian, child }, actor = parent) =>
  api.as(actor).delete(`/children/${child.id}/guardians/${guardian.id}`).expect(204);
const deleteChild = ({ parent, child }) =>
  api.as(parent).delete(`/children/${child.id}`).expect(204);
const deleteAccount = (user) => api.as(user).delete("/me").expect(204);

async function revokeStudentSession({ guardian, student, child }) {
  const { sessionId } = await findSession(api, student.token);
  await api.as(guardian).delete(`/children/${child.id}/student/sessions/${sessionId}`).expect(204);
}

async function expireStudentSession({ student }) {
  await api.db.query("UPDATE sessions SET expires_at = '2020-01-01' WHERE user_id = $1", [
    student.id,
  ]);
  await purgeExpiredRowsJob.execute({}, api);
}

describe("the end of a child's alarms", () => {
  it.each([
    ["the student signs out", signStudentOut, "Phone signed out"],
    ["a guardian signs the phone out", revokeStudentSession, "Phone signed out"],
    ["the session expires", expireStudentSession, "Phone signed out"],
    ["a guardian unpairs the phone", unpairStudent, "Phone unpaired"],
    [
      "the student deletes their account",
      ({ student }) => deleteAccount(student),
      "Phone unpaired",
    ],
  ])("notifies every guardian when %s", async (_title, applyChange, expectedTitle) => {
    const family = await createEnglishFamily();

    await applyChange(family);

    const titles = [await listPushTitles(family.parent), await listPushTitles(family.guardian)];
    expect(titles).toEqual([[expectedTitle], [expectedTitle]]);
  });

  it("notifies the primary guardian when the guardian who paired the phone leaves", async () => {
    const family = await createEnglishFamily();
    const { code } = await issuePairingCode(api, family.child.id, family.guardian.id);
    await api.guest.post("/auth/pair").send({ code }).expect(200);

    await removeGuardian(family, family.guardian);

    expect(await listPushTitles(family.parent)).toContain("Phone signed out");
  });

  it("notifies a guardian who once switched linkChange off", async () => {
    const family = await createEnglishFamily();
    const setting = { userId: family.parent.id, topic: "linkChange", isEnabled: false };
    await insertRow(api.db, "notification_settings", setting);

    await signStudentOut(family);

    expect(await listPushTitles(family.parent)).toEqual(["Phone signed out"]);
  });

  it.each([unpairStudent, deleteChild])(
    "notifies a student with a mail address after $name",
    async (applyChange) => {
      const family = await createEnglishFamily("student@example.com");

      await applyChange(family);

      expect(await listPushTitles(family.student)).toEqual(["Your pairing ended"]);
    },
  );
});

describe("a change of guardians", () => {
  it.each(["parent", "guardian", "student"])("notifies the %s of a removal", async (userName) => {
    const family = await createEnglishFamily();

    await removeGuardian(family);

    expect(await listPushTitles(family[userName])).toEqual(["Guardian removed"]);
  });

  it("sends no notification when guardianId is not a guardian", async () => {
    const family = await createEnglishFamily();

    await removeGuardian({ ...family, guardian: await createUser(api) });
    await api.runJobs();

    expect(api.pushSender.sentPushes).toEqual([]);
  });

  it("notifies the primary guardian when another guardian deletes their account", async () => {
    const { parent, guardian } = await createEnglishFamily();

    await deleteAccount(guardian);

    expect(await listPushTitles(parent)).toEqual(["A guardian left"]);
  });

  it("notifies the guardian who becomes primary", async () => {
    const { parent, guardian } = await createEnglishFamily();

    await deleteAccount(parent);

    expect(await listPushTitles(guardian)).toEqual(["A guardian left", "New primary guardian"]);
  });

  it("notifies the other guardian of a deleted child", async () => {
    const family = await createEnglishFamily();

    await deleteChild(family);

    expect(await listPushTitles(family.guardian)).toEqual(["Child deleted"]);
  });
});

describe("Access-Version", () => {
  it.each([
    ["a removed guardian", removeGuardian, "guardian"],
    ["a guardian of a deleted child", deleteChild, "guardian"],
    ["the student of a deleted child", deleteChild, "student"],
    ["an unpaired student", unpairStudent, "student"],
  ])("increases for %s", async (_title, applyChange, userName) => {
    const family = await createEnglishFamily("student@example.com");

    await applyChange(family);

    expect(await getAccessVersion(family[userName])).toBe("1");
  });

  it("remains the same for a guardian who keeps their access", async () => {
    const family = await createEnglishFamily();

    await removeGuardian(family);

    expect(await getAccessVersion(family.parent)).toBe("0");
  });

  it("is sent with a rejection", async () => {
    const family = await createEnglishFamily();
    await removeGuardian(family);

    const response = await api
      .as(family.guardian)
      .get(`/children/${family.child.id}/links`)
      .expect(403);

    expect(response.headers["access-version"]).toBe("1");
  });
});
