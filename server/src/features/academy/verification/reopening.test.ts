import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { assignAcademyOwner, closeAccount } from "../../../../dev/factories/academyOwners.ts";
import { createRosterEntry } from "../../../../dev/factories/roster.ts";
import { TEST_TRADE_NAME } from "../../../../dev/standIns/FixedBusinessRegistry.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { createApplicant, STUDY_ROOM } from "../../../../test/verifications.ts";
import { approveVerification } from "./operatorService.ts";
import { listVerifications } from "./queries.ts";

const api = setUpTestApi();

async function createClosedAccount(name = TEST_TRADE_NAME) {
  const { id: academyId } = await createAcademy(api, { name });
  const director = await createApplicant(api);
  const owner = await assignAcademyOwner(api, academyId, director.id);
  await createRosterEntry(api, academyId);
  await closeAccount(api, owner);
  return { academyId, director };
}

async function listRosterEntries(user, academyId) {
  return (await api.as(user).get(`/academies/${academyId}/roster`).expect(200)).body.entries;
}

async function approvePendingVerification(options) {
  const [{ id }] = await listVerifications(api.db, "pending");
  await approveVerification(api, id, options);
}

describe("a verification by the owner of a closed account", () => {
  it("reopens the account with its records", async () => {
    const { academyId, director } = await createClosedAccount();

    await director.submitVerification({ academyId }).expect(204);

    expect(await listRosterEntries(director, academyId)).toHaveLength(1);
  });

  it("reopens the account when the operator approves it", async () => {
    const { academyId, director } = await createClosedAccount("다른이름학원");
    await director.submitVerification({ academyId }).expect(204);

    await approvePendingVerification({ isConfirmed: true });

    expect(await listRosterEntries(director, academyId)).toHaveLength(1);
  });

  it("opens an empty account after 30 days", async () => {
    const { academyId, director } = await createClosedAccount();
    api.clock.advanceTime({ days: 30, seconds: 1 });

    await director.submitVerification({ academyId }).expect(204);

    expect(await listRosterEntries(director, academyId)).toEqual([]);
  });

  it("requires confirmation when it adds a listing", async () => {
    const { academyId, director } = await createClosedAccount();
    await director.submitVerification({ newListing: STUDY_ROOM }).expect(204);

    await expect(approvePendingVerification()).rejects.toThrow(academyId);
  });
});

it("sends another user's verification to the operator while the account can be reopened", async () => {
  const { academyId } = await createClosedAccount();
  const applicant = await createApplicant(api);

  await applicant.submitVerification({ academyId }).expect(204);

  expect(await applicant.listMemberships()).toMatchObject({
    memberships: [],
    verification: { reason: "operatorReview" },
  });
});
