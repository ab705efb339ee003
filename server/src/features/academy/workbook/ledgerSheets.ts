import { splitIntoBatches } from "../../../collections.ts";
import type { Language } from "../../../domain/enums.ts";
import { formatLocalizedAmount } from "../../../domain/localizedText.ts";
import type { SheetRow } from "../../../spreadsheets/writeWorkbook.ts";
import { describeInvoiceLine } from "../billing/itemNames.ts";
import type { InvoiceLine } from "../billing/schemas.ts";
import { listInvoiceRows, listPaymentIds, listPaymentRows, type PaymentRow } from "./queries.ts";
import {
  listStudentBatches,
  listStudentCells,
  STUDENT_COLUMNS,
  type ExportContext,
  type SheetDefinition,
} from "./SheetDefinition.ts";

const UNKNOWN_AMOUNT = { ko: "금액 미정", en: "No amount" };
const MONTH_COLUMN = { ko: "청구 월", en: "Invoice month", width: 14 };

const STATUS_NAMES = {
  unpaid: { ko: "미납", en: "Unpaid" },
  paid: { ko: "완납", en: "Paid" },
  waived: { ko: "면제", en: "Waived" },
  void: { ko: "청구 취소", en: "Voided" },
  refundDue: { ko: "환불 예정", en: "To refund" },
};

const KIND_NAMES = { payment: { ko: "수납", en: "Payment" }, refund: { ko: "환불", en: "Refund" } };

const REVERSAL_NAMES = {
  payment: { ko: "수납 취소", en: "Payment reversal" },
  refund: { ko: "환불 취소", en: "Refund reversal" },
};

const METHOD_NAMES = {
  card: { ko: "카드", en: "Card" },
  transfer: { ko: "계좌 이체", en: "Transfer" },
  cash: { ko: "현금", en: "Cash" },
  other: { ko: "기타", en: "Other" },
};

function describeItem(item: InvoiceLine, language: Language): string {
  const amount = item.amountKRW === null ? UNKNOWN_AMOUNT : formatLocalizedAmount(item.amountKRW);
  return `${describeInvoiceLine(item)[language]} ${amount[language]}`;
}

export const INVOICE_SHEET: SheetDefinition = {
  name: { ko: "청구서", en: "Invoices" },
  columns: [
    ...STUDENT_COLUMNS,
    MONTH_COLUMN,
    { ko: "납부일", en: "Due date", width: 12 },
    { ko: "청구 금액", en: "Billed", width: 13 },
    { ko: "받은 금액", en: "Received", width: 13 },
    { ko: "환불한 금액", en: "Refunded", width: 13 },
    { ko: "남은 금액", en: "Balance", width: 13 },
    { ko: "상태", en: "Status", width: 11 },
    { ko: "항목", en: "Items", width: 70 },
  ],
  async *listRows(context) {
    const { db, language } = context;
    for (const rosterEntryIds of listStudentBatches(context)) {
      yield (await listInvoiceRows(db, rosterEntryIds)).map((invoice) => [
        ...listStudentCells(context, invoice.rosterEntryId),
        invoice.month,
        invoice.dueOn,
        invoice.amountKRW ?? UNKNOWN_AMOUNT[language],
        invoice.receivedKRW,
        invoice.refundedKRW,
        invoice.balanceKRW ?? UNKNOWN_AMOUNT[language],
        STATUS_NAMES[invoice.status][language],
        invoice.items.map((item) => describeItem(item, language)).join(", "),
      ]);
    }
  },
};

function createIncomeRow(context: ExportContext, payment: PaymentRow): SheetRow {
  const { language } = context;
  const { kind, amountKRW, method } = payment;
  const sign = kind === "refund" ? -1 : 1;
  return [
    payment.paidOn,
    payment.receiptNumber,
    ...listStudentCells(context, payment.rosterEntryId),
    payment.month,
    (payment.isReversal ? REVERSAL_NAMES : KIND_NAMES)[kind][language],
    amountKRW === null ? UNKNOWN_AMOUNT[language] : sign * amountKRW,
    method && METHOD_NAMES[method][language],
    payment.recorderName,
  ];
}

/** Every payment, refund and reversal by date. The amounts are signed, so they sum to the income. */
export const INCOME_SHEET: SheetDefinition = {
  name: { ko: "수입 장부", en: "Income ledger" },
  columns: [
    { ko: "날짜", en: "Date", width: 12 },
    { ko: "영수증 번호", en: "Receipt no.", width: 12 },
    ...STUDENT_COLUMNS,
    MONTH_COLUMN,
    { ko: "구분", en: "Kind", width: 16 },
    { ko: "금액", en: "Amount", width: 13 },
    { ko: "결제 수단", en: "Method", width: 11 },
    { ko: "기록한 사람", en: "Recorded by", width: 14 },
  ],
  async *listRows(context) {
    for (const paymentIds of splitIntoBatches(
      await listPaymentIds(context.db, context.accountId),
    )) {
      const payments = await listPaymentRows(context.db, paymentIds);
      yield payments.map((payment) => createIncomeRow(context, payment));
    }
  },
};
