import { describe, expect, it } from "vitest";
import { createAcademyOwner } from "../../../../dev/factories/academyOwners.ts";
import { createPayment } from "../../../../dev/factories/billing.ts";
import { createFamily } from "../../../../dev/factories/families.ts";
import { createNotice, createReportDraft } from "../../../../dev/factories/inbox.ts";
import { createRosterEntry, createRosterFamily } from "../../../../dev/factories/roster.ts";
import { runDuringTransaction } from "../../../../test/runDuringTransaction.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { CODE_ENTRY_THROTTLE } from "../../identity/codes/singleUseCodes.ts";

const api = setUpTestApi();

const getEntryUrl = ({ academy, rosterEntry }) =>
  `/academies/${academy.id}/roster/${rosterEntry.id}`;
const issueInvite = async (owner) =>
  (
    await api
      .as(owner.director)
      .post(`${getEntryUrl(owner)}/invite`)
      .expect(200)
  ).body.code;
const previewInvite = (parent, code) =>
  api.as(parent).post("/me/roster-invite-preview").send({ code });
const acceptInvite = ({ parent, child }, code) =>
  api.as(parent).post(`/children/${child.id}/roster-links`).send({ code });
const listLinks = async ({ parent }) =>
  (await api.as(parent).get("/me/roster-links").expect(200)).body.items;
const sendReminder = ({ director, academy, rosterEntry }) =>
  api
    .as(director)
    .post(`/academies/${academy.id}/payment-reminders`)
    .send({ rosterEntryIds: [rosterEntry.id] })
    .expect(200);
const unlinkAsDirector = (family) =>
  api
    .as(family.director)
    .delete(`${getEntryUrl(family)}/link`)
    .expect(204);
const unlinkAsParent = ({ parent, child, rosterEntry }) =>
  api.as(parent).delete(`/children/${child.id}/roster-links/${rosterEntry.id}`).expect(204);

async function listNotificationKinds(user) {
  const { rows } = await api.db.query("SELECT kind FROM notifications WHERE user_id = $1", [
    user.id,
  ]);
  return rows.map(({ kind }) => kind);
}

async function createInvitation() {
  const owner = await createAcademyOwner(api, { name: "바른수학학원", subjects: ["math"] });
  const rosterEntry = await createRosterEntry(api, owner.academy.id);
  const code = await issueInvite({ ...owner, rosterEntry });
  return { ...owner, ...(await createFamily(api)), rosterEntry, code };
}

describe("a roster invite", () => {
  it("shows the academy and the student before linking", async () => {
    const { parent, academy, code } = await createInvitation();

    const { body } = await previewInvite(parent, code);

    expect(body).toEqual({
      academyId: academy.id,
      academyName: "바른수학학원",
      subjects: ["math"],
      studentName: "김민준",
      grade: "middle1",
      amountKRW: 300_000,
    });
  });

  it("links the chosen child", async () => {
    const invitation = await createInvitation();

    await acceptInvite(invitation, invitation.code).expect(204);

    expect(await listLinks(invitation)).toMatchObject([
      { childId: invitation.child.id, rosterEntryId: invitation.rosterEntry.id },
    ]);
  });

  it("notifies the director when it is used", async () => {
    const invitation = await createInvitation();

    await acceptInvite(invitation, invitation.code);

    expect(await listNotificationKinds(invitation.director)).toEqual(["rosterLinkChange"]);
  });

  it("links one of two families that use it concurrently", async () => {
    const invitation = await createInvitation();
    const families = [invitation, await createFamily(api)];

    const responses = await Promise.all(
      families.map((family) => acceptInvite(family, invitation.code)),
    );

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([204, 422]));
  });

  it.each([
    ["14 days", () => api.clock.advanceTime({ days: 14 })],

    ["revocation", (owner) => api.as(owner.director).delete(`${getEntryUrl(owner)}/invite`)],
  ])("is invalid after %s", async (_cause, invalidateCode) => {
    const invitation = await createInvitation();
    await invalidateCode(invitation);

    const { body } = await acceptInvite(invitation, invitation.code);

    expect(body.code).toBe("invalidRosterInviteCode");
  });

  it("is rejected for a child who is already on that roster", async () => {
    const invitation = await createInvitation();
    await createRosterEntry(api, invitation.academy.id, { childId: invitation.child.id });

    const { body } = await acceptInvite(invitation, invitation.code);

    expect(body.code).toBe("childAlreadyOnRoster");
  });

  it("is not issued for a linked entry", async () => {
    const family = await createRosterFamily(api);

    const { body } = await api.as(family.director).post(`${getEntryUrl(family)}/invite`);

    expect(body.code).toBe("rosterEntryAlreadyLinked");
  });

  it("is throttled after repeated wrong codes", async () => {
    const { parent, code } = await createInvitation();
    for (let index = 0; index < CODE_ENTRY_THROTTLE.maxUseCount; index++)
      await previewInvite(parent, "AAAAA-AAAAA");

    const { status } = await previewInvite(parent, code);

    expect(status).toBe(429);
  });
});

