import { expect, it } from "vitest";
import {
  createAcademyMember,
  createClass,
  createMemberInvite,
} from "../../../../dev/factories/academyMembers.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createRosterEntry } from "../../../../dev/factories/roster.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

async function createManagedAcademy() {
  const { academy, director } = await createAcademyOwner(api);
  const manager = await createAcademyMember(api, academy.id, { role: "manager" });
  const path = `/academies/${academy.id}`;

  async function listChanges(user, query = {}, language = "ko") {
    const request = api.as(user).get(`${path}/changes`).query(query);
    return (await request.set("Accept-Language", language).expect(200)).body;
  }
  async function deleteStudent() {
    const entry = await createRosterEntry(api, academy.id, { name: "김지우", amountKRW: 300_000 });
    await api.as(manager).delete(`${path}/roster/${entry.id}`).expect(204);
  }
  const updateManager = (changes) =>
    api.as(director).patch(`${path}/members/${manager.memberId}`).send(changes).expect(204);
  return { academy, director, manager, listChanges, deleteStudent, updateManager };
}

it("names the actor, the student and the amount", async () => {
  const { director, listChanges, deleteStudent } = await createManagedAcademy();

  await deleteStudent();

  expect((await listChanges(director)).items[0]).toMatchObject({
    actorName: "이선생",
    title: "김지우 학생을 삭제했어요",
    detail: expect.stringContaining("300,000원"),
  });
});

it("names an actor as the academy calls them", async () => {
  const { director, listChanges, deleteStudent, updateManager } = await createManagedAcademy();
  await updateManager({ name: "한 실장님" });

  await deleteStudent();

  expect((await listChanges(director)).items[0].actorName).toBe("한 실장님");
});

it("describes a role change in the request's language", async () => {
  const { academy, director, listChanges, updateManager } = await createManagedAcademy();

  await updateManager({ role: "instructor", classIds: [(await createClass(api, academy.id)).id] });

  const { items } = await listChanges(director, {}, "en");
  expect(items[0].detail).toBe("Manager → Instructor (중1 A반)");
});

it("describes only the changed part of a fee", async () => {
  const { academy, manager, listChanges } = await createManagedAcademy();
  const entry = await createRosterEntry(api, academy.id, { amountKRW: 300_000 });

  await api
    .as(manager)
    .patch(`/academies/${academy.id}/roster/${entry.id}`)
    .send({ amountKRW: 320_000 })
    .expect(204);

  expect((await listChanges(manager)).items[0].detail).toBe("300,000원 → 320,000원");
});

it("omits member events for a manager", async () => {
  const { manager, listChanges, deleteStudent } = await createManagedAcademy();

  await deleteStudent();

  expect((await listChanges(manager)).items).toMatchObject([{ category: "students" }]);
});

it("filters by category", async () => {
  const { director, listChanges, deleteStudent } = await createManagedAcademy();

  await deleteStudent();

  expect((await listChanges(director, { category: "students" })).items).toHaveLength(1);
});

it("omits the events of another academy", async () => {
  const { director, listChanges } = await createManagedAcademy();

  await (await createManagedAcademy()).deleteStudent();

  expect((await listChanges(director, { category: "students" })).items).toEqual([]);
});

it("continues from nextCursor with older events", async () => {
  const { academy, director, listChanges } = await createManagedAcademy();
  await createMemberInvite(api, academy.id, { name: "가 선생님" });
  await createMemberInvite(api, academy.id, { name: "나 선생님" });
  const { nextCursor } = await listChanges(director, { limit: 1 });

  const { items } = await listChanges(director, { limit: 1, cursor: nextCursor });

  expect(items).toMatchObject([{ title: "가 선생님을 초대했어요" }]);
});
