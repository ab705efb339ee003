import { act, screen } from "@testing-library/react-native";
import { buildMemberInvoice } from "../../../test/factories/billing";
import { renderScreen } from "../../../test/renderScreen";
import { signInAs, testEnvironment } from "../../../test/testEnvironment";
import { FamilyInvoicesScreen } from ".";

it("labels a closed account's unpaid invoice as closed instead of overdue", async () => {
  signInAs("parent");
  testEnvironment.api.billing.invoices.push(buildMemberInvoice({ isAccountClosed: true }));

  await renderScreen(FamilyInvoicesScreen, { childId: "child" });

  expect(await screen.findByText("Record closed")).toBeOnTheScreen();
});

it("marks an invoice as overdue when midnight passes on the open screen", async () => {
  signInAs("parent");
  testEnvironment.api.billing.invoices.push(buildMemberInvoice({ dueOn: "2027-01-08" }));
  await renderScreen(FamilyInvoicesScreen, { childId: "child" });
  await screen.findByText("Due today");

  jest.setSystemTime(new Date("2027-01-09T00:00:00+09:00"));
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText(/^1 day/)).toBeOnTheScreen();
});
