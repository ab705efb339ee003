import { expect, it } from "vitest";
import { closeAccount } from "../../../../dev/factories/academyOwners.ts";
import { createScanningFamily, createVisits } from "../../../../dev/factories/attendance.ts";
import {
  createAssessment,
  createNotice,
  createReportDraft,
} from "../../../../dev/factories/inbox.ts";
import { createInquiry } from "../../../../dev/factories/inquiries.ts";
import { createPayment } from "../../../../dev/factories/billing.ts";
import { dumpTables } from "../../../../test/dumpTables.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { eraseClosedAccountsJob } from "./eraseClosedAccountsJob.ts";

const api = setUpTestApi();

async function createClosedAccount() {
  const family = await createScanningFamily(api);
  await createVisits(api, family.entryKey, ["2027-01-07"]);
  await createNotice(api, family);
  await createAssessment(api, family);
  await createReportDraft(api, family);
  await createInquiry(api, {
    academyId: family.academy.id,
    fromUserId: family.parent.id,
    note: "메모",
  });
  await createPayment(api, family);
  await closeAccount(api, family.owner);
  return family;
}

async function createClosedAccountWithoutFamily() {
  const { parent, child, rosterEntry } = await createClosedAccount();
  await api.as(parent).delete(`/children/${child.id}/roster-links/${rosterEntry.id}`).expect(204);
}

function runJobAfter(duration) {
  api.clock.advanceTime(duration);
  return eraseClosedAccountsJob.execute({}, api);
}

async function countRows(tableName) {
  return (await api.db.query(`SELECT FROM ${tableName}`)).rowCount;
}

it("changes nothing for 30 days", async () => {
  await createClosedAccountWithoutFamily();
  const tablesBefore = await dumpTables(api.db);

  await runJobAfter({ days: 30 });

  expect(await dumpTables(api.db)).toEqual(tablesBefore);
});

it("keeps an open account's drafts", async () => {
  await createClosedAccount();
  await createReportDraft(api, await createScanningFamily(api));

  await runJobAfter({ days: 31 });

  expect(await countRows("reports")).toBe(1);
});

it.each(["notices", "grades", "attendance_events"])(
  "keeps a linked family's %s",
  async (tableName) => {
    await createClosedAccount();

    await runJobAfter({ days: 31 });

    expect(await countRows(tableName)).toBe(1);
  },
);

it.each(["reports", "entrance_codes", "listing_snapshots"])(
  "erases %s that no family received",
  async (tableName) => {
    await createClosedAccount();

    await runJobAfter({ days: 31 });

    expect(await countRows(tableName)).toBe(0);
  },
);

it.each(["notices", "assessments", "attendance_events"])(
  "erases an unlinked student's %s",
  async (tableName) => {
    await createClosedAccountWithoutFamily();

    await runJobAfter({ days: 31 });

    expect(await countRows(tableName)).toBe(0);
  },
);

it("erases the private fields of a retained roster entry", async () => {
  await createClosedAccount();
  const contacts = JSON.stringify([{ relation: "mother", phone: "01000000001" }]);
  await api.db.query("UPDATE roster_entries SET note = '땅콩 알레르기', contacts = $1", [contacts]);

  await runJobAfter({ days: 31 });

  const { rows } = await api.db.query("SELECT note, contacts FROM roster_entries");
  expect(rows).toEqual([{ note: null, contacts: [] }]);
});

it("erases the academy's bank account", async () => {
  const { owner } = await createClosedAccount();
  await api.db.query(
    `INSERT INTO billing_settings (bank_account, account_id) VALUES ($1, $2)
     ON CONFLICT (account_id) DO UPDATE SET bank_account = $1`,
    [
      { bankName: "국민은행", accountNumber: "123456789012", holderName: "박원장" },
      owner.accountId,
    ],
  );

  await runJobAfter({ days: 31 });

  const { rows } = await api.db.query("SELECT bank_account FROM billing_settings");
  expect(rows).toEqual([{ bank_account: null }]);
});

it("keeps a sent inquiry without the academy's note", async () => {
  await createClosedAccount();

  await runJobAfter({ days: 31 });

  expect((await api.db.query("SELECT note FROM inquiries")).rows).toEqual([{ note: "" }]);
});

it.each([
  [1, { years: 5 }],
  [0, { years: 5, days: 1 }],
])("leaves %i ledger rows after %o", async (expectedCount, duration) => {
  await createClosedAccountWithoutFamily();

  await runJobAfter(duration);

  expect(await countRows("invoices")).toBe(expectedCount);
});
