import { format, parseISO } from "date-fns";
import type { LocalizedText } from "../../../domain/enums.ts";
import { formatLocalizedAmount, joinLocalizedLines } from "../../../domain/localizedText.ts";
import type { ReminderCandidate } from "./reminderQueries.ts";
import type { Invoice } from "./schemas.ts";

/** Keeps the text within a push payload. */
const MAX_LISTED_INVOICE_COUNT = 3;

function describeInvoice({ dueOn, amountKRW }: Invoice): LocalizedText {
  const formatDueDate = (pattern: string) => format(parseISO(dueOn), pattern);
  const amount = amountKRW === null ? null : formatLocalizedAmount(amountKRW);
  const tuition = amount
    ? { ko: `학원비 ${amount.ko}`, en: `tuition ${amount.en}` }
    : { ko: "학원비", en: "tuition" };
  return {
    ko: `${formatDueDate("M월")} ${tuition.ko} (납부일 ${formatDueDate("M월 d일")})`,
    en: `${formatDueDate("MMMM")} ${tuition.en} (due ${formatDueDate("MMM d")})`,
  };
}

export function createReminderText({ academyName, studentName, invoices }: ReminderCandidate) {
  const invoiceLines = invoices.slice(0, MAX_LISTED_INVOICE_COUNT).map(describeInvoice);
  const omittedCount = invoices.length - invoiceLines.length;
  if (omittedCount > 0) {
    invoiceLines.push({ ko: `외 ${omittedCount}개월분`, en: `and ${omittedCount} more` });
  }
  const lines: LocalizedText[] = [
    {
      ko: `안녕하세요. ${studentName} 학생의 학원비를 안내드립니다.`,
      en: `Hello. This is a friendly reminder about ${studentName}'s tuition.`,
    },
    ...invoiceLines,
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
