// The text of the comparison's cells, shared by the screen and the PDF.
import { t } from "i18next";
import type { Schemas } from "../../api/types";
import type { Tone } from "../../constants/theme";
import { sumBy } from "../collections";
import { formatExtraLabel, formatHours } from "../directory/courses";
import { formatMoney, formatNumber } from "../money";
import type { ComparisonColumn } from "./columns";
import type { Ranking } from "./ranking";

export const UNKNOWN_VALUE = "—";

export interface ExtraRow {
  label: string;
  /** One for each column; null where the column has no such extra. */
  amountsKRW: (number | null)[];
}

export function formatAmountCell(amountKRW: number | null): string {
  return amountKRW === null ? UNKNOWN_VALUE : formatNumber(amountKRW);
}

export function formatHoursCell({ cost, course, entry }: ComparisonColumn): string {
  if (cost.hours === null) return UNKNOWN_VALUE;
  return formatHours(cost.hours, entry.hours === null && course?.areMinutesEstimated);
}

/** A column with no known amount has an unknown total, not a total of 0. */
export function formatTotalCell({ cost }: ComparisonColumn): string {
  return formatAmountCell(cost.isPartial && cost.totalKRW === 0 ? null : cost.totalKRW);
}

/** The tag below a total: why it is not ranked, "lowest", or the difference from the lowest. */
export function getTotalTag(
  column: ComparisonColumn,
  ranking: Ranking | null,
): { label: string; tone: Tone } | null {
  if (column.isClosed) return { label: t("search.card.closed"), tone: "danger" };
  const warnings = [
    column.course?.isRegular === false && t("academyDetail.irregularCourse"),
    column.cost.isPartial && t("compare.partial"),
  ].filter(Boolean);
  if (warnings.length > 0) return { label: warnings.join(", "), tone: "warning" };
  if (!ranking) return null;

  const differenceKRW = column.cost.totalKRW - ranking.lowestKRW;
  if (differenceKRW === 0) return { label: t("compare.lowest"), tone: "success" };
  return { label: `+${formatNumber(differenceKRW)}`, tone: "neutral" };
}

export function formatYearlyGap({ yearlyGapKRW }: Ranking): string {
  if (yearlyGapKRW === 0) return t("compare.yearly.noGap");
  return t("compare.yearly.gap", { amount: formatMoney(yearlyGapKRW) });
}

function sumExtras(extras: Schemas["CourseExtra"][], labels: string[]): number | null {
  const matches = extras.filter((extra) => labels.includes(formatExtraLabel(extra.label)));
  return matches.length === 0 ? null : sumBy(matches, (extra) => extra.amountKRW);
}

/** One row for each label, listed or added. Labels that exceed `maxRowCount` share the last row. */
export function listExtraRows(columns: ComparisonColumn[], maxRowCount = Infinity): ExtraRow[] {
  const extrasByColumn = columns.map(({ course, entry }) => [
    ...(course?.extras ?? []),
    ...entry.addedExtras,
  ]);
  const labels = [...new Set(extrasByColumn.flat().map((extra) => formatExtraLabel(extra.label)))];
  const createRow = (label: string, summedLabels = [label]) => ({
    label,
    amountsKRW: extrasByColumn.map((extras) => sumExtras(extras, summedLabels)),
  });
  if (labels.length <= maxRowCount) return labels.map((label) => createRow(label));

  return [
    ...labels.slice(0, maxRowCount - 1).map((label) => createRow(label)),
    createRow(t("compare.rows.otherExtras"), labels.slice(maxRowCount - 1)),
  ];
}
