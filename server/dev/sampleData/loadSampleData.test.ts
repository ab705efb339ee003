import sql from "sql-template-tag";
import { beforeEach, expect, it } from "vitest";
import { queryRows } from "../../src/db/query.ts";
import { listEntryInvoices } from "../../src/features/academy/billing/invoiceQueries.ts";
import { setDate } from "../../test/billing.ts";
import { setUpTestApi } from "../../test/testApi.ts";
import { loadSampleData } from "./loadSampleData.ts";
import { SAMPLE_ROSTER } from "./roster.ts";

const LOAD_TIMEOUT_MS = 120_000;

const api = setUpTestApi();

beforeEach(async () => {
  setDate(api, "2027-01-20");
  await loadSampleData(api);
}, LOAD_TIMEOUT_MS);

async function listEventDates(action) {
  const rows = await queryRows(
    api.db,
    sql`SELECT action, created_at AS "createdAt" FROM audit_events ORDER BY id`,
  );
  return rows.filter((row) => !action || row.action === action).map(({ createdAt }) => createdAt);
}

it("records the changes in order of time", async () => {
  const dates = await listEventDates();

  expect(dates).toEqual(dates.toSorted());
});

it("dates a payment's event on the day of the payment", async () => {
  expect((await listEventDates("paymentRecorded"))[0]).toMatch(/^2026-07-01/);
});

it("leaves the sample family no late invoice after its payment day", async () => {
  const invoices = await listEntryInvoices(api.db, [SAMPLE_ROSTER[0].id]);

  expect(invoices.at(-1)).toMatchObject({ dueOn: "2027-01-15", status: "paid" });
});
