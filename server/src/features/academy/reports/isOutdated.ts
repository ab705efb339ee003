import { isDeepStrictEqual } from "node:util";
import type { ReportInput } from "./text/reportText.ts";

type ReportBasis = Pick<ReportInput, "figures" | "comments">;

/**
 * Whether the records have changed since `stored` was written. The counts that a report of version
 * 1.1 lacks are not compared, except that its full attendance implies no unrecorded session.
 */
export function isOutdated(stored: ReportBasis, current: ReportBasis): boolean {
  const impliedCounts = stored.figures.attendance.ratePercent === 100 ? { unrecordedCount: 0 } : {};
  const attendance = {
    ...current.figures.attendance,
    ...impliedCounts,
    ...stored.figures.attendance,
  };
  return !isDeepStrictEqual(
    [{ ...stored.figures, attendance }, stored.comments],
    [current.figures, current.comments],
  );
}
