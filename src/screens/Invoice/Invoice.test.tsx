import { fireEvent, screen } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { createRefusal } from "../../../dev/fakeApi/errors";
import { buildMemberInvoice, buildPayment } from "../../../test/factories/billing";
import { pressButton } from "../../../test/pressButton";
import { renderMemberScreen } from "../../../test/renderMemberScreen";
import { listRequests, testEnvironment } from "../../../test/testEnvironment";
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

it("repeats a payment with its idempotency key after a lost response", async () => {
  await renderInvoice();
  jest
    .spyOn(testEnvironment.api.handlers, "recordPayments")
    .mockRejectedValueOnce(new AxiosError("timeout"));

  await pressButton("₩300,000 received");
  await pressButton("Record payment");

  await screen.findByText("Undo");
  const keys = listRequests("recordPayments").map(({ headers }) => headers["Idempotency-Key"]);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it("fetches the balance again when no attempt gets a response", async () => {
  await renderInvoice();
  testEnvironment.api.billing.invoices[0] = buildMemberInvoice({ balanceKRW: 100_000 });
  testEnvironment.api.handlers.recordPayments = () => Promise.reject(new AxiosError("timeout"));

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
