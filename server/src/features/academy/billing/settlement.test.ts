import { describe, expect, it } from "vitest";
import { createPayment } from "../../../../dev/factories/billing.ts";
import {
  createBilledStudent,
  listStudentInvoices,
  runInvoiceJobOn,
} from "../../../../test/billing.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { changeRosterStatus } from "../roster/statusService.ts";
import { addCharge } from "./itemService.ts";
import { previewEnrollmentDate, previewSettlement } from "./settlementService.ts";

const api = setUpTestApi();

const changeStatus = ({ owner, rosterEntry }, status, fromDate) =>
  changeRosterStatus(api, owner, { rosterEntryId: rosterEntry.id, status, fromDate });
const previewWithdrawal = ({ owner, rosterEntry }, fromDate) =>
  previewSettlement(api, owner.accountId, {
    rosterEntryId: rosterEntry.id,
    status: "withdrawn",
    fromDate,
  });
const listBalances = async (student) =>
  (await listStudentInvoices(api, student)).map(({ balanceKRW }) => balanceKRW);

describe("a withdrawal", () => {
  it.each([
    { amountKRW: 300_000, elapsedCount: 0, fromDate: "2027-01-04", refundKRW: 300_000 },
    { amountKRW: 300_000, elapsedCount: 3, fromDate: "2027-01-08", refundKRW: 200_000 },
    { amountKRW: 300_000, elapsedCount: 4, fromDate: "2027-01-12", refundKRW: 150_000 },
    { amountKRW: 300_000, elapsedCount: 5, fromDate: "2027-01-13", refundKRW: 150_000 },
    { amountKRW: 300_000, elapsedCount: 6, fromDate: "2027-01-15", refundKRW: 0 },
    { amountKRW: 280_000, elapsedCount: 3, fromDate: "2027-01-08", refundKRW: 186_667 },
  ])(
    "refunds $refundKRW of $amountKRW after $elapsedCount of 12 sessions",
    async ({ amountKRW, elapsedCount, fromDate, refundKRW }) => {
      const student = await createBilledStudent(api, { amountKRW });
      await createPayment(api, student);

      expect(await previewWithdrawal(student, fromDate)).toMatchObject({
        refundKRW,
        invoices: [{ working: { elapsedCount, totalCount: 12 } }],
      });
    },
  );

  it("sets the deadline five days after the last active day", async () => {
    const student = await createBilledStudent(api);

    expect((await previewWithdrawal(student, "2027-01-08")).refundDueOn).toBe("2027-01-12");
  });

  it.each([
    [50_000, 50_000],
    [150_000, -50_000],
  ])("after a payment of %i leaves a balance of %i", async (amountKRW, balanceKRW) => {
    const student = await createBilledStudent(api);
    await createPayment(api, student, { amountKRW });

    await changeStatus(student, "withdrawn", "2027-01-08");

    expect(await listBalances(student)).toEqual([balanceKRW]);
  });

  it("credits nothing for a textbook", async () => {
    const student = await createBilledStudent(api);
    const charge = { kind: "charge", month: "2027-01", label: "교재비", amountKRW: 30_000 };
    await addCharge(api, student.owner, { ...charge, rosterEntryIds: [student.rosterEntry.id] });

    await changeStatus(student, "withdrawn", "2027-01-08");

    expect(await listBalances(student)).toEqual([130_000]);
  });

  it.each([300_000, null])(
    "in the past voids the later invoice of amountKRW %s",
    async (amountKRW) => {
      const student = await createBilledStudent(api, { amountKRW });
      await runInvoiceJobOn(api, "2027-02-02");

      await changeStatus(student, "withdrawn", "2027-01-29");

      expect(await listStudentInvoices(api, student)).toMatchObject([
        { amountKRW },
        { status: "void" },
      ]);
    },
  );

  it("in a later month is credited when that month is issued", async () => {
    const student = await createBilledStudent(api);
    await changeStatus(student, "withdrawn", "2027-02-03");

    await runInvoiceJobOn(api, "2027-03-01");

    expect(await listBalances(student)).toEqual([300_000, 100_000]);
  });

  it("is undone by a return from the same date", async () => {
    const student = await createBilledStudent(api);
    await runInvoiceJobOn(api, "2027-02-02");
    await changeStatus(student, "withdrawn", "2027-01-08");

    await changeStatus(student, "active", "2027-01-08");

    expect(await listBalances(student)).toEqual([300_000, 300_000]);
  });

  it("adds no second credit after a pause", async () => {
    const student = await createBilledStudent(api);
    await changeStatus(student, "paused", "2027-01-08");

    await changeStatus(student, "withdrawn", "2027-01-12");

    expect(await listBalances(student)).toEqual([100_000]);
  });
});

describe("a pause", () => {
  it("receives no invoice until the month of the return", async () => {
    const student = await createBilledStudent(api);
    await changeStatus(student, "paused", "2027-02-01");
    await runInvoiceJobOn(api, "2027-04-12");

    await changeStatus(student, "active", "2027-04-12");

    expect(await listStudentInvoices(api, student)).toMatchObject([
      { month: "2027-01" },
      { dueOn: "2027-04-12" },
    ]);
  });

  it("bills the sessions after a return in the same period", async () => {
    const student = await createBilledStudent(api);
    await changeStatus(student, "paused", "2027-01-08");

    await changeStatus(student, "active", "2027-01-25");

    expect(await listBalances(student)).toEqual([175_000]);
  });
});

it.each([
  ["2027-03-02", [{ month: "2027-01", previousKRW: 300_000, amountKRW: 0 }]],
  ["2025-03-02", []],
])("previews the invoices that enrolledOn %s changes", async (enrolledOn, changedInvoices) => {
  const { owner, rosterEntry } = await createBilledStudent(api);
  const change = { rosterEntryId: rosterEntry.id, enrolledOn };

  expect(await previewEnrollmentDate(api, owner.accountId, change)).toMatchObject({
    changedInvoices,
  });
});
