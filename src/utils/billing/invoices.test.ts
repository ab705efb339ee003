import { buildInvoice, buildRosterEntry } from "../../../test/factories/roster";
import { describePayments } from "./invoices";

const TODAY = "2027-01-08";

const getLabel = (invoices, lastReminderAt = null) =>
  describePayments(
    buildRosterEntry({ invoices: invoices.map(buildInvoice), lastReminderAt }),
    TODAY,
  )?.label;

it.each([
  ["In 7 days", [{ dueOn: "2027-01-15" }]],
  ["Due today", [{ dueOn: TODAY }]],
  ["3 days late", [{ dueOn: "2027-01-05" }]],
  ["Paid", [{ dueOn: "2027-01-05", status: "paid" }]],
  ["2 months due", [{ dueOn: "2026-12-05" }, { dueOn: "2027-01-05" }]],
  ["34 days late", [{ dueOn: "2026-12-05" }, { dueOn: "2027-01-05", status: "paid" }]],
])("returns %j for %j", (expectedLabel, invoices) => {
  expect(getLabel(invoices)).toBe(expectedLabel);
});

it("counts a reminder by its date in Seoul", () => {
  expect(getLabel([{ dueOn: TODAY }], "2027-01-07T15:30:00Z")).toBe("Reminded");
});
