import { describe, expect, it } from "vitest";
import {
  createAcademyMember,
  createClass,
  createMemberInvite,
} from "../../../../dev/factories/academyMembers.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { listAuditEvents } from "../../../../test/auditEvents.ts";
import { listNotifiedUserIds } from "../../../../test/storedNotifications.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { enqueueNotification } from "../../notifications/enqueueNotification.ts";

const api = setUpTestApi();

async function createStaff() {
  const { academy, director, owner } = await createAcademyOwner(api);
  const academyClass = await createClass(api, academy.id);
  const membership = { role: "instructor", classIds: [academyClass.id] };
  const instructor = await createAcademyMember(api, academy.id, membership);
  const path = `/academies/${academy.id}`;
  const memberPath = `${path}/members/${instructor.memberId}`;
  const listMembers = async (user = director) => (await api.as(user).get(`${path}/members`)).body;
  const updateInstructor = (changes) =>
    api.as(director).patch(memberPath).send(changes).expect(204);
  return {
    academy,
    academyClass,
    director,
    owner,
    instructor,
    path,
    memberPath,
    listMembers,
    updateInstructor,
  };
}

describe("listMembers", () => {
  it("returns the owner first and marks the caller", async () => {
    const { instructor, listMembers } = await createStaff();

    expect((await listMembers(instructor)).members).toMatchObject([
      { role: "owner", isCurrentUser: false },
      { role: "instructor", isCurrentUser: true },
    ]);
  });

  it("returns unused invites only to the owner", async () => {
    const { academy, instructor, listMembers } = await createStaff();
    const { id } = await createMemberInvite(api, academy.id);

    expect((await listMembers()).invites).toMatchObject([{ id }]);
    expect((await listMembers(instructor)).invites).toEqual([]);
  });
});

describe("updateMember", () => {
  it("replaces an instructor's classes", async () => {
    const { academy, listMembers, updateInstructor } = await createStaff();
    const otherClass = await createClass(api, academy.id, "중2 B반");

    await updateInstructor({ classIds: [otherClass.id] });

    expect((await listMembers()).members[1].classes).toEqual([otherClass]);
  });

  it("keeps the fields that the request omits", async () => {
    const { academyClass, listMembers, updateInstructor } = await createStaff();

    await updateInstructor({ name: "정 선생님" });

    expect((await listMembers()).members[1]).toMatchObject({
      name: "정 선생님",
      role: "instructor",
      classes: [academyClass],
    });
  });

  it("removes the classes of an instructor who becomes a manager", async () => {
    const { listMembers, updateInstructor } = await createStaff();

    await updateInstructor({ role: "manager" });

    expect((await listMembers()).members[1]).toMatchObject({ role: "manager", classes: [] });
  });

  it("notifies the member of a new role", async () => {
    const { instructor, updateInstructor } = await createStaff();

    await updateInstructor({ role: "manager" });

    expect(await listNotifiedUserIds(api, "membershipChange")).toEqual([instructor.id]);
  });

  it.each([
    ["deletes", "a manager becomes an instructor", { role: "manager" }, { role: "instructor" }],
    ["deletes", "an instructor loses a class", { role: "instructor" }, { classIds: [] }],
    ["keeps", "an instructor becomes a manager", { role: "instructor" }, { role: "manager" }],
    ["keeps", "an instructor is renamed", { role: "instructor" }, { name: "정 선생님" }],
  ])(
    "%s notifications about students when %s",
    async (effect, _description, initialFields, changes) => {
      const { owner, academyClass, instructor, updateInstructor } = await createStaff();
      await updateInstructor(initialFields);
      await enqueueNotification(api, {
        kind: "absenceReport",
        recipients: "members",
        accountId: owner.accountId,
        permission: "manageAttendance",
        classIds: [academyClass.id],
        title: { ko: "결석 알림", en: "Reported absence" },
        body: { ko: "김지우", en: "김지우" },
      });

      await updateInstructor(changes);

      const userIds = await listNotifiedUserIds(api, "absenceReport");
      expect(userIds.includes(instructor.id)).toBe(effect === "keeps");
    },
  );

  it("records no event when nothing changes", async () => {
    const { updateInstructor } = await createStaff();

    await updateInstructor({ role: "instructor" });

    expect(await listAuditEvents(api, "memberChanged")).toEqual([]);
  });

  it("rejects a change to the owner", async () => {
    const { director, owner, path } = await createStaff();

    const { body } = await api
      .as(director)
      .patch(`${path}/members/${owner.memberId}`)
      .send({ role: "manager" });

    expect(body.code).toBe("ownerMembershipFixed");
  });
});

describe("removeMember", () => {
  it("ends the member's access", async () => {
    const { director, instructor, path, memberPath } = await createStaff();

    await api.as(director).delete(memberPath).expect(204);

    expect((await api.as(instructor).get(`${path}/roster`)).status).toBe(403);
  });

  it("notifies the removed member", async () => {
    const { director, instructor, memberPath } = await createStaff();

    await api.as(director).delete(memberPath).expect(204);

    expect(await listNotifiedUserIds(api, "membershipChange")).toEqual([instructor.id]);
  });

  it("rejects the removal of the owner", async () => {
    const { director, owner, path } = await createStaff();

    const { body } = await api.as(director).delete(`${path}/members/${owner.memberId}`);

    expect(body.code).toBe("ownerMembershipFixed");
  });
});

describe("leaveAcademy", () => {
  it("notifies the owner, with the academyId that the app opens", async () => {
    const { academy, director, instructor, path } = await createStaff();

    await api.as(instructor).delete(`${path}/membership`).expect(204);

    const { body } = await api.as(director).get("/me/notifications");
    expect(body.items).toMatchObject([{ kind: "staffChange", academyId: academy.id }]);
  });
});
