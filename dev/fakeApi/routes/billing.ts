import type { Schemas } from "../../../src/api/types";
import { findById } from "../errors";
import type { FakeHandlers } from "../types";

export function createBillingRoutes() {
  const month: Schemas["BillingMonth"] = { totals: [], students: [] };
  const invoices: Schemas["MemberInvoice"][] = [];
  const fees: Schemas["StudentFee"][] = [];
  const payments: Schemas["NewPayment"][] = [];
  const reversedPaymentIds: string[] = [];
  const settings: Schemas["BillingSettings"] = {
    periodKind: "calendarMonth",
    bankAccount: null,
    isAutoReminderEnabled: false,
  };
  const settlement: Schemas["Settlement"] = {
    invoices: [],
    refundKRW: 0,
    owedKRW: 0,
    hasUnknownAmount: false,
    refundDueOn: "2027-01-13",
  };

  const handlers: FakeHandlers = {
    getBillingMonth: () => month,
    getBillingSettings: () => settings,
    updateBillingSettings: ({ body }) => Object.assign(settings, body),
    getInvoice: ({ path }) => findById(invoices, path.invoiceId),
    recordPayments: ({ body }) => ({
      paymentIds: body.payments.map((payment) => `payment-${payments.push(payment)}`),
    }),
    reversePayments: ({ body }) => reversedPaymentIds.push(...body.paymentIds),
    listStudentFees: () => ({ fees }),
    previewStudentFee: () => ({ changedInvoices: [], keptMonths: [] }),
    saveStudentFee: ({ body }) => fees.push(body),
    previewEnrollmentDate: () => ({ changedInvoices: [], keptMonths: [] }),
    previewSettlement: () => settlement,
    listFamilyInvoices: () => ({ items: invoices }),
    getFamilyInvoice: ({ path }) => findById(invoices, path.invoiceId),
  };
  return { month, invoices, fees, payments, reversedPaymentIds, settings, settlement, handlers };
}
