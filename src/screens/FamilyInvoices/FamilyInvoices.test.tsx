import { screen } from "@testing-library/react-native";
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
