import { describe, expect, it } from "vitest";
import { createAcademyMember, createClass } from "../../../../dev/factories/academyMembers.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createRosterFamily } from "../../../../dev/factories/roster.ts";
import { createVerification } from "../../../../dev/factories/verifications.ts";
import {
  TEST_BUSINESS_NUMBERS,
  TEST_REPRESENTATIVE,
  TEST_TRADE_NAME,
} from "../../../../dev/standIns/FixedBusinessRegistry.ts";
import { listAuditEvents } from "../../../../test/auditEvents.ts";
import { runDuringTransaction } from "../../../../test/runDuringTransaction.ts";
import { listNotifiedUserIds } from "../../../../test/storedNotifications.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { findOpenAccountForUpdate } from "../accounts/queries.ts";
import { removeAcademyMember } from "../members/service.ts";
import { replaceOwner } from "./service.ts";

const api = setUpTestApi();

async function createNamedSuccessor() {
  const family = await createRosterFamily(api, { academy: { name: TEST_TRADE_NAME } });
  const academyId = family.academy.id;
  await createVerification(api, { userId: family.director.id, academyId });
  const classIds = [(await createClass(api, academyId)).id];
  const successor = await createAcademyMember(api, academyId, { role: "instructor", classIds });
  const path = `/academies/${academyId}/ownership-transfer`;
  await api.as(family.director).put(path).send({ memberId: successor.memberId }).expect(204);
  return { ...family, academyId, successor, path };
}

function submitVerification(user, academyId, businessNo = TEST_BUSINESS_NUMBERS.matching) {
  const body = { academyId, businessNo, ...TEST_REPRESENTATIVE };
  return api.as(user).put("/me/verification").send(body).expect(204);
}

async function createCompletedTransfer() {
  const transfer = await createNamedSuccessor();
  await submitVerification(transfer.successor, transfer.academyId);
  return transfer;
}

async function listRoles(user) {
  const { body } = await api.as(user).get("/me/memberships").expect(200);
  return body.memberships.map(({ role }) => role);
}

describe("nameSuccessor", () => {
  it("notifies the successor", async () => {
    const { successor } = await createNamedSuccessor();

    expect(await listNotifiedUserIds(api, "verificationResult")).toEqual([successor.id]);
  });

  it("lists the offer for the successor", async () => {
    const { successor, academyId } = await createNamedSuccessor();

    const { body } = await api.as(successor).get("/me/ownership-offers");

    expect(body.items).toMatchObject([{ academy: { id: academyId }, ownerName: "박원장" }]);
  });

  it("rejects a member of another academy", async () => {
    const { director, path } = await createNamedSuccessor();
    const { academy } = await createAcademyOwner(api);
    const { memberId } = await createAcademyMember(api, academy.id, { role: "manager" });

    const { body } = await api.as(director).put(path).send({ memberId });

    expect(body.code).toBe("notFound");
  });
});

describe("the successor's verification", () => {
  it("replaces the owner", async () => {
    const { director, successor } = await createCompletedTransfer();

    expect([await listRoles(director), await listRoles(successor)]).toEqual([[], ["owner"]]);
  });

  it("keeps the roster, without the former instructor's class limit", async () => {
    const { successor, academyId, rosterEntry } = await createCompletedTransfer();

    const { body } = await api.as(successor).get(`/academies/${academyId}/roster`);

    expect(body.entries).toMatchObject([{ id: rosterEntry.id }]);
  });

  it("notifies the families", async () => {
    const { parent } = await createCompletedTransfer();

    expect(await listNotifiedUserIds(api, "familyLinkChange")).toEqual([parent.id]);
  });

  it("notifies an instructor", async () => {
    const { successor, academyId } = await createNamedSuccessor();
    const instructor = await createAcademyMember(api, academyId, { role: "instructor" });

    await submitVerification(successor, academyId);

    expect(await listNotifiedUserIds(api, "verificationResult")).toContain(instructor.id);
  });

  it("notifies the new owner that the bank account must be added", async () => {
    const { successor } = await createCompletedTransfer();

    const { body } = await api.as(successor).get("/me/notifications");

    expect(body.items.map(({ title }) => title)).toContain("입금 계좌를 등록해 주세요");
  });

  it("records the transfer", async () => {
    await createCompletedTransfer();

    expect(await listAuditEvents(api, "ownershipTransferred")).toMatchObject([
      { subjectName: "이선생", details: { formerOwnerName: "박원장" } },
    ]);
  });

  it("deletes the former owner's business details", async () => {
    const { successor } = await createCompletedTransfer();

    const { rows } = await api.db.query("SELECT user_id, status FROM verifications");
    expect(rows).toEqual([{ user_id: successor.id, status: "verified" }]);
  });

  it("remains pending for a business that does not match the listing", async () => {
    const { director, successor, academyId, path } = await createNamedSuccessor();

    await submitVerification(successor, academyId, TEST_BUSINESS_NUMBERS.unrelated);

    expect((await api.as(director).get(path)).body.successor.isVerificationPending).toBe(true);
  });

  it.each([
    ["the owner cancelled", ({ director, path }) => api.as(director).delete(path).expect(204)],
    [
      "the successor declined",
      ({ successor, academyId }) =>
        api.as(successor).delete(`/me/ownership-offers/${academyId}`).expect(204),
    ],
    [
      "the successor was removed",
      ({ owner, successor }) => removeAcademyMember(api, owner, successor),
    ],
  ])("keeps the owner after %s", async (_description, endTransfer) => {
    const transfer = await createNamedSuccessor();
    await endTransfer(transfer);

    await submitVerification(transfer.successor, transfer.academyId);

    expect(await listRoles(transfer.director)).toEqual(["owner"]);
  });
});

describe("a member who was not named", () => {
  it("does not become the owner by verification", async () => {
    const { academyId } = await createNamedSuccessor();
    const manager = await createAcademyMember(api, academyId, { role: "manager" });

    await submitVerification(manager, academyId);

    expect(await listRoles(manager)).toEqual(["manager"]);
  });

  it("cannot decline the successor's offer", async () => {
    const { director, academyId, path } = await createNamedSuccessor();
    const manager = await createAcademyMember(api, academyId, { role: "manager" });

    await api.as(manager).delete(`/me/ownership-offers/${academyId}`);

    expect((await api.as(director).get(path)).body.successor).not.toBeNull();
  });
});

it.each([
  ["deletes their user", (client) => client.delete("/me").expect(204)],
  ["closes it", (client, academyId) => client.post(`/academies/${academyId}/closing`).expect(403)],
])("keeps the account open when the owner %s during a transfer", async (_description, send) => {
  const { director, successor, academyId } = await createNamedSuccessor();

  await runDuringTransaction(
    api,
    async (context) => {
      const account = await findOpenAccountForUpdate(context.db, academyId);
      await replaceOwner(context, "operator", account, successor.id);
    },
    () => send(api.as(director), academyId),
  );

  expect(await listRoles(successor)).toEqual(["owner"]);
});