describe.each([
  ["director", unlinkAsDirector, "parent", "familyLinkChange"],
  ["parent", unlinkAsParent, "director", "rosterLinkChange"],
])("an unlink by the %s", (_role, unlinkFamily, otherRole, expectedKind) => {
  it("removes the entry from the family's list", async () => {
    const family = await createRosterFamily(api);

    await unlinkFamily(family);

    expect(await listLinks(family)).toEqual([]);
  });

  it("deletes the family's reminders", async () => {
    const family = await createRosterFamily(api);
    await sendReminder(family);

    await unlinkFamily(family);

    expect(await listNotificationKinds(family.parent)).not.toContain("paymentReminder");
  });

  it("deletes the notification of a notice that is sent concurrently", async () => {
    const family = await createRosterFamily(api);

    await runDuringTransaction(
      api,
      (context) => createNotice(context, family),
      () => unlinkFamily(family),
    );

    expect(await listNotificationKinds(family.parent)).not.toContain("notice");
  });

  it("notifies the other side", async () => {
    const family = await createRosterFamily(api);

    await unlinkFamily(family);

    expect(await listNotificationKinds(family[otherRole])).toEqual([expectedKind]);
  });
});

describe("a later link", () => {
  async function linkNewFamily(firstFamily) {
    api.clock.advanceTime({ hours: 1 });
    const newFamily = await createFamily(api);
    await acceptInvite(newFamily, await issueInvite(firstFamily)).expect(204);
    return newFamily;
  }
  const createFamilyInArrears = () =>
    createRosterFamily(api, { rosterEntry: { nextInvoiceMonth: "2026-12-01" } });
  const getReport = ({ director, academy }, { id }) =>
    api.as(director).get(`/academies/${academy.id}/reports/${id}`);
  const payJanuary = (family) => createPayment(api, family);

  it.each([
    ["an unlink", unlinkAsDirector],
    ["an account deletion", ({ parent }) => api.as(parent).delete("/me").expect(204)],
  ])("hides the earlier family's months after %s", async (_cause, endLink) => {
    const firstFamily = await createFamilyInArrears();
    await endLink(firstFamily);

    const newFamily = await linkNewFamily(firstFamily);

    expect(await listLinks(newFamily)).toMatchObject([{ invoices: [{ month: "2027-01" }] }]);
  });

  it("hides the earlier family's payment of this month", async () => {
    const firstFamily = await createRosterFamily(api);
    await payJanuary(firstFamily);
    await unlinkAsDirector(firstFamily);

    const newFamily = await linkNewFamily(firstFamily);

    expect(await listLinks(newFamily)).toMatchObject([{ invoices: [] }]);
  });

  it("receives no reminder of the earlier family's arrears", async () => {
    const firstFamily = await createFamilyInArrears();
    await payJanuary(firstFamily);
    await unlinkAsDirector(firstFamily);
    await linkNewFamily(firstFamily);

    const { body } = await sendReminder(firstFamily);

    expect(body).toMatchObject({ sentCount: 0, skipped: [{ reason: "dueBeforeLink" }] });
  });

  it("deletes an unedited report draft of the earlier family", async () => {
    const firstFamily = await createRosterFamily(api);
    const draft = await createReportDraft(api, firstFamily);
    await unlinkAsDirector(firstFamily);

    await linkNewFamily(firstFamily);

    expect((await getReport(firstFamily, draft)).status).toBe(404);
  });

  it("keeps a report draft when the child is the same", async () => {
    const family = await createRosterFamily(api);
    const draft = await createReportDraft(api, family);
    await unlinkAsParent(family);

    await acceptInvite(family, await issueInvite(family)).expect(204);

    expect((await getReport(family, draft)).status).toBe(200);
  });

  it("restores the history when the child is the same", async () => {
    const family = await createFamilyInArrears();
    await unlinkAsParent(family);

    await acceptInvite(family, await issueInvite(family));

    expect(await listLinks(family)).toMatchObject([
      { invoices: [{ month: "2026-12" }, { month: "2027-01" }] },
    ]);
  });
});
