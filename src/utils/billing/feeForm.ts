import { hashKey } from "@tanstack/react-query";
import type { Schemas } from "../../api/types";
import { sumBy } from "../collections";

export interface FeeItemValues {
  kind: Schemas["StudentFeeItem"]["kind"];
  label: string;
  amountKRW: number | null;
  percent: string;
}

export interface FeeValues extends Omit<Schemas["StudentFee"], "items"> {
  items: FeeItemValues[];
}

function createFeeItemValues(item: Schemas["StudentFeeItem"]): FeeItemValues {
  return item.kind === "percentDiscount"
    ? { ...item, amountKRW: null, percent: String(item.percent) }
    : { ...item, percent: "" };
}

/** Reads "10" or "10%". Returns null unless `text` is an integer from 1 to 100. */
export function parsePercent(text: string): number | null {
  const match = /^(100|[1-9]\d?)\s*%?$/.exec(text.normalize("NFKC").trim());
  return match && Number(match[1]);
}

export function parseFeeItem({
  kind,
  label,
  amountKRW,
  percent,
}: FeeItemValues): Schemas["StudentFeeItem"] {
  return kind === "percentDiscount"
    ? { kind, label, percent: parsePercent(percent) ?? 0 }
    : { kind, label, amountKRW: amountKRW ?? 0 };
}

export function createFeeValues(fee: Schemas["StudentFee"]): FeeValues {
  return { ...fee, items: fee.items.map(createFeeItemValues) };
}

function includesItem(items: Schemas["StudentFeeItem"][], item: Schemas["StudentFeeItem"]) {
  return items.some((candidate) => hashKey([candidate]) === hashKey([item]));
}

/** Merges the changes from `baseFee` to `storedFee` into `editedFee`, which wins a conflict. */
export function rebaseStudentFee({
  baseFee,
  editedFee,
  storedFee,
}: Record<"baseFee" | "editedFee" | "storedFee", Schemas["StudentFee"]>): Schemas["StudentFee"] {
  const keptItems = editedFee.items.filter(
    (item) => !includesItem(baseFee.items, item) || includesItem(storedFee.items, item),
  );
  const addedItems = storedFee.items.filter(
    (item) =>
      !includesItem(baseFee.items, item) && !keptItems.some(({ label }) => label === item.label),
  );
  const { tuitionKRW } = editedFee.tuitionKRW === baseFee.tuitionKRW ? storedFee : editedFee;
  return { ...editedFee, tuitionKRW, items: [...keptItems, ...addedItems] };
}

/** The total that the server will bill. Null while the tuition is unknown or an input is invalid. */
export function calculateFeeTotal({
  tuitionKRW,
  items,
}: Omit<FeeValues, "fromMonth">): number | null {
  if (tuitionKRW === null) return null;
  const itemsKRW = sumBy(items.map(parseFeeItem), (item) => {
    if (item.kind === "percentDiscount") return -Math.round((tuitionKRW * item.percent) / 100);
    return item.kind === "extra" ? item.amountKRW : -item.amountKRW;
  });
  const totalKRW = Math.max(0, tuitionKRW + itemsKRW);
  return Number.isNaN(totalKRW) ? null : totalKRW;
}
