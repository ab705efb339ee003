import { describe, expect, it } from "vitest";
import {
  createChild,
  createFamily,
  createTwoGuardianFamily,
} from "../../../../dev/factories/families.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { runDuringTransaction } from "../../../../test/runDuringTransaction.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { MAX_CHILD_COUNT } from "../children/service.ts";
import { removeDeletedGuardian } from "./guardianService.ts";
import { issuePairingCode } from "./pairingService.ts";

const api = setUpTestApi();

const issueInvite = async (user, child) =>
  (await api.as(user).post(`/children/${child.id}/guardian-invite`).expect(200)).body.code;
const acceptInvite = (user, code) => api.as(user).post("/me/guardianships").send({ code });
const removeGuardian = (actor, child, guardian) =>
  api.as(actor).delete(`/children/${child.id}/guardians/${guardian.id}`);

async function createInvitation() {
  const family = await createFamily(api);
  const invitee = await createUser(api, { displayName: "이바다" });
  return { ...family, invitee, code: await issueInvite(family.parent, family.child) };
}

async function pairPhone(issuer, child) {
  const { code } = await issuePairingCode(api, child.id, issuer.id);
  return (await api.guest.post("/auth/pair").send({ code }).expect(200)).body;
}

describe("a guardian invite", () => {
  it("adds a guardian who is not primary", async () => {
    const { parent, child, invitee, code } = await createInvitation();

    await acceptInvite(invitee, code);

    const { body: links } = await api.as(invitee).get(`/children/${child.id}/links`);
    expect(links.guardians).toMatchObject([
      { id: parent.id, isPrimary: true },
      { id: invitee.id, isPrimary: false },
    ]);
  });

  it("notifies its issuer when it is used", async () => {
    const { parent, invitee, code } = await createInvitation();

    await acceptInvite(invitee, code);
    await api.runJobs();

    expect(api.pushSender.listPushes(parent.id)).toMatchObject([
      { body: "이바다 님이 민준 학생의 보호자가 되었어요." },
    ]);
  });

  it("is rejected for a guardian who is not primary", async () => {
    const { child, guardian } = await createTwoGuardianFamily(api);

    const response = await api.as(guardian).post(`/children/${child.id}/guardian-invite`);

    expect(response.body.code).toBe("primaryGuardianRequired");
  });

  it("is valid for one use", async () => {
    const { invitee, code } = await createInvitation();
    await acceptInvite(invitee, code);

    expect((await acceptInvite(await createUser(api), code)).body.code).toBe(
      "invalidGuardianInviteCode",
    );
  });

  it("returns the child when the same user repeats the acceptance", async () => {
    const { child, invitee, code } = await createInvitation();
    await acceptInvite(invitee, code);

    expect((await acceptInvite(invitee, code)).body).toMatchObject({ childId: child.id });
  });

  it("rejects the code of a guardian who was removed since accepting it", async () => {
    const { parent, child, invitee, code } = await createInvitation();
    await acceptInvite(invitee, code);
    await removeGuardian(parent, child, invitee);

    expect((await acceptInvite(invitee, code)).body.code).toBe("invalidGuardianInviteCode");
  });

  it("expires after 24 hours", async () => {
    const { invitee, code } = await createInvitation();
    api.clock.advanceTime({ hours: 24 });

    expect((await acceptInvite(invitee, code)).body.code).toBe("invalidGuardianInviteCode");
  });

  it("can be revoked", async () => {
    const { parent, child, invitee, code } = await createInvitation();

    await api.as(parent).delete(`/children/${child.id}/guardian-invite`);

    expect((await acceptInvite(invitee, code)).body.code).toBe("invalidGuardianInviteCode");
  });

  it("remains valid after its issuer enters it", async () => {
    const { parent, invitee, code } = await createInvitation();
    await acceptInvite(parent, code).expect(422);

    expect((await acceptInvite(invitee, code)).status).toBe(200);
  });

  it("does not work as a pairing code", async () => {
    const { code } = await createInvitation();

    expect((await api.guest.post("/auth/pair").send({ code })).body.code).toBe(
      "invalidPairingCode",
    );
  });

  it("is rejected for a guardian of MAX_CHILD_COUNT children", async () => {
    const { invitee, code } = await createInvitation();
    await Promise.all(Array.from({ length: MAX_CHILD_COUNT }, () => createChild(api, invitee.id)));

    expect((await acceptInvite(invitee, code)).body.code).toBe("tooManyChildren");
  });
});

describe("removing a guardian", () => {
  it.each(["parent", "guardian"])(
    "ends their reads at the request of the %s",
    async (actorName) => {
      const family = await createTwoGuardianFamily(api);
      const { child, guardian } = family;

      await removeGuardian(family[actorName], child, guardian);

      expect((await api.as(guardian).get(`/children/${child.id}/links`)).status).toBe(403);
    },
  );

  it("is rejected when an invited guardian names another user", async () => {
    const { parent, child, guardian } = await createTwoGuardianFamily(api);

    expect((await removeGuardian(guardian, child, parent)).status).toBe(403);
  });

  it("is rejected for the primary guardian", async () => {
    const { parent, child } = await createTwoGuardianFamily(api);

    expect((await removeGuardian(parent, child, parent)).body.code).toBe(
      "primaryGuardianNotRemovable",
    );
  });

  it("revokes their codes", async () => {
    const { parent, child, guardian } = await createTwoGuardianFamily(api);
    const { code } = await issuePairingCode(api, child.id, guardian.id);

    await removeGuardian(parent, child, guardian);

    expect((await api.guest.post("/auth/pair").send({ code })).body.code).toBe(
      "invalidPairingCode",
    );
  });

  it.each(["pairing-code", "guardian-invite"])(
    "rejects their concurrent request for a %s",
    async (resourceName) => {
      const { child, guardian } = await createTwoGuardianFamily(api);

      const response = await runDuringTransaction(
        api,
        (context) => removeDeletedGuardian(context, child.id, guardian.id),
        () => api.as(guardian).post(`/children/${child.id}/${resourceName}`),
      );

      expect(response.status).toBe(403);
    },
  );

  it.each([
    ["guardian", 401],
    ["parent", 200],
  ])("for a session that the %s issued, returns %i", async (issuerName, expectedStatus) => {
    const family = await createTwoGuardianFamily(api);
    const session = await pairPhone(family[issuerName], family.child);

    await removeGuardian(family.parent, family.child, family.guardian);

    expect((await api.as(session).get("/me")).status).toBe(expectedStatus);
  });

  it("unpairs a mail account that they paired", async () => {
    const { parent, child, guardian } = await createTwoGuardianFamily(api);
    const student = await createUser(api, { role: "student" });
    const { code } = await issuePairingCode(api, child.id, guardian.id);
    await api.as(student).post("/me/pairing").send({ code }).expect(204);

    await removeGuardian(parent, child, guardian);

    expect((await api.as(student).get("/me")).body.guardians).toEqual([]);
  });

  it("deletes their notifications about the child", async () => {
    const { parent, child, guardian } = await createTwoGuardianFamily(api);
    await pairPhone(parent, child);

    await removeGuardian(parent, child, guardian);

    const { body } = await api.as(guardian).get("/me/notifications");
    expect(body.items).toMatchObject([{ kind: "ownLinkChange", childId: null }]);
  });
});
