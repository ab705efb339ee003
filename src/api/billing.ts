import { callApi, type RequestOptions } from "./client";
import type { RequestBody, RequestQuery, Schemas } from "./types";

type InvoicePath = Record<"academyId" | "invoiceId", string>;
type EntryPath = Record<"academyId" | "rosterEntryId", string>;

export type ReminderSelection = RequestBody<"sendPaymentReminders">;

export function getBillingMonth(academyId: string, month: string, options: RequestOptions) {
  return callApi("getBillingMonth", { path: { academyId }, query: { month } }, options);
}

export function getBillingSettings(academyId: string, options: RequestOptions) {
  return callApi("getBillingSettings", { path: { academyId } }, options);
}

export function updateBillingSettings(
  academyId: string,
  body: RequestBody<"updateBillingSettings">,
) {
  return callApi("updateBillingSettings", { path: { academyId }, body });
}

export function getInvoice(path: InvoicePath, options: RequestOptions) {
  return callApi("getInvoice", { path }, options);
}

export function recordPayments(
  academyId: string,
  payments: Schemas["NewPayment"][],
  options: RequestOptions,
) {
  return callApi("recordPayments", { path: { academyId }, body: { payments } }, options);
}

export function reversePayments(academyId: string, paymentIds: string[], options: RequestOptions) {
  return callApi("reversePayments", { path: { academyId }, body: { paymentIds } }, options);
}

export function addCharge(
  academyId: string,
  body: RequestBody<"addCharge">,
  options: RequestOptions,
) {
  return callApi("addCharge", { path: { academyId }, body }, options);
}

export function waiveInvoice(
  path: InvoicePath,
  body: RequestBody<"waiveInvoice">,
  options: RequestOptions,
) {
  return callApi("waiveInvoice", { path, body }, options);
}

export function prorateInvoice(path: InvoicePath, reductionKRW: number, options: RequestOptions) {
  return callApi("prorateInvoice", { path, body: { reductionKRW } }, options);
}

export function removeInvoiceItem(path: InvoicePath & { itemId: string }, options: RequestOptions) {
  return callApi("removeInvoiceItem", { path }, options);
}

export function listStudentFees(path: EntryPath, options: RequestOptions) {
  return callApi("listStudentFees", { path }, options);
}

export function previewStudentFee(path: EntryPath, body: Schemas["StudentFee"]) {
  return callApi("previewStudentFee", { path, body });
}

export function saveStudentFee(
  path: EntryPath,
  body: RequestBody<"saveStudentFee">,
  options: RequestOptions,
) {
  return callApi("saveStudentFee", { path, body }, options);
}

export function previewEnrollmentDate(path: EntryPath, enrolledOn: string) {
  return callApi("previewEnrollmentDate", { path, query: { enrolledOn } });
}

export function previewSettlement(
  path: EntryPath,
  query: RequestQuery<"previewSettlement">,
  options: RequestOptions,
) {
  return callApi("previewSettlement", { path, query }, options);
}

export function previewPaymentReminders(
  academyId: string,
  body: ReminderSelection,
  options: RequestOptions,
) {
  return callApi("previewPaymentReminders", { path: { academyId }, body }, options);
}

export function sendPaymentReminders(
  academyId: string,
  body: ReminderSelection,
  options: RequestOptions,
) {
  return callApi("sendPaymentReminders", { path: { academyId }, body }, options);
}

export function listFamilyInvoices(childId: string, options: RequestOptions) {
  return callApi("listFamilyInvoices", { path: { childId } }, options);
}

export function getFamilyInvoice(childId: string, invoiceId: string, options: RequestOptions) {
  return callApi("getFamilyInvoice", { path: { childId, invoiceId } }, options);
}
