import { describe, expect, it } from "vitest";
import { createScanningFamily, createVisits } from "../../../../dev/factories/attendance.ts";
import { createChild } from "../../../../dev/factories/families.ts";
import { createAssessment, createReportDraft } from "../../../../dev/factories/inbox.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { findReport } from "../reports/readQueries.ts";
import { issueInvoicesJob } from "../billing/jobs.ts";
import { issueRosterInvite } from "./service.ts";

const api = setUpTestApi();

describe.each([
  ["unlinks", ({ child, rosterEntry }) => `/children/${child.id}/roster-links/${rosterEntry.id}`],
  ["deletes", ({ child }) => `/children/${child.id}`],
])("a parent who %s the wrong child and links the sibling", (_name, getDeletionPath) => {
  async function relinkSibling() {
    const family = await createScanningFamily(api);
    const client = api.as(family.parent);
    await createAssessment(api, family);
    await createVisits(api, family.entryKey, ["2027-01-07"]);
    api.clock.advanceTime({ months: 1 });
    await issueInvoicesJob.execute({}, api);

    const sibling = await createChild(api, family.parent.id, { name: "서준" });
    await client.delete(getDeletionPath(family)).expect(204);
    const { code } = await issueRosterInvite(api, { ...family.owner, ...family.entryKey });
    await client.post(`/children/${sibling.id}/roster-links`).send({ code }).expect(204);
    const readItems = async (path) => (await client.get(path).expect(200)).body.items;
    return { ...family, sibling, readItems };
  }

  it("keeps the grades", async () => {
    const { sibling, readItems } = await relinkSibling();

    expect(await readItems(`/children/${sibling.id}/recent-scores`)).toMatchObject([{ score: 87 }]);
  });

  it("keeps the attendance", async () => {
    const { sibling, readItems } = await relinkSibling();

    expect(await readItems(`/children/${sibling.id}/attendance?month=2027-01`)).toMatchObject([
      { days: [{ date: "2027-01-07" }] },
    ]);
  });

  it("keeps the unpaid invoice", async () => {
    const { readItems } = await relinkSibling();

    expect(await readItems("/me/roster-links")).toMatchObject([
      { invoices: [{ month: "2027-01" }, { month: "2027-02" }] },
    ]);
  });

  it("receives the earlier grades in the next report", async () => {
    const family = await relinkSibling();

    const { id: reportId } = await createReportDraft(api, family);

    const { figures } = await findReport(api.db, { ...family.owner, reportId });
    expect(figures.subjects).toMatchObject([{ average: 87 }]);
  });

  it("leaves both links with their dates", async () => {
    await relinkSibling();

    const { rows } = await api.db.query(
      "SELECT linked_at, unlinked_at FROM roster_links ORDER BY id",
    );

    const now = api.clock.now().toISOString();
    expect(rows).toMatchObject([{ unlinked_at: now }, { linked_at: now, unlinked_at: null }]);
  });
});
