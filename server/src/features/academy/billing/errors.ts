import { ApiError } from "../../../errors/ApiError.ts";
import type { Invoice } from "./schemas.ts";

export function createInvoiceNotFoundError(invoiceId: string): ApiError {
  return new ApiError("notFound", `invoiceId ${invoiceId} does not exist or is not readable`);
}

/** Refuses a write that was decided on an older balance, such as a payment that two members record. */
export function requireBalance(invoice: Invoice, expectedBalanceKRW: number | null): void {
  if (invoice.balanceKRW === expectedBalanceKRW) return;
  throw new ApiError(
    "invoiceChanged",
    `invoiceId ${invoice.id} has balanceKRW ${String(invoice.balanceKRW)}, expected ${String(expectedBalanceKRW)}`,
  );
}
