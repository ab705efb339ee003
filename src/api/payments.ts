import { callApi, type RequestOptions } from "./client";
import type { RequestBody } from "./types";

export function setInvoiceStatus(academyId: string, body: RequestBody<"setInvoiceStatus">) {
  return callApi("setInvoiceStatus", { path: { academyId }, body });
}

export function previewPaymentReminders(
  academyId: string,
  rosterEntryIds: string[],
  options: RequestOptions,
) {
  return callApi(
    "previewPaymentReminders",
    { path: { academyId }, body: { rosterEntryIds } },
    options,
  );
}

export function sendPaymentReminders(
  academyId: string,
  rosterEntryIds: string[],
  options: RequestOptions,
) {
  return callApi(
    "sendPaymentReminders",
    { path: { academyId }, body: { rosterEntryIds } },
    options,
  );
}
