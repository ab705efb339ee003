import { buildMemberInvoice, buildPayment } from "../../../test/factories/billing";
import { createReceiptPdf } from "./createReceiptPdf";

const MARKUP = "<img src=x>";

function renderReceipt(receiptOverrides, paymentOverrides) {
  const payment = buildPayment(paymentOverrides);
  return createReceiptPdf(buildMemberInvoice(), payment, {
    ...payment.receipt,
    ...receiptOverrides,
  }).html;
}

it.each([
  { academyName: MARKUP },
  { issuerName: MARKUP },
  { studentName: MARKUP },
  { registrationNumber: MARKUP },
  { items: [{ kind: "charge", label: MARKUP, amountKRW: 1000 }] },
])("escapes %j", (overrides) => {
  expect(renderReceipt(overrides)).not.toContain(MARKUP);
});

it("omits an unknown method", () => {
  expect(renderReceipt({}, { method: null })).not.toContain("Method");
});
