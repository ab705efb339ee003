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

async function loadSampleRecords() {
  setDate(api, "2027-01-20");
  await loadSampleData(api);
  return {
    events: await queryRows(
      api.db,
      sql`SELECT action, created_at AS "createdAt" FROM audit_events ORDER BY id`,
    ),
    invoices: await listEntryInvoices(api.db, [SAMPLE_ROSTER[0].id]),
  };
}

let records;

// Loaded once: statistics taken from the emptied tables can make a later load time out.
beforeEach(async () => {
  records ??= await loadSampleRecords();
}, LOAD_TIMEOUT_MS);

it("records the changes in order of time", () => {
  const dates = records.events.map(({ createdAt }) => createdAt);

  expect(dates).toEqual(dates.toSorted());
});

it("dates a payment's event on the day of the payment", () => {
  const event = records.events.find(({ action }) => action === "paymentRecorded");

  expect(event.createdAt).toMatch(/^2026-07-01/);
});

it("leaves the sample family no late invoice after its payment day", () => {
  expect(records.invoices.at(-1)).toMatchObject({ dueOn: "2027-01-15", status: "paid" });
});
