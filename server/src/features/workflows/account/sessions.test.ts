import { describe, expect, it } from "vitest";
import { createMemberInvite } from "../../../../dev/factories/academyMembers.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createChild } from "../../../../dev/factories/families.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { createSession, findSession } from "../../identity/sessions/service.ts";

const api = setUpTestApi();

const listSessions = async (user) => (await api.as(user).get("/me/sessions")).body.items;

async function createUserWithTwoPhones() {
  const user = await createUser(api);
  const token = await createSession(api, user.id);
  const { sessionId } = await findSession(api, token);
  return { user, otherPhone: { token, sessionId } };
}

describe("listSessions", () => {
  it("returns the current phone first, with each phone's name", async () => {
    const { user, otherPhone } = await createUserWithTwoPhones();

    await api.as(otherPhone).put("/me/device-name").send({ deviceName: "Galaxy S25" });

    expect(await listSessions(user)).toMatchObject([
      { isCurrent: true, deviceName: null },
      { isCurrent: false, deviceName: "Galaxy S25" },
    ]);
  });

  it("returns the time of a phone's last request", async () => {
    const { user, otherPhone } = await createUserWithTwoPhones();
    api.clock.advanceTime({ hours: 3 });
    const expectedTime = api.clock.now();
    await api.as(otherPhone).get("/me");
    api.clock.advanceTime({ hours: 3 });

    const [, otherSession] = await listSessions(user);

    expect(new Date(otherSession.lastUsedAt)).toEqual(expectedTime);
  });
});

describe("revokeSession", () => {
  it("signs another phone out", async () => {
    const { user, otherPhone } = await createUserWithTwoPhones();

    await api.as(user).delete(`/me/sessions/${otherPhone.sessionId}`);

    expect((await api.as(otherPhone).get("/me")).body.code).toBe("unauthenticated");
  });

  it.each([
    ["guardian-invite", "/me/guardianships", "invalidGuardianInviteCode"],
    ["pairing-code", "/auth/pair", "invalidPairingCode"],
  ])("revokes a %s that the phone issued", async (issuePath, redeemPath, expectedErrorCode) => {
    const { user, otherPhone } = await createUserWithTwoPhones();
    const child = await createChild(api, user.id);
    const issued = await api.as(otherPhone).post(`/children/${child.id}/${issuePath}`).expect(200);
    const stranger = await createUser(api);

    await api.as(user).delete(`/me/sessions/${otherPhone.sessionId}`);

    const response = await api.as(stranger).post(redeemPath).send({ code: issued.body.code });
    expect(response.body.code).toBe(expectedErrorCode);
  });

  it("revokes an owner's member invite code", async () => {
    const { academy, director } = await createAcademyOwner(api);
    const { sessionId } = await findSession(api, await createSession(api, director.id));
    const { code } = await createMemberInvite(api, academy.id);
    const stranger = await createUser(api);

    await api.as(director).delete(`/me/sessions/${sessionId}`);

    const response = await api.as(stranger).post("/me/memberships").send({ code });
    expect(response.body.code).toBe("invalidMemberInviteCode");
  });

  it("keeps the session of another user", async () => {
    const { otherPhone } = await createUserWithTwoPhones();

    await api.as(await createUser(api)).delete(`/me/sessions/${otherPhone.sessionId}`);

    expect((await api.as(otherPhone).get("/me")).status).toBe(200);
  });
});

describe("a token of a deleted account", () => {
  it("returns accountDeleted for a repeated deletion", async () => {
    const user = await createUser(api);
    await api.as(user).delete("/me").expect(204);

    expect((await api.as(user).delete("/me")).body.code).toBe("accountDeleted");
  });

  it("returns accountDeleted on another phone", async () => {
    const { user, otherPhone } = await createUserWithTwoPhones();
    await api.as(user).delete("/me").expect(204);

    expect((await api.as(otherPhone).get("/me")).body.code).toBe("accountDeleted");
  });
});
