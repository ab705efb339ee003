import type { LocalizedText } from "../../../../domain/enums.ts";
import { formatLocalizedAmount } from "../../../../domain/localizedText.ts";
import { DETAILS_SCHEMAS, feeDetailsSchema } from "../../../identity/audit/details.ts";
import { describeAmountChanges } from "../../listing/tuitionChanges.ts";
import {
  describeChangedValues,
  describeDate,
  describeTransition,
  type ChangeDefinition,
} from "./ChangeDefinition.ts";

const STATUS_NAMES = {
  unpaid: { ko: "미납", en: "Unpaid" },
  paid: { ko: "납부", en: "Paid" },
  waived: { ko: "면제", en: "Waived" },
};

function describeAmount(amountKRW: number | null): LocalizedText {
  return amountKRW === null
    ? { ko: "금액 미정", en: "No amount" }
    : formatLocalizedAmount(amountKRW);
}

function describePaymentDay(day: number): LocalizedText {
  return { ko: `매월 ${day}일 납부`, en: `Due on day ${day}` };
}

export function describeFee(details: unknown): LocalizedText {
  const { amountKRW, paymentDay } = feeDetailsSchema.parse(details);
  const amount = describeAmount(amountKRW);
  const day = describePaymentDay(paymentDay);
  return { ko: `${amount.ko} · ${day.ko}`, en: `${amount.en} · ${day.en}` };
}

function describeFeeChange(details: unknown): LocalizedText {
  const { previous, amountKRW, paymentDay } = DETAILS_SCHEMAS.feeChanged.parse(details);
  return describeChangedValues([
    { before: describeAmount(previous.amountKRW), after: describeAmount(amountKRW) },
    { before: describePaymentDay(previous.paymentDay), after: describePaymentDay(paymentDay) },
  ]);
}

function describeStatusChange(details: unknown): LocalizedText {
  const change = DETAILS_SCHEMAS.invoiceStatusChanged.parse(details);
  const month = describeDate(change.month, { year: "numeric", month: "long" });
  const amount = describeAmount(change.amountKRW);
  const status = describeTransition(
    STATUS_NAMES[change.previousStatus],
    STATUS_NAMES[change.status],
  );
  return {
    ko: `${month.ko} · ${amount.ko} · ${status.ko}`,
    en: `${month.en} · ${amount.en} · ${status.en}`,
  };
}

export const MONEY_DEFINITIONS = {
  tuitionChanged: {
    category: "money",
    createTitle: () => ({ ko: "공개 학원비를 바꿨어요", en: "Changed the listed tuition" }),
    describeDetails(details) {
      const { amountChanges } = DETAILS_SCHEMAS.tuitionChanged.parse(details);
      return describeAmountChanges(amountChanges, amountChanges.length);
    },
  },
  feeChanged: {
    category: "money",
    createTitle: (name) => ({
      ko: `${name} 학생의 학원비를 바꿨어요`,
      en: `Changed ${name}'s fee`,
    }),
    describeDetails: describeFeeChange,
  },
  invoiceStatusChanged: {
    category: "money",
    createTitle: (name) => ({
      ko: `${name} 학생의 수납 상태를 바꿨어요`,
      en: `Changed ${name}'s payment status`,
    }),
    describeDetails: describeStatusChange,
  },
} satisfies Record<string, ChangeDefinition>;
