import { describe, expect, it } from "vitest";
import { createRosterFamily } from "../../../../dev/factories/roster.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";
import { editRosterEntry, getRosterEntryDetail } from "../roster/service.ts";
import { setInvoiceStatus } from "./service.ts";

const api = setUpTestApi();

// These helpers call the services, because a session would expire as the clock skips months.
const createStudent = (rosterEntry = {}) => createRosterFamily(api, { rosterEntry });
const setDate = (date) => api.clock.setTime(`${date}T12:00:00+09:00`);
const listInvoices = async ({ owner, rosterEntry }) =>
  (await getRosterEntryDetail(api, owner, rosterEntry.id)).invoices;
const listMonths = async (student) => (await listInvoices(student)).map(({ month }) => month);
const editEntry = ({ owner, rosterEntry }, changes) =>
  editRosterEntry(api, owner, { ...rosterEntry, ...changes });
const setStatus = ({ owner, rosterEntry }, month, status) =>
  setInvoiceStatus(api, owner, {
    invoices: [{ rosterEntryId: rosterEntry.id, month }],
    status,
  });

describe("the due date", () => {
  it.each([
    [1, "2027-01-01"],
    [31, "2027-01-31"],
    [31, "2027-02-28"],
    [31, "2028-02-29"],
    [31, "2027-04-30"],
    [30, "2027-02-28"],
    [29, "2027-02-28"],
  ])("of paymentDay %i is %s", async (paymentDay, dueOn) => {
    setDate(dueOn);

    const student = await createStudent({ paymentDay });

    expect(await listInvoices(student)).toMatchObject([{ dueOn }]);
  });

  it("is not before the enrollment date", async () => {
    const student = await createStudent({ paymentDay: 5, enrolledOn: "2027-01-08" });

    expect(await listInvoices(student)).toMatchObject([{ dueOn: "2027-01-08" }]);
  });
});

describe("monthly invoices", () => {
  it("exist for each elapsed month without any job", async () => {
    const student = await createStudent();

    setDate("2027-04-02");

    expect(await listMonths(student)).toEqual(["2027-01", "2027-02", "2027-03", "2027-04"]);
  });

  it("start at midnight in Seoul", async () => {
    const student = await createStudent();

    api.clock.setTime("2027-01-31T15:00:00Z");

    expect(await listMonths(student)).toEqual(["2027-01", "2027-02"]);
  });

  it("do not exist for a fee of 0", async () => {
    const student = await createStudent({ amountKRW: 0 });

    expect(await listInvoices(student)).toEqual([]);
  });

  it("skip the months of a pause", async () => {
    const student = await createStudent();
    await editEntry(student, { status: "paused" });
    setDate("2027-04-02");

    await editEntry(student, { status: "active" });

    expect(await listMonths(student)).toEqual(["2027-01", "2027-04"]);
  });

  it("end with the month of withdrawal", async () => {
    const student = await createStudent();
    setDate("2027-02-10");
    await editEntry(student, { status: "withdrawn" });

    setDate("2027-06-01");

    expect(await listMonths(student)).toEqual(["2027-01", "2027-02"]);
  });

  it("wait for a postponed enrollment", async () => {
    const student = await createStudent();
    await editEntry(student, { enrolledOn: "2027-03-02" });

    setDate("2027-03-01");

    expect(await listMonths(student)).toEqual(["2027-03"]);
  });
});

describe("a new amount", () => {
  it("leaves earlier months unchanged", async () => {
    const student = await createStudent({ amountKRW: 300_000 });
    setDate("2027-02-10");

    await editEntry(student, { amountKRW: 350_000 });

    expect(await listInvoices(student)).toMatchObject([
      { amountKRW: 300_000 },
      { amountKRW: 350_000 },
    ]);
  });

  it("leaves this month unchanged once it is paid", async () => {
    const student = await createStudent({ amountKRW: 300_000 });
    await setStatus(student, "2027-01", "paid");

    await editEntry(student, { amountKRW: 350_000 });

    expect(await listInvoices(student)).toMatchObject([{ amountKRW: 300_000, status: "paid" }]);
  });
});

describe("a status change", () => {
  it.each(["paid", "waived"])("records when an invoice was %s", async (status) => {
    const student = await createStudent();

    await setStatus(student, "2027-01", status);

    expect(await listInvoices(student)).toMatchObject([
      { status, settledAt: api.clock.now().toISOString() },
    ]);
  });

  it("can be undone", async () => {
    const student = await createStudent();
    await setStatus(student, "2027-01", "paid");

    await setStatus(student, "2027-01", "unpaid");

    expect(await listInvoices(student)).toMatchObject([{ status: "unpaid", settledAt: null }]);
  });

  it("keeps an earlier unpaid month on the roster", async () => {
    const student = await createStudent({ nextInvoiceMonth: "2026-11-01" });
    await setStatus(student, "2026-12", "paid");
    await setStatus(student, "2027-01", "paid");

    const { body } = await api.as(student.director).get(`/academies/${student.academy.id}/roster`);

    expect(body.entries[0].invoices).toMatchObject([
      { month: "2026-11", status: "unpaid" },
      { month: "2027-01", status: "paid" },
    ]);
  });

  it("is refused for a month without an invoice", async () => {
    const student = await createStudent();

    await expect(setStatus(student, "2027-02", "paid")).rejects.toMatchObject({ code: "notFound" });
  });

  it("is refused for another academy's invoice", async () => {
    const student = await createStudent();
    await setStatus(student, "2027-01", "paid");
    const { owner } = await createStudent();

    await expect(setStatus({ ...student, owner }, "2027-01", "unpaid")).rejects.toMatchObject({
      code: "notFound",
    });
  });
});
