import { describe, expect, it } from "vitest";
import { createAcademy } from "../../../../dev/factories/academies.ts";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createFamily } from "../../../../dev/factories/families.ts";
import { buildNewInquiry } from "../../../../dev/factories/inquiries.ts";
import { createReview } from "../../../../dev/factories/posts.ts";
import { createUser } from "../../../../dev/factories/users.ts";
import { listAuditEvents } from "../../../../test/auditEvents.ts";
import { listPushBodies, listPushes } from "../../../../test/pushes.ts";
import { recreateAccount } from "../../../../test/recreateAccount.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { purgeExpiredRowsJob } from "../retention/purgeJob.ts";
import { suspendUser, unsuspendUser } from "./service.ts";

const api = setUpTestApi();

async function createSuspendedUser() {
  const user = await createUser(api);
  await suspendUser(api, user.email, "광고");
  return user;
}

async function postQuestion(user) {
  const academy = await createAcademy(api);
  return api.as(user).post(`/academies/${academy.id}/questions`).send({ text: "궁금해요." });
}

describe("suspendUser", () => {
  it.each([
    ["questions", { text: "궁금해요." }],
    ["reviews", { rating: 1, text: "별로예요." }],
    ["inquiries", buildNewInquiry()],
    ["listing-reports", { topic: "closed", details: "" }],
  ])("rejects the user's %s", async (resource, input) => {
    const user = await createSuspendedUser();
    const { academy } = await createAcademyOwner(api);

    const { body } = await api.as(user).post(`/academies/${academy.id}/${resource}`).send(input);

    expect(body.code).toBe("userSuspended");
  });

  it("applies to a new account with the same address", async () => {
    const user = await recreateAccount(api, await createSuspendedUser());

    expect((await postQuestion(user)).body.code).toBe("userSuspended");
  });

  it("applies to a new account with the address that the user changed to", async () => {
    const user = { ...(await createSuspendedUser()), email: "changed@example.com" };
    await api.db.query("UPDATE users SET email = $1", [user.email]);

    expect((await postQuestion(await recreateAccount(api, user))).body.code).toBe("userSuspended");
  });

  it("delivers a child's alarm to a suspended guardian", async () => {
    const { parent, student } = await createFamily(api);
    await suspendUser(api, parent.email, "광고");

    await api.as(student).post("/me/alarm-alerts").send({ hasLocationAccess: true }).expect(200);

    expect((await listPushes(api, parent)).map(({ data }) => data.kind)).toContain("alarm");
  });

  it("notifies the user of the reason", async () => {
    const user = await createSuspendedUser();

    expect(await listPushBodies(api, user)).toEqual([expect.stringContaining("사유: 광고")]);
  });

  it("records the action without an address or userId", async () => {
    await createSuspendedUser();

    expect(await listAuditEvents(api, "userSuspended")).toEqual([
      expect.objectContaining({
        actorKind: "operator",
        subjectId: null,
        details: { reason: "광고" },
      }),
    ]);
  });

  it("rejects an unknown address", async () => {
    await expect(suspendUser(api, "nobody@example.com", "광고")).rejects.toThrow("No user");
  });

  it("rejects a suspended user", async () => {
    const { email } = await createSuspendedUser();

    await expect(suspendUser(api, email, "광고")).rejects.toThrow("already suspended");
  });
});

describe("unsuspendUser", () => {
  it("allows a new account with the same address to post", async () => {
    const user = await recreateAccount(api, await createSuspendedUser());

    await unsuspendUser(api, user.email);

    expect((await postQuestion(user)).status).toBe(200);
  });

  it("rejects a user who is not suspended", async () => {
    const { email } = await createUser(api);

    await expect(unsuspendUser(api, email)).rejects.toThrow("is not suspended");
  });
});

it.each([
  [364, 2],
  [366, 0],
])("%i days after the account's deletion, keeps %i mailbox hashes", async (days, expectedCount) => {
  const user = await createSuspendedUser();
  await createReview(api, (await createAcademy(api)).id, { authorId: user.id });
  await api.as(user).delete("/me").expect(204);
  api.clock.advanceTime({ days });

  await purgeExpiredRowsJob.execute({}, api);

  const hashes = await api.db.query(
    "SELECT FROM suspensions UNION ALL SELECT FROM review_mailboxes",
  );
  expect(hashes.rowCount).toBe(expectedCount);
});
