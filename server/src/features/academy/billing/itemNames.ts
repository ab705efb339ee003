import type { LocalizedText } from "../../../domain/enums.ts";
import type { InvoiceLine } from "./schemas.ts";

const ITEM_NAMES: Record<InvoiceLine["kind"], LocalizedText> = {
  tuition: { ko: "수업료", en: "Tuition" },
  extra: { ko: "기타 비용", en: "Extra" },
  discount: { ko: "할인", en: "Discount" },
  charge: { ko: "추가 청구", en: "One-time charge" },
  arrears: { ko: "이전 미납금", en: "Earlier arrears" },
  proration: { ko: "일할 계산", en: "Proration" },
  waiver: { ko: "면제", en: "Waiver" },
  credit: { ko: "환불 기준 차감", en: "Statutory credit" },
  void: { ko: "청구 취소", en: "Voided" },
};

export function describeInvoiceLine({ kind, label }: InvoiceLine): LocalizedText {
  const name = ITEM_NAMES[kind];
  return label === null ? name : { ko: `${name.ko} (${label})`, en: `${name.en} (${label})` };
}
