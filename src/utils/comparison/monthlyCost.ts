import type { Schemas } from "../../api/types";
import type { ComparisonEntry } from "../../state/comparison";
import { sumBy } from "../collections";
import { getListedHours } from "../directory/courses";

type Course = Schemas["Course"];

type CostAssumptions = Omit<ComparisonEntry, "academyId" | "courseId">;

export interface MonthlyCost {
  /** Not rounded, so that unedited hours give back the fee exactly. */
  hourlyRateKRW: number | null;
  hours: number | null;
  feeKRW: number | null;
  extrasKRW: number;
  totalKRW: number;
  /** True without an hourly rate. `totalKRW` then holds only the known amounts. */
  isPartial: boolean;
}

/** The fee and the hours that give the hourly rate. A quote overrides the listing. */
export function getRateBasis(
  course: Course | null,
  { quotedFeeKRW, coveredHours }: CostAssumptions,
) {
  const hasQuotedHours = quotedFeeKRW !== null && coveredHours !== null;
  const listedHours = course && !hasQuotedHours ? getListedHours(course) : null;
  return {
    feeKRW: quotedFeeKRW ?? course?.monthlyFeeKRW ?? null,
    hours: listedHours ?? coveredHours,
    areHoursListed: listedHours !== null,
    areHoursEstimated: listedHours !== null && course?.areMinutesEstimated === true,
  };
}

/** Monthly total = hourly rate × hours + extras. */
export function calculateMonthlyCost(
  course: Course | null,
  assumptions: CostAssumptions,
): MonthlyCost {
  const extras = [...(course?.extras ?? []), ...assumptions.addedExtras];
  const extrasKRW = sumBy(extras, (extra) => extra.amountKRW);
  const basis = getRateBasis(course, assumptions);

  if (basis.feeKRW === null || basis.hours === null) {
    return {
      hourlyRateKRW: null,
      hours: null,
      feeKRW: basis.feeKRW,
      extrasKRW,
      totalKRW: (basis.feeKRW ?? 0) + extrasKRW,
      isPartial: true,
    };
  }

  const hours = assumptions.hours ?? basis.hours;
  const hourlyRateKRW = basis.feeKRW / basis.hours;
  const feeKRW = Math.round(hourlyRateKRW * hours);
  return {
    hourlyRateKRW,
    hours,
    feeKRW,
    extrasKRW,
    totalKRW: feeKRW + extrasKRW,
    isPartial: false,
  };
}
