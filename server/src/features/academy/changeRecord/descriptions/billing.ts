import type { LocalizedText } from "../../../../domain/enums.ts";
import { joinLocalizedParts } from "../../../../domain/localizedText.ts";
import { DETAILS_SCHEMAS, ledgerDetailsSchema } from "../../../identity/audit/details.ts";
import { describeInvoiceLine } from "../../billing/itemNames.ts";
import { billingSettingsSchema, invoiceLineSchema } from "../../billing/schemas.ts";
import { describeDate, describeTransition, type ChangeDefinition } from "./ChangeDefinition.ts";
import { describeAmount } from "./money.ts";

const SETTING_NAMES = {
  periodKind: { ko: "수업 기간", en: "Teaching period" },
  bankAccount: { ko: "입금 계좌", en: "Bank account" },
  isAutoReminderEnabled: { ko: "자동 납부 안내", en: "Automatic reminder" },
};

function describeLedgerChange(details: unknown): LocalizedText {
  const { month, kind, previousKRW, amountKRW } = ledgerDetailsSchema.parse(details);
  const amount = describeAmount(amountKRW);
  return joinLocalizedParts([
    describeDate(month, { year: "numeric", month: "long" }),
    ...(kind ? [describeInvoiceLine(invoiceLineSchema.parse(details))] : []),
    previousKRW === undefined ? amount : describeTransition(describeAmount(previousKRW), amount),
  ]);
}

/** `ko` follows "{name} 학생의", and `en` precedes "for {name}". */
function defineLedgerChange(ko: string, en: string): ChangeDefinition {
  return {
    category: "money",
    createTitle: (name) => ({ ko: `${name} 학생의 ${ko}`, en: `${en} for ${name}` }),
    describeDetails: describeLedgerChange,
  };
}

export const BILLING_DEFINITIONS = {
  feeItemsChanged: defineLedgerChange("학원비 항목을 바꿨어요", "Changed the fee items"),
  invoiceItemAdded: defineLedgerChange("청구서에 항목을 더했어요", "Added an invoice item"),
  invoiceItemRemoved: defineLedgerChange("청구서에서 항목을 뺐어요", "Removed an invoice item"),
  invoiceRepriced: defineLedgerChange("청구서에 새 학원비를 적용했어요", "Repriced an invoice"),
  invoiceSettled: defineLedgerChange(
    "청구서를 재원 기간에 맞췄어요",
    "Adjusted an invoice to the enrolled days",
  ),
  paymentRecorded: defineLedgerChange("학원비를 받았어요", "Recorded a payment"),
  paymentReversed: defineLedgerChange("수납 기록을 취소했어요", "Reversed a payment"),
  refundRecorded: defineLedgerChange("학원비를 환불했어요", "Recorded a refund"),
  refundReversed: defineLedgerChange("환불 기록을 취소했어요", "Reversed a refund"),
  billingSettingsChanged: {
    category: "money",
    createTitle: () => ({ ko: "수납 설정을 바꿨어요", en: "Changed the billing settings" }),
    describeDetails(details) {
      const { fieldNames } = DETAILS_SCHEMAS.billingSettingsChanged.parse(details);
      return joinLocalizedParts(
        fieldNames.map((name) => SETTING_NAMES[billingSettingsSchema.keyof().parse(name)]),
      );
    },
  },
  recordsExported: {
    category: "academy",
    createTitle: () => ({
      ko: "학원 기록을 엑셀로 내보냈어요",
      en: "Exported the academy's records",
    }),
  },
} satisfies Record<string, ChangeDefinition>;
