import type { Fee } from "./feeSchemas.ts";
import { countDays, sumKnownAmounts, type BillingEntry, type InvoicePeriod } from "./ledger.ts";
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

/**
 * A transition period is billed by calendar days, rounded down to the won. Its tuition's label is
 * "dayCount/regularDayCount".
 */
export function listPeriodFeeLines(fee: Fee, period: InvoicePeriod): InvoiceLine[] {
  const { regularDayCount } = period;
  if (regularDayCount === null) return listFeeLines(fee);

  const dayCount = countDays(period);
  const scaleAmount = (amountKRW: number) => Math.floor((amountKRW * dayCount) / regularDayCount);
  const lines = listFeeLines({
    tuitionKRW: fee.tuitionKRW === null ? null : scaleAmount(fee.tuitionKRW),
    items: fee.items.map((item) =>
      item.kind === "percentDiscount" ? item : { ...item, amountKRW: scaleAmount(item.amountKRW) },
    ),
  });
  return lines.map((line) =>
    line.kind === "tuition" ? { ...line, label: `${dayCount}/${regularDayCount}` } : line,
  );
}
