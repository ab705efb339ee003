import fc from "fast-check";
import { expect, it } from "vitest";
import { createFamily } from "../../dev/factories/families.ts";
import { createRosterEntry } from "../../dev/factories/roster.ts";
import { listFamilyInvoices } from "../../src/features/academy/billing/readQueries.ts";
import { getBillingMonth } from "../../src/features/academy/billing/readService.ts";
import { editBillingSettings } from "../../src/features/academy/billing/settingsService.ts";
import { exportRecords } from "../../src/features/academy/workbook/service.ts";
import { shiftDate, shiftMonth } from "../../src/time/seoulTime.ts";
import { createBilledStudent, listStudentInvoices, runInvoiceJobOn } from "../billing.ts";
import { readWorkbookRecords } from "../readWorkbookRecords.ts";
import { setUpTestApi } from "../testApi.ts";
import { stepArbitrary } from "./actions.ts";

const api = setUpTestApi();

// From 8 January to 30 December 2027.
const STEP_COUNT = 90;
const STEP_INTERVAL_DAYS = 4;
const TIMEOUT_MS = 120_000;

const sumField = (records, name) => records.reduce((total, record) => total + record[name], 0);
const sumFields = (records, names) => names.map((name) => sumField(records, name));

async function simulateYear(seed, periodKind) {
  const first = await createBilledStudent(api);
  const { owner, academy } = first;
  await editBillingSettings(api, owner, { periodKind });
  const { child } = await createFamily(api);
  const rosterEntry = await createRosterEntry(api, academy.id, {
    name: "이서연",
    childId: child.id,
    paymentDay: 31,
  });
  const students = [first, { owner, child, rosterEntry }].map((student) => ({
    ...student,
    payments: [],
    previewErrorsKRW: [],
  }));

  const steps = fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });
  for (const [
    index,
    {
      action: [, runAction],
      studentIndex,
      percent,
    },
  ] of steps.entries()) {
    await runInvoiceJobOn(api, shiftDate("2027-01-08", index * STEP_INTERVAL_DAYS));
    await runAction(api, students[studentIndex], percent);
  }
  return { owner, students };
}

/** Billed, received, refunded and balance, from the items and the test's own record of payments. */
async function getExpectedSums(student) {
  const items = (await listStudentInvoices(api, student)).flatMap((invoice) => invoice.items);
  const billedKRW = sumField(items, "amountKRW");
  const [receivedKRW, refundedKRW] = ["payment", "refund"].map((kind) =>
    sumField(
      student.payments.filter((payment) => payment.kind === kind),
      "amountKRW",
    ),
  );
  return [billedKRW, receivedKRW, refundedKRW, billedKRW - receivedKRW + refundedKRW];
}

async function getMonthScreenSums({ accountId }) {
  const halfYears = await Promise.all(
    ["2027-06", "2027-12"].map((month) => getBillingMonth(api, accountId, month)),
  );
  const months = halfYears
    .flatMap(({ totals }) => totals)
    .map((month) => ({
      ...month,
      balanceKRW: month.overdueKRW + month.upcomingKRW - month.refundDueKRW,
    }));
  return sumFields(months, ["billedKRW", "receivedKRW", "refundedKRW", "balanceKRW"]);
}

it.each([
  [1, "calendarMonth"],
  [2, "calendarMonth"],
  [3, "paymentDay"],
  [4, "paymentDay"],
])(
  "returns the same sums in every view after the random year of seed %i with periodKind %s",
  async (seed, periodKind) => {
    const { owner, students } = await simulateYear(seed, periodKind);

    const workbook = await readWorkbookRecords(await exportRecords(api, owner, "en"));
    const expectedSums = await Promise.all(students.map(getExpectedSums));

    expect(await getMonthScreenSums(owner)).toEqual(sumFields(expectedSums, [0, 1, 2, 3]));
    for (const [index, { child, rosterEntry, previewErrorsKRW }] of students.entries()) {
      const [, receivedKRW, refundedKRW] = expectedSums[index];
      const listRows = (sheetName) =>
        workbook[sheetName].filter(({ Name }) => Name === rosterEntry.name);
      const familyInvoices = await listFamilyInvoices(api.db, child.id);
      expect({
        family: sumFields(familyInvoices, [
          "amountKRW",
          "receivedKRW",
          "refundedKRW",
          "balanceKRW",
        ]),
        workbook: sumFields(listRows("Invoices"), ["Billed", "Received", "Refunded", "Balance"]),
        incomeKRW: sumField(listRows("Income ledger"), "Amount"),
        previewErrorsKRW: previewErrorsKRW.filter(Boolean),
      }).toEqual({
        family: expectedSums[index],
        workbook: expectedSums[index],
        incomeKRW: receivedKRW - refundedKRW,
        previewErrorsKRW: [],
      });
    }
  },
  TIMEOUT_MS,
);

it(
  "leaves no overlap or gap between the periods of consecutive months in a random year",
  async () => {
    const { students } = await simulateYear(5, "paymentDay");

    for (const student of students) {
      const invoices = await listStudentInvoices(api, student);
      for (const { month, endDate } of invoices) {
        const next = invoices.find((invoice) => invoice.month === shiftMonth(month, 1));
        if (!next) continue;
        expect(next.startDate).toBe(shiftDate(endDate, 1));
      }
    }
  },
  TIMEOUT_MS,
);
