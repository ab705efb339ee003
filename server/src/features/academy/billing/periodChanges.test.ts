import { describe, expect, it } from "vitest";
import { createPayment } from "../../../../dev/factories/billing.ts";
import {
  createBilledStudent,
  listStudentInvoices,
  runInvoiceJobOn,
  setDate,
} from "../../../../test/billing.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { editRosterEntry } from "../roster/service.ts";
import { saveStudentFee } from "./feeService.ts";
import { waiveInvoice } from "./itemService.ts";
import { editBillingSettings } from "./settingsService.ts";
import { previewSettlement } from "./settlementService.ts";

const api = setUpTestApi();

const setPeriodKind = ({ owner }, periodKind) => editBillingSettings(api, owner, { periodKind });

async function listPeriods(student) {
  const invoices = await listStudentInvoices(api, student);
  return invoices.map(({ startDate, endDate, amountKRW }) => [startDate, endDate, amountKRW]);
}

/** Returns a student with the invoices of January and February, who pays 310,000 on the 25th. */
async function createFebruaryStudent(periodKind) {
  const student = await createBilledStudent(api, { paymentDay: 25, amountKRW: 310_000 });
  await setPeriodKind(student, periodKind);
  await runInvoiceJobOn(api, "2027-02-01");
  return student;
}

/** Returns a student whose March invoice is 550,000 for 1 March to 24 April. */
async function createTransitionStudent() {
  const student = await createFebruaryStudent("calendarMonth");
  await setPeriodKind(student, "paymentDay");
  await runInvoiceJobOn(api, "2027-03-01");
  return student;
}

describe("a periodKind change in the account's first month", () => {
  it("corrects the issued invoice's period", async () => {
    const student = await createBilledStudent(api, { paymentDay: 31 });
    await setPeriodKind(student, "paymentDay");

    await runInvoiceJobOn(api, "2027-02-01");

    expect(await listPeriods(student)).toEqual([
      ["2027-01-31", "2027-02-27", 300_000],
      ["2027-02-28", "2027-03-30", 300_000],
    ]);
  });

  it("keeps the period of an adjusted invoice", async () => {
    const student = await createBilledStudent(api);
    const [{ id }] = await listStudentInvoices(api, student);
    const waiver = { amountKRW: 10_000, expectedBalanceKRW: 300_000, label: null };
    await waiveInvoice(api, student.owner, id, waiver);

    await setPeriodKind(student, "paymentDay");

    expect(await listPeriods(student)).toEqual([["2027-01-01", "2027-01-31", 290_000]]);
  });
});

describe("a later change", () => {
  it("to periodKind paymentDay bills the days before the payment day", async () => {
    const student = await createTransitionStudent();

    await runInvoiceJobOn(api, "2027-04-01");

    expect((await listPeriods(student)).slice(1)).toEqual([
      ["2027-02-01", "2027-02-28", 310_000],
      ["2027-03-01", "2027-04-24", 550_000],
      ["2027-04-25", "2027-05-24", 310_000],
    ]);
  });

  it("to periodKind calendarMonth omits the days that are already billed", async () => {
    const student = await createFebruaryStudent("paymentDay");
    await setPeriodKind(student, "calendarMonth");

    await runInvoiceJobOn(api, "2027-04-01");

    expect((await listPeriods(student)).slice(1)).toEqual([
      ["2027-02-25", "2027-03-24", 310_000],
      ["2027-03-25", "2027-03-31", 70_000],
      ["2027-04-01", "2027-04-30", 310_000],
    ]);
  });

  it.each([
    [10, "2027-04-09", 160_000],
    [28, "2027-04-27", 340_000],
  ])("to paymentDay %i ends the next period on %s", async (paymentDay, endDate, amountKRW) => {
    const student = await createFebruaryStudent("paymentDay");
    await editRosterEntry(api, student.owner, { id: student.rosterEntry.id, paymentDay });

    await runInvoiceJobOn(api, "2027-03-01");

    expect((await listPeriods(student)).at(-1)).toEqual(["2027-03-25", endDate, amountKRW]);
  });

  it("does not reach a month that the job has missed", async () => {
    const student = await createBilledStudent(api);
    setDate(api, "2027-02-03");

    await setPeriodKind(student, "paymentDay");

    expect((await listPeriods(student)).at(-1)).toEqual(["2027-02-01", "2027-02-28", 300_000]);
  });
});

describe("a transition invoice", () => {
  it("scales each item of a changed fee", async () => {
    const student = await createTransitionStudent();

    await saveStudentFee(api, student.owner, student.rosterEntry.id, {
      fromMonth: "2027-03",
      tuitionKRW: 620_000,
      items: [
        { kind: "extra", label: "차량비", amountKRW: 31_000 },
        { kind: "percentDiscount", label: "형제", percent: 10 },
      ],
    });

    expect((await listStudentInvoices(api, student)).at(-1).items).toMatchObject([
      { kind: "tuition", label: "55/31", amountKRW: 1_100_000 },
      { kind: "extra", amountKRW: 55_000 },
      { kind: "discount", amountKRW: -110_000 },
    ]);
  });

  it("is irregular, so that a family does not take it for the monthly fee", async () => {
    const { parent } = await createTransitionStudent();

    const { body } = await api.as(parent).get("/me/tuition").expect(200);

    expect(body.invoices.slice(-2)).toMatchObject([
      { month: "2027-02", hasOneTimeItems: false },
      { month: "2027-03", hasOneTimeItems: true },
    ]);
  });

  it.each([
    ["2027-03-05", "two thirds of March and all of April", 206_667 + 240_000],
    ["2027-03-25", "all of April", 240_000],
    ["2027-04-03", "two thirds of April", 160_000],
    ["2027-04-20", "nothing", 0],
  ])("refunds a withdrawal from %s with %s", async (fromDate, _description, expectedKRW) => {
    const student = await createTransitionStudent();
    await createPayment(api, student, { month: "2027-03" });
    const change = { rosterEntryId: student.rosterEntry.id, status: "withdrawn", fromDate };

    const { refundKRW } = await previewSettlement(api, student.owner.accountId, change);

    expect(refundKRW).toBe(expectedKRW);
  });
});
