import type { LocalizedText } from "../../../../domain/enums.ts";
import { formatLocalizedAmount } from "../../../../domain/localizedText.ts";
import { DETAILS_SCHEMAS, feeDetailsSchema } from "../../../identity/audit/details.ts";
import { describeAmountChanges } from "../../listing/tuitionChanges.ts";
import { describeChangedValues, type ChangeDefinition } from "./ChangeDefinition.ts";

export function describeAmount(amountKRW: number | null): LocalizedText {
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
} satisfies Record<string, ChangeDefinition>;
