import { buildInvoice } from "../../../test/factories/roster";
import { listMonthRows } from "./monthRows";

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

it("lists a partly refunded invoice with its whole refund", () => {
  const invoice = { status: "refundDue", refundedKRW: 50_000, balanceKRW: -150_000 };

  expect(listRows("refund", [invoice])).toMatchObject([{ amountKRW: 200_000 }]);
});
