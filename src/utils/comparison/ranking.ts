import type { ComparisonColumn } from "./columns";

export const MONTHS_PER_YEAR = 12;

export interface Ranking {
  /** The open academies with a complete total for a regular course or a quoted fee, lowest first. */
  columns: ComparisonColumn[];
  lowestKRW: number;
  highestKRW: number;
  yearlyGapKRW: number;
}

/** Returns null when fewer than two columns can be ranked. */
export function rankColumns(allColumns: ComparisonColumn[]): Ranking | null {
  const columns = allColumns
    .filter(
      ({ cost, course, isClosed }) => !cost.isPartial && !isClosed && course?.isRegular !== false,
    )
    .sort((first, second) => first.cost.totalKRW - second.cost.totalKRW);
  if (columns.length < 2) return null;

  const totalsKRW = columns.map((column) => column.cost.totalKRW);
  const lowestKRW = Math.min(...totalsKRW);
  const highestKRW = Math.max(...totalsKRW);
  return {
    columns,
    lowestKRW,
    highestKRW,
    yearlyGapKRW: (highestKRW - lowestKRW) * MONTHS_PER_YEAR,
  };
}
