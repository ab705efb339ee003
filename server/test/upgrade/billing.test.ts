import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { insertRow, insertRows } from "../../dev/factories/insertRow.ts";
import { listEntryInvoices } from "../../src/features/academy/billing/invoiceQueries.ts";
import { issueDueInvoices } from "../../src/features/academy/billing/issueService.ts";
import { systemClock } from "../../src/time/clock.ts";
import { formatSeoulMonth, shiftMonth } from "../../src/time/seoulTime.ts";
import { createReleaseDatabase, upgradeDatabase } from "./releaseDatabase.ts";
import { createUpgradedApi } from "./upgradedApi.ts";

const ACADEMY_ID = "00000000-0000-4000-8000-000000000001";
const CHILD_ID = "61bc39de-8160-4e6f-b977-30739ef31366";

// The migration reads the database's clock.
const getMonth = (offset) => shiftMonth(formatSeoulMonth(new Date()), offset);
const buildInvoice = (offset, status, amountKRW) => ({
  dueOn: `${getMonth(offset)}-10`,
  status,
  amountKRW,
});

const STORED_INVOICES = [
  buildInvoice(-7, "paid", 280_000),
  buildInvoice(-6, "waived", 280_000),
  buildInvoice(-5, "unpaid", 290_000),
  buildInvoice(-4, "paid", null),
  buildInvoice(-3, "waived", null),
  buildInvoice(-2, "unpaid", null),
];

/** Upgrades an entry whose last two months were only computed, and then runs the job's step. */
async function upgradeEntry(fields) {
  const database = await createReleaseDatabase("1.1.0");
  const id = randomUUID();
  await insertRow(database.db, "roster_entries", {
    id,
    academyId: ACADEMY_ID,
    name: "정이월",
    enrolledOn: "2025-01-01",
    paymentDay: 10,
    nextInvoiceMonth: `${getMonth(-1)}-01`,
    createdAt: "2025-01-01",
    ...fields,
  });
  const rows = STORED_INVOICES.map((invoice) => ({
    ...invoice,
    rosterEntryId: id,
    month: `${invoice.dueOn.slice(0, 7)}-01`,
    settledAt: invoice.status === "unpaid" ? null : invoice.dueOn,
  }));
  await insertRows(database.db, "invoices", rows);

  const { db } = await upgradeDatabase(database);
  await issueDueInvoices({ db, clock: systemClock }, [id]);
  const invoices = await listEntryInvoices(db, [id]);
  return invoices.map(({ dueOn, status, items }) => ({
    dueOn,
    status,
    amountKRW: items[0].amountKRW,
  }));
}

it.each([300_000, null])(
  "keeps the stored and the computed months of amountKRW %s",
  async (amountKRW) => {
    expect(await upgradeEntry({ status: "active", amountKRW })).toEqual([
      ...STORED_INVOICES,
      buildInvoice(-1, "unpaid", amountKRW),
      buildInvoice(0, "unpaid", amountKRW),
    ]);
  },
);

it.each([
  { status: "paused", amountKRW: 300_000 },
  { status: "active", amountKRW: 0 },
])("adds no month for %j", async (fields) => {
  expect(await upgradeEntry(fields)).toEqual(STORED_INVOICES);
});

it("issues the family a receipt for a paid month, with an unknown method", async () => {
  const client = (await createUpgradedApi()).as("parent");
  const { body: list } = await client.get(`/children/${CHILD_ID}/invoices`).expect(200);

  const { body } = await client.get(`/children/${CHILD_ID}/invoices/${list.items.at(-1).id}`);

  expect(body.payments).toMatchObject([
    { amountKRW: 300_000, paidOn: "2027-01-07", method: null, receipt: { number: 1 } },
  ]);
});
