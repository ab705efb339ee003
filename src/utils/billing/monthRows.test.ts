import { buildInvoice } from "../../../test/factories/roster";
import { listMonthRows, sumOverdue } from "./monthRows";

const listRows = (filter, invoices) =>
  listMonthRows([{ id: "entry", invoices: invoices.map(buildInvoice) }], filter, "2027-01-08");

it("sums a student's overdue balances without the upcoming one", () => {
  const invoices = [
    { dueOn: "2026-11-25", balanceKRW: 100_000 },
    { dueOn: "2026-12-25" },
    { dueOn: "2027-01-25" },
  ];

  expect(listRows("overdue", invoices)).toMatchObject([{ invoiceCount: 2, amountKRW: 400_000 }]);
});

it("returns no amount when a balance is unknown", () => {
  expect(listRows("overdue", [{ amountKRW: null }, {}])).toMatchObject([{ amountKRW: null }]);
});

it("lists a partly refunded invoice with the remaining refund", () => {
  const invoice = { status: "refundDue", refundedKRW: 50_000, balanceKRW: -150_000 };

  expect(listRows("refund", [invoice])).toMatchObject([{ amountKRW: 150_000 }]);
});

it("lists a fully refunded invoice with its refund", () => {
  const invoice = { status: "paid", refundedKRW: 50_000, balanceKRW: 0 };

  expect(listRows("refund", [invoice])).toMatchObject([{ amountKRW: 50_000 }]);
});

it("orders unpaid rows by dueOn", () => {
  const students = ["2027-01-31", "2027-01-15"].map((dueOn) => ({
    id: dueOn,
    invoices: [buildInvoice({ dueOn })],
  }));

  const rows = listMonthRows(students, "upcoming", "2027-01-08");

  expect(rows.map(({ id }) => id)).toEqual(["2027-01-15", "2027-01-31"]);
});

it.each([
  ["2027-01-25", 0],
  ["2027-01-26", 300_000],
])("sums only the month's balances that are overdue on %s", (today, expectedKRW) => {
  const invoices = [
    buildInvoice({ month: "2026-12", dueOn: "2026-12-25" }),
    buildInvoice({ month: "2027-01", dueOn: "2027-01-25" }),
  ];

  expect(sumOverdue([{ invoices }], "2027-01", today)).toBe(expectedKRW);
});
