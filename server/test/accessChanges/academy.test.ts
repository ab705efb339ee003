import { describe, expect, it } from "vitest";
import { createAcademyMember, createClass } from "../../dev/factories/academyMembers.ts";
import { createAcademyOwner } from "../../dev/factories/academyOwners.ts";
import { addGuardian } from "../../dev/factories/families.ts";
import { createRosterEntry, createRosterFamily } from "../../dev/factories/roster.ts";
import { createUser } from "../../dev/factories/users.ts";
import { listPushes } from "../pushes.ts";
import { setUpTestApi } from "../testApi.ts";

const api = setUpTestApi();

async function createLinkedFamily(rosterEntry = {}) {
  const family = await createRosterFamily(api, { rosterEntry });
  const guardian = await createUser(api);
  await addGuardian(api, family.child.id, guardian.id);
  return { ...family, guardian };
}

const getEntryUrl = ({ academy, rosterEntry }) =>
  `/academies/${academy.id}/roster/${rosterEntry.id}`;
const getAccessVersion = async (user) => (await api.as(user).get("/me")).headers["access-version"];

const editEntry = (family, changes) =>
  api.as(family.director).patch(getEntryUrl(family)).send(changes).expect(204);
const deleteEntry = (family) => api.as(family.director).delete(getEntryUrl(family)).expect(204);
const unlinkAsDirector = (family) =>
  api
    .as(family.director)
    .delete(`${getEntryUrl(family)}/link`)
    .expect(204);
const unlinkAsGuardian = ({ guardian, child, rosterEntry }) =>
  api.as(guardian).delete(`/children/${child.id}/roster-links/${rosterEntry.id}`).expect(204);

/** Returns the pushed titles of both guardians and of the student. */
async function listFamilyTitles({ parent, guardian, student }) {
  const pushes = [];
  for (const user of [parent, guardian, student]) pushes.push(...(await listPushes(api, user)));
  return pushes.map(({ title }) => title);
}

describe.each([
  ["a guardian unlinks the academy", unlinkAsGuardian],
  ["the academy unlinks the child", unlinkAsDirector],
  ["the academy deletes the entry", deleteEntry],
])("when %s", (_title, endLink) => {
  it("notifies every guardian and the student", async () => {
    const family = await createLinkedFamily();

    await endLink(family);

    expect(await listFamilyTitles(family)).toEqual(Array(3).fill("학원 연결이 해제됐어요"));
  });

  it("increases the family's Access-Version", async () => {
    const family = await createLinkedFamily();

    await endLink(family);

    const users = [family.parent, family.guardian, family.student];
    expect(await Promise.all(users.map(getAccessVersion))).toEqual(["1", "1", "1"]);
  });
});

it("notifies every guardian and the student of a new link", async () => {
  const family = await createLinkedFamily({ childId: null });
  const { body: invite } = await api.as(family.director).post(`${getEntryUrl(family)}/invite`);

  await api.as(family.guardian).post(`/children/${family.child.id}/roster-links`).send(invite);

  expect(await listFamilyTitles(family)).toEqual(Array(3).fill("학원이 연결됐어요"));
});

describe("an edit of a roster entry", () => {
  it.each([
    ["active", "paused", "휴원 처리됐어요"],
    ["active", "withdrawn", "퇴원 처리됐어요"],
    ["paused", "active", "다시 재원 중이에요"],
  ])(
    "notifies the family when status changes from %s to %s",
    async (storedStatus, status, expectedTitle) => {
      const family = await createLinkedFamily({ status: storedStatus });

      await editEntry(family, { status });

      expect(await listFamilyTitles(family)).toEqual(Array(3).fill(expectedTitle));
    },
  );

  it("sends no notification when status remains the same", async () => {
    const family = await createLinkedFamily();

    await editEntry(family, { name: "김서준", status: "active" });

    expect(await listFamilyTitles(family)).toEqual([]);
  });
});

describe("an entry in an instructor's class", () => {
  async function createClassEntry() {
    const { director, academy } = await createAcademyOwner(api);
    const classIds = [(await createClass(api, academy.id)).id];
    const rosterEntry = await createRosterEntry(api, academy.id, { classIds });
    const instructor = await createAcademyMember(api, academy.id, { role: "instructor", classIds });
    return { director, academy, rosterEntry, instructor };
  }

  it("increases the instructor's Access-Version when it leaves the class", async () => {
    const student = await createClassEntry();

    await editEntry(student, { classIds: [] });

    expect(await getAccessVersion(student.instructor)).toBe("1");
  });

  it("keeps the fields that an edit omits", async () => {
    const student = await createClassEntry();
    const { grade, enrolledOn, amountKRW, classIds } = student.rosterEntry;

    await editEntry(student, { name: "김서준" });

    const { body } = await api.as(student.director).get(`/academies/${student.academy.id}/roster`);
    expect(body.entries).toMatchObject([
      { name: "김서준", grade, enrolledOn, amountKRW, classIds },
    ]);
  });
});
