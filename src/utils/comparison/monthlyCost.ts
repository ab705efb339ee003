import type { Schemas } from "../../api/types";
import type { ComparisonEntry } from "../../state/comparison";
import { sumBy } from "../collections";
import { getListedHours } from "../directory/courses";

export type CostAssumptions = Pick<ComparisonEntry, "hours" | "coveredHours" | "addedExtras">;

export interface MonthlyCost {
  /** Rounded for display. `feeKRW` comes from the exact rate. */
  hourlyRateKRW: number | null;
  hours: number | null;
  feeKRW: number | null;
  extrasKRW: number;
  totalKRW: number;
  /** True without an hourly rate. `totalKRW` then holds only the known amounts. */
  isPartial: boolean;
}

/** Monthly total = hourly rate × hours + extras. */
export function calculateMonthlyCost(
  course: Schemas["Course"] | null,
  assumptions: CostAssumptions,
): MonthlyCost {
  const extras = [...(course?.extras ?? []), ...assumptions.addedExtras];
  const extrasKRW = sumBy(extras, (extra) => extra.amountKRW);
  const coveredHours = course && (getListedHours(course) ?? assumptions.coveredHours);

  if (!course || !coveredHours) {
    const feeKRW = course?.monthlyFeeKRW ?? null;
    return {
      hourlyRateKRW: null,
      hours: null,
      feeKRW,
      extrasKRW,
      totalKRW: (feeKRW ?? 0) + extrasKRW,
      isPartial: true,
    };
  }

  const hours = assumptions.hours ?? coveredHours;
  const exactRateKRW = course.monthlyFeeKRW / coveredHours;
  const feeKRW = Math.round(exactRateKRW * hours);
  return {
    hourlyRateKRW: Math.round(exactRateKRW),
    hours,
    feeKRW,
    extrasKRW,
    totalKRW: feeKRW + extrasKRW,
    isPartial: false,
  };
}
