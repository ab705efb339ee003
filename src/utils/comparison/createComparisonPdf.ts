import { t } from "i18next";
import type { PdfDocument } from "../../services/pdf";
import { formatInstant, getSeoulDate } from "../dates";
import { escapeHtml } from "../escapeHtml";
import { formatMoney } from "../money";
import { renderHtmlDocument } from "../renderHtmlDocument";
import type { ComparisonColumn } from "./columns";
import { PDF_COLORS, PDF_STYLES } from "./pdfStyles";
import { MONTHS_PER_YEAR, rankColumns, type Ranking } from "./ranking";
import {
  formatFeeCell,
  formatHoursCell,
  formatRateCell,
  formatTotalCell,
  formatYearlyGap,
  getTotalTag,
  listExtraRows,
  listTableNotes,
} from "./tableText";

/** More rows than this would not fit on one A4 page. */
const MAX_EXTRA_ROWS = 6;

function renderName(name: string): string {
  return `<div class="clamped">${escapeHtml(name)}</div>`;
}

function renderRow(label: string, cellsHtml: string[]): string {
  const cells = cellsHtml.map((cellHtml) => `<td>${cellHtml}</td>`);
  return `<tr><th scope="row" class="line">${escapeHtml(label)}</th>${cells.join("")}</tr>`;
}

function renderTotal(column: ComparisonColumn, ranking: Ranking | null): string {
  const total = `<b class="total">${formatTotalCell(column)}</b>`;
  const tag = getTotalTag(column, ranking);
  if (!tag) return total;

  const style = `color: ${PDF_COLORS[`${tag.tone}Text`]}; background: ${PDF_COLORS[`${tag.tone}Soft`]}`;
  return `${total}<b class="tag" style="${style}">${tag.label}</b>`;
}

function renderTable(columns: ComparisonColumn[], ranking: Ranking | null): string {
  const headings = columns.map(
    (column) => `<th scope="col">${renderName(column.academyName)}</th>`,
  );
  const rows = [
    renderRow(
      t("compare.rows.course"),
      columns.map(({ course }) => renderName(course?.name ?? t("search.card.undisclosed"))),
    ),
    renderRow(t("compare.rows.hourlyRate"), columns.map(formatRateCell)),
    renderRow(t("compare.rows.hours"), columns.map(formatHoursCell)),
    renderRow(t("compare.rows.fee"), columns.map(formatFeeCell)),
    ...listExtraRows(columns, MAX_EXTRA_ROWS).map((row) => renderRow(row.label, row.amountTexts)),
    renderRow(
      t("compare.rows.total"),
      columns.map((column) => renderTotal(column, ranking)),
    ),
  ];
  return `<table>
    <thead><tr><td class="muted">${t("compare.currencyNote")}</td>${headings.join("")}</tr></thead>
    <tbody>${rows.join("")}</tbody>
  </table>`;
}

function renderYearlyCosts(ranking: Ranking): string {
  const formatWidth = (amountKRW: number) => `width: ${(amountKRW / ranking.highestKRW) * 100}%`;
  const bars = ranking.columns.map(
    ({ academyName, cost }) => `
      <p class="spread">
        <span class="line">${escapeHtml(academyName)}</span>
        <b>${formatMoney(cost.totalKRW * MONTHS_PER_YEAR)}</b>
      </p>
      <div class="bar">
        <div class="fee" style="${formatWidth(cost.totalKRW - cost.extrasKRW)}"></div>
        <div class="extras" style="${formatWidth(cost.extrasKRW)}"></div>
      </div>`,
  );
  return `<section>
    <div class="spread">
      <h2>${formatYearlyGap(ranking)}</h2>
      <span class="muted">
        <span class="dot fee"></span>${t("compare.rows.fee")}
        <span class="dot extras"></span>${t("compare.yearly.extras")}
      </span>
    </div>
    ${bars.join("")}
  </section>`;
}

/** The comparison as one A4 page. */
export function createComparisonPdf(columns: ComparisonColumn[], now: Date): PdfDocument {
  const ranking = rankColumns(columns);
  const fileName = t("compare.pdf.fileName", { date: getSeoulDate(now) });
  const notes = [
    t("compare.pdf.formula"),
    ...listTableNotes(columns),
    columns.some(({ cost }) => cost.isPartial) && t("compare.pdf.partialNote"),
    t("search.accuracyNotice"),
  ];
  const bodyHtml = `
    <header>
      <div class="spread">
        <h1>${t("compare.title")}</h1>
        <b class="brand">${t("compare.pdf.brand")}</b>
      </div>
      <div class="spread muted">
        <span>${t("compare.subtitle")}</span>
        <span>${formatInstant(now, "fullDate")}</span>
      </div>
    </header>
    ${renderTable(columns, ranking)}
    ${ranking ? renderYearlyCosts(ranking) : ""}
    <footer>${notes.filter(Boolean).join("<br>")}</footer>`;
  const html = renderHtmlDocument({ title: fileName, styles: PDF_STYLES, bodyHtml });
  return { html, fileName };
}
