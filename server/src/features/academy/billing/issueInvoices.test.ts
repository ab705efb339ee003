import { describe, expect, it } from "vitest";
import { closeAccount } from "../../../../dev/factories/academyOwners.ts";
import { createPayment } from "../../../../dev/factories/billing.ts";
import {
  createBilledStudent,
  listStudentInvoices,
  runInvoiceJobOn,
  setDate,
} from "../../../../test/billing.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { editRosterEntry } from "../roster/service.ts";
import { changeRosterStatus } from "../roster/statusService.ts";
import { listStudentFees, previewStudentFee, saveStudentFee } from "./feeService.ts";
import { waiveInvoice } from "./itemService.ts";
import { editBillingSettings } from "./settingsService.ts";

const api = setUpTestApi();

const listMonths = async (student) =>
  (await listStudentInvoices(api, student)).map(({ month }) => month);
const listAmounts = async (student) =>
  (await listStudentInvoices(api, student)).map(({ amountKRW }) => amountKRW);
const editEntry = ({ owner, rosterEntry }, changes) =>
  editRosterEntry(api, owner, { id: rosterEntry.id, ...changes });
const saveFee = ({ owner, rosterEntry }, fee) =>
  saveStudentFee(api, owner, rosterEntry.id, { tuitionKRW: 350_000, items: [], ...fee });

describe("the due date", () => {
  it.each([
    [1, "2027-01-01"],
    [31, "2027-01-31"],
    [31, "2027-02-28"],
    [31, "2028-02-29"],
    [29, "2027-02-28"],
  ])("of paymentDay %i is %s", async (paymentDay, dueOn) => {
    setDate(api, dueOn);

    const student = await createBilledStudent(api, { paymentDay });

    expect(await listStudentInvoices(api, student)).toMatchObject([{ dueOn }]);
  });

  it("is not before the enrollment date", async () => {
    const student = await createBilledStudent(api, { enrolledOn: "2027-01-08" });

    expect(await listStudentInvoices(api, student)).toMatchObject([{ dueOn: "2027-01-08" }]);
  });
});

describe("issueInvoicesJob", () => {
  it("issues one invoice when it runs twice at once and again later", async () => {
    const student = await createBilledStudent(api);

    await Promise.all([runInvoiceJobOn(api, "2027-02-01"), runInvoiceJobOn(api, "2027-02-01")]);
    await runInvoiceJobOn(api, "2027-02-02");

    expect(await listAmounts(student)).toEqual([300_000, 300_000]);
  });

  it("issues the same invoice after three missed days, despite an edit during them", async () => {
    const student = await createBilledStudent(api, { paymentDay: 2 });
    setDate(api, "2027-02-03");
    await editEntry(student, { amountKRW: 350_000, paymentDay: 20 });

    await runInvoiceJobOn(api, "2027-02-04");

    expect((await listStudentInvoices(api, student))[1]).toMatchObject({
      amountKRW: 300_000,
      dueOn: "2027-02-02",
    });
  });

  it("issues every missed month", async () => {
    const student = await createBilledStudent(api);

    await runInvoiceJobOn(api, "2027-03-04");

    expect(await listMonths(student)).toEqual(["2027-01", "2027-02", "2027-03"]);
  });

  it("bills from a scheduled return that a periodKind change left outside every period", async () => {
    const student = await createBilledStudent(api, { paymentDay: 25, amountKRW: 310_000 });
    const { owner, rosterEntry } = student;
    const changeStatus = (status, fromDate) =>
      changeRosterStatus(api, owner, { rosterEntryId: rosterEntry.id, status, fromDate });
    await changeStatus("paused", "2027-02-01");
    await changeStatus("active", "2027-03-10");
    await runInvoiceJobOn(api, "2027-02-01");
    await editBillingSettings(api, owner, { periodKind: "paymentDay" });

    await runInvoiceJobOn(api, "2027-03-01");

    expect((await listStudentInvoices(api, student)).at(-1)).toMatchObject({
      startDate: "2027-03-10",
      endDate: "2027-04-24",
      amountKRW: 460_000,
    });
  });

  it("skips a closed account", async () => {
    const student = await createBilledStudent(api);
    await closeAccount(api, student.owner);

    await runInvoiceJobOn(api, "2027-02-01");

    expect(await listMonths(student)).toEqual(["2027-01"]);
  });
});

