import { screen } from "@testing-library/react-native";
import { buildMemberInvoice } from "../../../test/factories/billing";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { signInAs, testEnvironment } from "../../../test/testEnvironment";
import type { Schemas } from "../../api/types";
import { FamilyInvoiceScreen } from ".";

const BANK_ACCOUNT = { bankName: "신한", accountNumber: "110-123-456789", holderName: "박원장" };

async function renderInvoice(overrides: Partial<Schemas["MemberInvoice"]> = {}) {
  signInAs("parent");
  testEnvironment.api.billing.invoices.push(
    buildMemberInvoice({ bankAccount: BANK_ACCOUNT, ...overrides }),
  );
  await renderScreen(FamilyInvoiceScreen, { childId: "child", invoiceId: "invoice" });
  await screen.findByText("Tuition");
}

it("copies the bank account of an unpaid invoice", async () => {
  await renderInvoice();

  await pressButton("Copy bank account");

  expect(await screen.findByText("Bank account copied.")).toBeOnTheScreen();
});

it("hides the bank account of a paid invoice", async () => {
  await renderInvoice({ status: "paid", balanceKRW: 0, receivedKRW: 300_000 });

  expect(screen.queryByText(BANK_ACCOUNT.accountNumber)).toBeNull();
});

it("warns that the balance of a closed account is not updated", async () => {
  await renderInvoice({ isAccountClosed: true });

  expect(screen.getByText(/^The academy no longer uses the app/)).toBeOnTheScreen();
});

it("labels receivedKRW as paid by the family", async () => {
  await renderInvoice({ balanceKRW: 100_000, receivedKRW: 200_000 });

  expect(screen.getByText("You paid")).toBeOnTheScreen();
});
