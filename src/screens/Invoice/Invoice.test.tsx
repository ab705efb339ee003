import { fireEvent, screen } from "@testing-library/react-native";
import { createRefusal } from "../../../dev/fakeApi/errors";
import { buildMemberInvoice, buildPayment } from "../../../test/factories/billing";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { testEnvironment } from "../../../test/testEnvironment";
import { InvoiceScreen } from ".";

async function renderInvoice(overrides) {
  testEnvironment.api.billing.invoices.push(buildMemberInvoice(overrides));
  await renderMemberScreen(InvoiceScreen, { invoiceId: "invoice" });
  await screen.findByText("Tuition");
}

it("sends no payment above the balance", async () => {
  await renderInvoice();
  await pressButton("Partial");
  fireEvent.changeText(await screen.findByLabelText("Amount received"), "300001");

  await pressButton("Record payment");

  expect(testEnvironment.api.billing.payments).toEqual([]);
});

it("records a refund for a negative balance", async () => {
  await renderInvoice({ status: "refundDue", balanceKRW: -50_000 });

  await pressButton("₩50,000 refunded");
  await pressButton("Record refund");

  expect(testEnvironment.api.billing.payments).toMatchObject([
    { kind: "refund", amountKRW: 50_000, expectedBalanceKRW: -50_000 },
  ]);
});

it("fetches the balance again after invoiceChanged", async () => {
  await renderInvoice();
  testEnvironment.api.billing.invoices[0] = buildMemberInvoice({ balanceKRW: 100_000 });
  testEnvironment.api.handlers.recordPayments = () => {
    throw createRefusal(409, "invoiceChanged");
  };

  await pressButton("₩300,000 received");
  await pressButton("Record payment");

  expect(
    await screen.findByText("₩100,000 received", { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it("offers no receipt for a reversed payment", async () => {
  await renderInvoice({ payments: [buildPayment({ isReversed: true })] });

  expect(screen.queryByRole("button", { name: "Receipt" })).toBeNull();
});