describe("a roster edit", () => {
  it("applies an amount from the next invoice, also as the whole entry that 1.1.0 queued", async () => {
    const student = await createBilledStudent(api);
    const { director, academy, rosterEntry } = student;
    await api
      .as(director)
      .patch(`/academies/${academy.id}/roster/${rosterEntry.id}`)
      .send({ ...rosterEntry, amountKRW: 350_000 })
      .expect(204);

    await runInvoiceJobOn(api, "2027-02-01");

    expect(await listAmounts(student)).toEqual([300_000, 350_000]);
  });

  it("fills in the current month's unknown amount", async () => {
    const student = await createBilledStudent(api, { amountKRW: null });

    await editEntry(student, { amountKRW: 280_000 });

    expect(await listAmounts(student)).toEqual([280_000]);
  });

  it("voids the invoice before a postponed enrollment", async () => {
    const student = await createBilledStudent(api);
    await editEntry(student, { enrolledOn: "2027-03-02" });

    await runInvoiceJobOn(api, "2027-03-01");

    expect(await listStudentInvoices(api, student)).toMatchObject([
      { status: "void" },
      { month: "2027-03" },
    ]);
  });
});

describe("a fee change", () => {
  it.each([
    ["2027-01", [350_000, 350_000, 350_000]],
    ["2027-02", [300_000, 350_000, 350_000]],
    ["2027-03", [300_000, 300_000, 350_000]],
  ])("applies from %s", async (fromMonth, expectedAmounts) => {
    const student = await createBilledStudent(api);
    await saveFee(student, { fromMonth });

    await runInvoiceJobOn(api, "2027-03-01");

    expect(await listAmounts(student)).toEqual(expectedAmounts);
  });

  const listFees = async ({ owner, rosterEntry }) =>
    (await listStudentFees(api, owner.accountId, rosterEntry.id)).fees;

  it("accepts expectedFees that equal the response of listStudentFees", async () => {
    const student = await createBilledStudent(api);
    const items = [{ kind: "percentDiscount", label: "형제 할인", percent: 10 }];
    await saveFee(student, { fromMonth: "2027-02", items });
    const expectedFees = JSON.parse(JSON.stringify(await listFees(student)));

    await saveFee(student, { fromMonth: "2027-02", expectedFees });

    expect((await listFees(student)).at(-1).items).toEqual([]);
  });

  it("rejects expectedFees that predate another save", async () => {
    const student = await createBilledStudent(api);
    const expectedFees = await listFees(student);
    await saveFee(student, { fromMonth: "2027-02" });

    await expect(saveFee(student, { fromMonth: "2027-02", expectedFees })).rejects.toMatchObject({
      code: "studentFeeChanged",
    });
  });

  it("previews the invoices that it changes", async () => {
    const { owner, rosterEntry } = await createBilledStudent(api);
    const fee = { fromMonth: "2026-06", tuitionKRW: 350_000, items: [] };

    const { changedInvoices } = await previewStudentFee(api, owner.accountId, rosterEntry.id, fee);

    expect(changedInvoices).toEqual([
      { month: "2027-01", previousKRW: 300_000, amountKRW: 350_000 },
    ]);
  });

  it("leaves a refund due when it lowers a paid invoice", async () => {
    const student = await createBilledStudent(api);
    await createPayment(api, student);

    await saveFee(student, { fromMonth: "2027-01", tuitionKRW: 270_000 });

    expect(await listStudentInvoices(api, student)).toMatchObject([
      { status: "refundDue", balanceKRW: -30_000 },
    ]);
  });

  it("keeps a waived invoice", async () => {
    const student = await createBilledStudent(api);
    const [{ id }] = await listStudentInvoices(api, student);
    await waiveInvoice(api, student.owner, id, {
      amountKRW: 300_000,
      expectedBalanceKRW: 300_000,
      label: null,
    });

    await saveFee(student, { fromMonth: "2027-01" });

    expect(await listStudentInvoices(api, student)).toMatchObject([{ status: "waived" }]);
  });
});
