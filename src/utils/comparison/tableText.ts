// The text of the comparison's cells, shared by the screen and the PDF.
import { t } from "i18next";
import type { Schemas } from "../../api/types";
import type { Tone } from "../../constants/theme";
import { sumBy } from "../collections";
import { formatExtraLabel, formatHours, roundHours } from "../directory/courses";
import { formatMoney, formatNumber } from "../money";
import type { ComparisonColumn } from "./columns";
import { hasEnteredValues } from "./entries";
import { getRateBasis } from "./monthlyCost";
import type { Ranking } from "./ranking";

export const UNKNOWN_VALUE = "—";

const ENTERED_MARK = "*";
const TEXTBOOK_LABEL = "교재비";
/** Absorbs the floating-point error of dividing a fee by fractional hours. */
const RATE_TOLERANCE_KRW = 1e-6;

interface ExtraRow {
  label: string;
  /** One for each column. */
  amountTexts: string[];
}

function formatAmountCell(amountKRW: number | null): string {
  return amountKRW === null ? UNKNOWN_VALUE : formatNumber(amountKRW);
}

function markEntered(text: string, isEntered: boolean): string {
  return isEntered ? text + ENTERED_MARK : text;
}

function isRateApproximate({ cost: { hourlyRateKRW }, course, entry }: ComparisonColumn): boolean {
  if (hourlyRateKRW === null) return false;
  const isRounded = Math.abs(hourlyRateKRW - Math.round(hourlyRateKRW)) > RATE_TOLERANCE_KRW;
  return isRounded || getRateBasis(course, entry).areHoursEstimated;
}

export function formatRateCell(column: ComparisonColumn): string {
  if (column.cost.hourlyRateKRW === null) return UNKNOWN_VALUE;
  const amount = formatNumber(Math.round(column.cost.hourlyRateKRW));
  return isRateApproximate(column) ? t("compare.approximateAmount", { amount }) : amount;
}

export function formatHoursCell({ cost, course, entry }: ComparisonColumn): string {
  if (cost.hours === null) return UNKNOWN_VALUE;
  const { areHoursListed, areHoursEstimated } = getRateBasis(course, entry);
  const isEntered = entry.hours !== null || !areHoursListed;
  return markEntered(formatHours(cost.hours, !isEntered && areHoursEstimated), isEntered);
}

export function formatFeeCell({ cost, entry }: ComparisonColumn): string {
  return markEntered(formatAmountCell(cost.feeKRW), entry.quotedFeeKRW !== null);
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

function listExtras({ course, entry }: ComparisonColumn): Schemas["CourseExtra"][] {
  return [...(course?.extras ?? []), ...entry.addedExtras];
}

function listExtraLabels(column: ComparisonColumn): string[] {
  return listExtras(column).map((extra) => formatExtraLabel(extra.label));
}

function formatExtrasCell(column: ComparisonColumn, labels: string[]): string {
  const hasLabel = (extra: Schemas["CourseExtra"]) =>
    labels.includes(formatExtraLabel(extra.label));
  const extras = listExtras(column).filter(hasLabel);
  if (extras.length === 0) return UNKNOWN_VALUE;
  const amountKRW = sumBy(extras, (extra) => extra.amountKRW);
  return markEntered(formatNumber(amountKRW), column.entry.addedExtras.some(hasLabel));
}

/** One row for each label, listed or added. Labels that exceed `maxRowCount` share the last row. */
export function listExtraRows(columns: ComparisonColumn[], maxRowCount = Infinity): ExtraRow[] {
  const labels = [...new Set(columns.flatMap(listExtraLabels))];
  const createRow = (label: string, summedLabels = [label]) => ({
    label,
    amountTexts: columns.map((column) => formatExtrasCell(column, summedLabels)),
  });
  if (labels.length <= maxRowCount) return labels.map((label) => createRow(label));

  return [
    ...labels.slice(0, maxRowCount - 1).map((label) => createRow(label)),
    createRow(t("compare.rows.otherExtras"), labels.slice(maxRowCount - 1)),
  ];
}

function hasApproximateValue(column: ComparisonColumn): boolean {
  const { hours } = column.cost;
  return isRateApproximate(column) || (hours !== null && roundHours(hours) !== hours);
}

function hasTextbookFee(column: ComparisonColumn): boolean {
  return listExtraLabels(column).includes(formatExtraLabel(TEXTBOOK_LABEL));
}

/** Explains the marks that the table shows, and what its totals leave out. */
export function listTableNotes(columns: ComparisonColumn[]): string[] {
  return [
    columns.some(({ entry }) => hasEnteredValues(entry)) && t("compare.notes.entered"),
    columns.some(hasApproximateValue) && t("compare.notes.approximate"),
    !columns.every(hasTextbookFee) && t("compare.notes.textbooks"),
  ].filter((note) => note !== false);
}
