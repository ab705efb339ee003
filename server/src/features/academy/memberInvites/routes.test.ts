import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createClass, createMemberInvite } from "../../../../dev/factories/academyMembers.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { listAuditEvents } from "../../../../test/auditEvents.ts";
import { listNotifiedUserIds } from "../../../../test/storedNotifications.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { CODE_ENTRY_THROTTLE } from "../../identity/codes/singleUseCodes.ts";
import { consumeAllowances } from "../../identity/throttles/service.ts";
import { MEMBER_INVITE_THROTTLE } from "./service.ts";

const api = setUpTestApi();

async function createInvitation(overrides = {}) {
  const { academy, director, owner } = await createAcademyOwner(api);
  const academyClass = await createClass(api, academy.id);
  const fields = { classIds: [academyClass.id], ...overrides };
  const { id, code } = await createMemberInvite(api, academy.id, fields);
  const invitee = await createUser(api, { role: "parent", displayName: "하늘맘" });
  const invitePath = `/academies/${academy.id}/member-invites/${id}`;
  return { academy, academyClass, director, owner, invitee, code, invitePath };
}

const acceptInvite = (user, code) => api.as(user).post("/me/memberships").send({ code });
const previewInvite = (user, code) => api.as(user).post("/me/member-invite-preview").send({ code });
const listMemberships = async (user) =>
  (await api.as(user).get("/me/memberships")).body.memberships;
const exhaustThrottle = (throttle, subject) =>
  consumeAllowances(api, [{ throttle, subject }], throttle.maxUseCount);

describe("acceptMemberInvite", () => {
  it("grants a user in the parent mode the invite's role and classes", async () => {
    const { academyClass, invitee, code } = await createInvitation();

    await acceptInvite(invitee, code).expect(200);

    expect(await listMemberships(invitee)).toMatchObject([
      { role: "instructor", classes: [academyClass] },
    ]);
  });

  it("lists the member under the invite's name", async () => {
    const { academy, director, invitee, code } = await createInvitation();
    await acceptInvite(invitee, code).expect(200);

    const { body } = await api.as(director).get(`/academies/${academy.id}/members`);

    expect(body.members[1]).toMatchObject({ name: "오 선생님", displayName: "하늘맘" });
  });

  it("notifies the owner", async () => {
    const { director, invitee, code } = await createInvitation();

    await acceptInvite(invitee, code).expect(200);

    expect(await listNotifiedUserIds(api, "staffChange")).toEqual([director.id]);
  });

  it("accepts one of two concurrent uses of a code", async () => {
    const { invitee, code } = await createInvitation();
    const users = [invitee, await createUser(api, { role: "director" })];

    const responses = await Promise.all(users.map((user) => acceptInvite(user, code)));

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 422]);
  });

  it("returns the academy again to a retry", async () => {
    const { academy, invitee, code } = await createInvitation();
    await acceptInvite(invitee, code).expect(200);

    expect((await acceptInvite(invitee, code)).body).toEqual({ academyId: academy.id });
  });

  it("rejects a retry after the membership ends", async () => {
    const { academy, invitee, code } = await createInvitation();
    await acceptInvite(invitee, code).expect(200);
    await api.as(invitee).delete(`/academies/${academy.id}/membership`).expect(204);

    expect((await acceptInvite(invitee, code)).body.code).toBe("invalidMemberInviteCode");
  });

  it("keeps the code valid after a member enters it", async () => {
    const { director, invitee, code } = await createInvitation();

    expect((await acceptInvite(director, code)).body.code).toBe("alreadyMember");

    await acceptInvite(invitee, code).expect(200);
  });

  it("ignores a class of another academy", async () => {
    const otherClass = await createClass(api, (await createAcademyOwner(api)).academy.id);
    const { invitee, code } = await createInvitation({ classIds: [otherClass.id] });

    await acceptInvite(invitee, code).expect(200);

    expect(await listMemberships(invitee)).toMatchObject([{ classes: [] }]);
  });

  it.each([
    ["after 7 days", () => api.clock.advanceTime({ days: 7 })],
    ["after it is revoked", ({ director, invitePath }) => api.as(director).delete(invitePath)],
    [
      "after it is replaced",
      ({ director, invitePath }) => api.as(director).post(`${invitePath}/code`),
    ],
    ["after the account is closed", ({ director }) => api.as(director).delete("/me")],
  ])("rejects a code %s", async (_title, invalidateCode) => {
    const invitation = await createInvitation();
    await invalidateCode(invitation);

    const { body } = await acceptInvite(invitation.invitee, invitation.code);

    expect(body.code).toBe("invalidMemberInviteCode");
  });

  it("rejects a valid code after too many attempts", async () => {
    const { invitee, code } = await createInvitation();
    await exhaustThrottle(CODE_ENTRY_THROTTLE, invitee.id);

    expect((await acceptInvite(invitee, code)).status).toBe(429);
  });
});

describe("previewMemberInvite", () => {
  it("returns the academy, role and classes", async () => {
    const { academy, academyClass, invitee, code } = await createInvitation();

    const { body } = await previewInvite(invitee, code);

    expect(body).toMatchObject({
      academyName: academy.name,
      role: "instructor",
      classes: [academyClass],
    });
  });

  it("returns no classes for a manager", async () => {
    const { invitee, code } = await createInvitation({ role: "manager" });

    expect((await previewInvite(invitee, code)).body.classes).toEqual([]);
  });
});

describe("issueMemberInvite", () => {
  it("rejects an invite past the daily limit", async () => {
    const { academy, director, owner } = await createAcademyOwner(api);
    await exhaustThrottle(MEMBER_INVITE_THROTTLE, owner.accountId);

    const path = `/academies/${academy.id}/member-invites`;
    const body = { id: randomUUID(), name: "오 선생님", role: "instructor", classIds: [] };

    expect((await api.as(director).post(path).send(body)).status).toBe(429);
  });
});

it.each([
  ["records a retried invite once", "오 선생님", 1],
  ["records an invite again when its retry changes a field", "최 선생님", 2],
])("%s", async (_description, retriedName, expectedCount) => {
  const { academy, director } = await createAcademyOwner(api);
  const fields = { id: randomUUID(), role: "manager", classIds: [] };

  for (const name of ["오 선생님", retriedName]) {
    await api
      .as(director)
      .post(`/academies/${academy.id}/member-invites`)
      .send({ ...fields, name })
      .expect(200);
    api.clock.advanceTime({ seconds: 20 });
  }

  expect(await listAuditEvents(api, "memberInvited")).toHaveLength(expectedCount);
});
