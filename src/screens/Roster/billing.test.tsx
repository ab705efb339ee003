import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildInvoice, buildRosterEntry } from "../../../test/factories/roster";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { invalidateQueries } from "../../cache/queryClient";
import { RosterScreen } from ".";

async function renderOverdueList(entries) {
  testEnvironment.api.roster.entries.push(...entries.map(buildRosterEntry));
  const result = await renderMemberScreen(RosterScreen, { filter: "unpaid" });
  await screen.findByRole("button", { name: "Select all" });
  return result;
}

async function payAllOverdue() {
  const invoices = [buildInvoice({ id: "december", dueOn: "2025-12-05" }), buildInvoice()];
  await renderOverdueList([{ invoices }]);
  await pressButton("Select all");
  await pressButton("Mark paid");
  await pressButton("Record 1 payment");
}

it("records a bulk payment for the oldest unpaid invoice", async () => {
  await payAllOverdue();

  expect(testEnvironment.api.billing.payments).toMatchObject([
    { invoiceId: "december", amountKRW: 300_000 },
  ]);
});

it("reverses a bulk payment on undo", async () => {
  await payAllOverdue();

  await pressButton("Undo");

  expect(testEnvironment.api.billing.reversedPaymentIds).toEqual(["payment-1"]);
});

it("deselects a student who is no longer overdue", async () => {
  await renderOverdueList([
    { name: "강하린", invoices: [buildInvoice()] },
    { name: "오수아", invoices: [buildInvoice()] },
  ]);
  await pressButton("Select all");

  testEnvironment.api.roster.entries[0].invoices = [buildInvoice({ dueOn: "2099-01-05" })];
  await act(() => invalidateQueries(["roster"]));

  expect(await screen.findByRole("button", { name: "Remind 1" })).toBeOnTheScreen();
});

describe("an overdue student who has withdrawn", () => {
  const renderStudents = () =>
    renderOverdueList([
      { name: "강하린", invoices: [buildInvoice()] },
      { name: "오수아", status: "withdrawn", invoices: [buildInvoice()] },
    ]);

  it("is not part of Select all", async () => {
    await renderStudents();

    await pressButton("Select all");

    expect(screen.getByRole("checkbox", { name: "Select 오수아" })).not.toBeChecked();
  });

  it("can be selected by name", async () => {
    await renderStudents();

    fireEvent.press(screen.getByRole("checkbox", { name: "Select 오수아" }));

    expect(screen.getByRole("button", { name: "Remind 1" })).toBeOnTheScreen();
  });
});
