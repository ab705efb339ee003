import { describe, expect, it } from "vitest";
import { closeAccount } from "../../../../dev/factories/academyOwners.ts";
import { createPayment, getStudentInvoice } from "../../../../dev/factories/billing.ts";
import { createRosterEntry } from "../../../../dev/factories/roster.ts";
import { createBilledStudent, listStudentInvoices } from "../../../../test/billing.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { addCharge, prorateInvoice, removeInvoiceItem } from "./itemService.ts";
import { getFamilyInvoice, getMemberInvoice } from "./readService.ts";
import { editBillingSettings } from "./settingsService.ts";

const api = setUpTestApi();

const TEXTBOOK = { kind: "charge", month: "2027-01", label: "교재비", amountKRW: 25_000 };
const chargeStudent = ({ owner, rosterEntry }, fields) =>
  addCharge(api, owner, { ...TEXTBOOK, rosterEntryIds: [rosterEntry.id], ...fields });
const readInvoice = async (student) =>
  getMemberInvoice(api.db, student.owner.accountId, (await getStudentInvoice(api, student)).id);

describe("a charge", () => {
  it("is due in a week when the invoice was paid", async () => {
    const student = await createBilledStudent(api);
    await createPayment(api, student);

    await chargeStudent(student);

    expect(await readInvoice(student)).toMatchObject({ balanceKRW: 25_000, dueOn: "2027-01-15" });
  });

  it("creates an earlier month's invoice for arrears", async () => {
    const student = await createBilledStudent(api);

    await chargeStudent(student, { kind: "arrears", month: "2026-12" });

    expect((await listStudentInvoices(api, student))[0]).toMatchObject({
      balanceKRW: 25_000,
      dueOn: "2026-12-05",
    });
  });

  it("is rejected when the invoice has an equal one", async () => {
    const student = await createBilledStudent(api);
    await chargeStudent(student);

    await expect(chargeStudent(student)).rejects.toMatchObject({ code: "chargeExists" });
  });

  it("skips the students of a group who have an equal one", async () => {
    const student = await createBilledStudent(api);
    const rosterEntry = await createRosterEntry(api, student.academy.id);
    await chargeStudent(student);

    await chargeStudent(student, { rosterEntryIds: [student.rosterEntry.id, rosterEntry.id] });

    const invoices = [await readInvoice(student), await readInvoice({ ...student, rosterEntry })];
    expect(invoices).toMatchObject([{ amountKRW: 325_000 }, { amountKRW: 325_000 }]);
  });

  it("rejects a student of another academy", async () => {
    const { owner } = await createBilledStudent(api);
    const { rosterEntry } = await createBilledStudent(api);

    await expect(chargeStudent({ owner, rosterEntry })).rejects.toMatchObject({ code: "notFound" });
  });

  it("can be removed", async () => {
    const student = await createBilledStudent(api);
    await chargeStudent(student);
    const { id, removableItemIds } = await readInvoice(student);

    await removeInvoiceItem(api, student.owner, id, removableItemIds[0]);

    expect((await readInvoice(student)).amountKRW).toBe(300_000);
  });
});

describe("proration", () => {
  it("bills the 5 of 12 sessions from 19 January", async () => {
    const student = await createBilledStudent(api, { enrolledOn: "2027-01-19" });
    const { id, prorationOffer } = await readInvoice(student);

    await prorateInvoice(api, student.owner, id, prorationOffer.reductionKRW);

    expect(await readInvoice(student)).toMatchObject({ amountKRW: 125_000, prorationOffer: null });
  });

  it("counts calendar days without a class", async () => {
    const student = await createBilledStudent(api, { enrolledOn: "2027-01-19", classIds: [] });

    expect((await readInvoice(student)).prorationOffer).toMatchObject({
      basis: "calendarDays",
      billedCount: 13,
      reductionKRW: 174_194,
    });
  });

  it("is not offered to a student who misses no session", async () => {
    const student = await createBilledStudent(api, { enrolledOn: "2027-01-04" });

    expect((await readInvoice(student)).prorationOffer).toBeNull();
  });
});

describe("getFamilyInvoice", () => {
  it("returns no bank account after the academy account closed", async () => {
    const student = await createBilledStudent(api);
    const bankAccount = {
      bankName: "예시은행",
      accountNumber: "000-12-345678",
      holderName: "박원장",
    };
    await editBillingSettings(api, student.owner, { bankAccount });
    const { id } = await readInvoice(student);

    await closeAccount(api, student.owner);

    expect((await getFamilyInvoice(api.db, student.child.id, id)).bankAccount).toBeNull();
  });

  it("rejects another child's invoice", async () => {
    const { child } = await createBilledStudent(api);
    const { id } = await readInvoice(await createBilledStudent(api));

    await expect(getFamilyInvoice(api.db, child.id, id)).rejects.toMatchObject({
      code: "notFound",
    });
  });

  it("rejects an invoice that an earlier family paid in part", async () => {
    const student = await createBilledStudent(api, { readableFrom: new Date("2027-01-09") });
    await createPayment(api, student, { amountKRW: 100_000 });
    const { id } = await readInvoice(student);

    await expect(getFamilyInvoice(api.db, student.child.id, id)).rejects.toMatchObject({
      code: "notFound",
    });
  });
});
