import { screen } from "@testing-library/react-native";
import { buildInvoice } from "../../../test/factories/roster";
import { pressButton, pressControl } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { BillingScreen } from ".";

function addOverdueAndPaidStudents() {
  const { totals, students } = testEnvironment.api.billing.month;
  const dueOn = "2027-01-05";
  totals.push({
    month: "2027-01",
    billedKRW: 600_000,
    receivedKRW: 300_000,
    refundedKRW: 0,
    overdueKRW: 300_000,
    upcomingKRW: 0,
    refundDueKRW: 0,
    unknownCount: 0,
  });
  students.push(
    {
      id: "jiwoo",
      name: "김지우",
      lastReminderAt: null,
      invoices: [buildInvoice({ id: "overdue", dueOn })],
    },
    {
      id: "harin",
      name: "이하린",
      lastReminderAt: null,
      invoices: [buildInvoice({ dueOn, status: "paid" })],
    },
  );
}

it("opens the invoice of an overdue student", async () => {
  addOverdueAndPaidStudents();
  const { navigationActions } = await renderMemberScreen(BillingScreen);

  await pressButton(/김지우/);

  expect(navigationActions).toMatchObject([
    { payload: { name: "Invoice", params: { invoiceId: "overdue" } } },
  ]);
});

it("hides the reminder button for the paid filter", async () => {
  addOverdueAndPaidStudents();
  await renderMemberScreen(BillingScreen);
  await screen.findByText("Remind 1");

  await pressControl("radio", "Paid 1");

  expect(screen.queryByText("Remind 1")).toBeNull();
});

it("shows the empty state for a month without invoices", async () => {
  await renderMemberScreen(BillingScreen);

  expect(await screen.findByText("No invoices in this month")).toBeOnTheScreen();
});
