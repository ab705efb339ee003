import { format, parseISO } from "date-fns";
import type { LocalizedText } from "../../../domain/enums.ts";
import { formatLocalizedAmount, joinLocalizedLines } from "../../../domain/localizedText.ts";
import type { ReminderCandidate } from "./reminderQueries.ts";
import type { BankAccount, Invoice } from "./schemas.ts";

/** Keeps the text within a push payload. */
const MAX_LISTED_INVOICE_COUNT = 3;

function describeInvoice({ month, dueOn, balanceKRW, receivedKRW }: Invoice): LocalizedText {
  const formatDueDate = (pattern: string) => format(parseISO(dueOn), pattern);
  const amount = balanceKRW === null ? null : formatLocalizedAmount(balanceKRW);
  const name =
    receivedKRW > 0 ? { ko: "남은 학원비", en: "balance" } : { ko: "학원비", en: "tuition" };
  const tuition = amount ? { ko: `${name.ko} ${amount.ko}`, en: `${name.en} ${amount.en}` } : name;
  return {
    ko: `${format(parseISO(month), "M월")} ${tuition.ko} (납부일 ${formatDueDate("M월 d일")})`,
    en: `${format(parseISO(month), "MMMM")} ${tuition.en} (due ${formatDueDate("MMM d")})`,
  };
}

/** Null when any balance is unknown. */
export function sumBalances(invoices: Invoice[]): number | null {
  let totalKRW = 0;
  for (const { balanceKRW } of invoices) {
    if (balanceKRW === null) return null;
    totalKRW += balanceKRW;
  }
  return totalKRW;
}

function describeBankAccount({ bankName, accountNumber, holderName }: BankAccount): LocalizedText {
  const account = `${bankName} ${accountNumber} (${holderName})`;
  return { ko: `입금 계좌: ${account}`, en: `Bank account: ${account}` };
}

export function createReminderText({
  academyName,
  studentName,
  invoices,
  bankAccount,
}: ReminderCandidate) {
  const invoiceLines = invoices.slice(0, MAX_LISTED_INVOICE_COUNT).map(describeInvoice);
  const omittedCount = invoices.length - invoiceLines.length;
  if (omittedCount > 0) {
    invoiceLines.push({ ko: `외 ${omittedCount}개월분`, en: `and ${omittedCount} more` });
  }
  const totalKRW = sumBalances(invoices);
  if (invoices.length > 1 && totalKRW !== null) {
    const total = formatLocalizedAmount(totalKRW);
    invoiceLines.push({ ko: `합계 ${total.ko}`, en: `Total ${total.en}` });
  }
  const lines: LocalizedText[] = [
    {
      ko: `안녕하세요. ${studentName} 학생의 학원비를 안내드립니다.`,
      en: `Hello. This is a friendly reminder about ${studentName}'s tuition.`,
    },
    ...invoiceLines,
    ...(bankAccount ? [describeBankAccount(bankAccount)] : []),
    {
      ko: "이미 납부하셨다면 너그러이 양해 부탁드립니다. 늘 감사합니다.",
      en: "If you have already paid, please disregard this message. Thank you.",
    },
  ];
  return {
    title: { ko: `${academyName} 납부 안내`, en: `Payment reminder from ${academyName}` },
    body: joinLocalizedLines(lines),
  };
}
