import { t } from "i18next";
import type { Schemas } from "../../api/types";
import { COLORS_BY_SCHEME, HTML_FONT_FAMILY } from "../../constants/theme";
import { getLanguage } from "../../locales/i18n";
import type { PdfDocument } from "../../services/pdf";
import { formatDate } from "../dates";
import { escapeHtml } from "../escapeHtml";
import { formatLineName } from "./invoiceLines";
import { formatFee, sumAmounts } from "./invoices";

const COLORS = COLORS_BY_SCHEME.light;
const RECEIPT_NUMBER_LENGTH = 6;

// iOS and Android print an A4 page at different pixel widths, so every length is relative to it.
const STYLES = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: none; }
body {
  padding: 8vw 9vw 0; color: ${COLORS.text}; font-family: ${HTML_FONT_FAMILY}; font-size: 1.9vw;
  line-height: 1.4; word-break: keep-all; overflow-wrap: anywhere;
}
header, .paid { display: flex; align-items: baseline; justify-content: space-between; gap: 2vw; }
h1 { font-size: 4.2vw; }
h2 { margin-top: 3.5vw; font-size: 2.1vw; }
table { width: 100%; margin-top: 1.2vw; border-collapse: collapse; border-top: 0.25vw solid ${COLORS.text}; }
tr { break-inside: avoid; border-bottom: 0.12vw solid ${COLORS.border}; }
th, td { padding: 1vw 1.2vw; text-align: left; }
th { width: 28%; color: ${COLORS.textMuted}; font-weight: 400; }
.items td:last-child { text-align: right; white-space: nowrap; }
.items tr:last-child { font-weight: 700; }
.paid { margin: 3vw 0; padding: 2.6vw 3vw; border-radius: 1.8vw; background: ${COLORS.primarySoft}; }
.paid b { color: ${COLORS.primaryText}; font-size: 4.2vw; }
footer { margin-top: 4.5vw; text-align: center; break-inside: avoid; }
footer b { display: block; margin-top: 1.5vw; font-size: 2.8vw; }
small { display: block; margin-top: 3vw; color: ${COLORS.textMuted}; font-size: 1.5vw; }`;

/** Omits a row whose value is unknown. */
function renderRows(rows: [heading: string, ...cells: (string | null)[]][]): string {
  return rows
    .filter((row) => row.at(-1))
    .map(([heading, ...cells]) => {
      const cellsHtml = cells.map((cell) => `<td>${escapeHtml(cell ?? "")}</td>`).join("");
      return `<tr><th>${escapeHtml(heading)}</th>${cellsHtml}</tr>`;
    })
    .join("");
}

/** The statute lists tuition and extras apart from anything else, such as a textbook. */
function getLineCategory({ kind }: Schemas["InvoiceLine"]) {
  if (kind === "charge" || kind === "arrears") return "other";
  return kind === "extra" ? "extras" : "tuition";
}

export function createReceiptPdf(
  { startDate, endDate }: Schemas["InvoiceDetail"],
  { amountKRW, paidOn, method }: Schemas["Payment"],
  receipt: Schemas["Receipt"],
): PdfDocument {
  const number = String(receipt.number).padStart(RECEIPT_NUMBER_LENGTH, "0");
  const facts = renderRows([
    [t("invoice.receipt.student"), receipt.studentName],
    [
      t("invoice.receipt.birthDate"),
      receipt.birthDate && formatDate(receipt.birthDate, "fullDate"),
    ],
    [
      t("invoice.receipt.subjects"),
      receipt.subjects.map((subject) => t(`domain.subject.${subject}`)).join(", "),
    ],
    [
      t("invoice.period"),
      `${formatDate(startDate, "fullDate")} – ${formatDate(endDate, "fullDate")}`,
    ],
    [t("invoice.form.method"), method && t(`invoice.method.${method}`)],
    [t("invoice.receipt.registrationNumber"), receipt.registrationNumber],
  ]);
  const items = renderRows(
    receipt.items.map((line) => [
      t(`invoice.receipt.category.${getLineCategory(line)}`),
      formatLineName(line),
      formatFee(line.amountKRW),
    ]),
  );
  const billedKRW = sumAmounts(receipt.items.map((line) => line.amountKRW));
  const issuer =
    receipt.issuerName === null ? "" : t("invoice.receipt.issuer", { name: receipt.issuerName });

  const html = `<!doctype html>
<html lang="${getLanguage()}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${t("invoice.receipt.title")}</title><style>${STYLES}</style></head>
<body>
<header><h1>${t("invoice.receipt.title")}</h1><span>${t("invoice.receipt.number", { number })}</span></header>
<p class="paid">${t("invoice.received")}<b>${formatFee(amountKRW)}</b></p>
<table>${facts}</table>
<h2>${t("invoice.receipt.items")}</h2>
<table class="items">${items}${renderRows([[t("invoice.billed"), "", formatFee(billedKRW)]])}</table>
<footer>
  ${t("invoice.receipt.statement")}<br>${formatDate(paidOn, "fullDate")}
  <b>${escapeHtml(receipt.academyName)}</b>${escapeHtml(issuer)}
  <small>${t("invoice.receipt.note")}</small>
</footer>
</body>
</html>`;
  return { html, fileName: t("invoice.receipt.fileName", { number, name: receipt.studentName }) };
}
