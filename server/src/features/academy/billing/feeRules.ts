import type { Fee } from "./feeSchemas.ts";
import { sumKnownAmounts, type BillingEntry } from "./ledger.ts";
import type { InvoiceLine } from "./schemas.ts";

export function getFeeInMonth(entry: BillingEntry, month: string): Fee {
  const change = entry.feeChanges.findLast(({ fromMonth }) => fromMonth <= month);
  return change ?? { tuitionKRW: entry.initialTuitionKRW, items: [] };
}

/**
 * A percentage applies to the tuition and is rounded to the won. Discounts stop at a total of 0, and
 * an unknown tuition gets none. A fee that charges nothing has no lines.
 */
export function listFeeLines({ tuitionKRW, items }: Fee): InvoiceLine[] {
  const extras = items.flatMap((item) => (item.kind === "extra" ? item : []));
  if (tuitionKRW === 0 && extras.length === 0) return [];
  const lines: InvoiceLine[] = [{ kind: "tuition", label: null, amountKRW: tuitionKRW }, ...extras];
  if (tuitionKRW === null) return lines;

  for (const item of items.filter(({ kind }) => kind !== "extra")) {
    const isPercent = item.kind === "percentDiscount";
    const fullKRW = isPercent ? Math.round((tuitionKRW * item.percent) / 100) : item.amountKRW;
    const discountKRW = Math.min(fullKRW, sumKnownAmounts(lines));
    const label = isPercent ? `${item.label} ${item.percent}%` : item.label;
    if (discountKRW > 0) lines.push({ kind: "discount", label, amountKRW: -discountKRW });
  }
  return lines;
}
