import { t } from "i18next";
import { toString as renderQrCode } from "qrcode";
import { MASCOT_COLORS, MASCOT_PATHS } from "../../constants/mascot";
import type { PdfDocument } from "../../services/pdf";
import { formatInstant } from "../dates";
import { escapeHtml } from "../escapeHtml";
import { renderHtmlDocument } from "../renderHtmlDocument";
import { POSTER_COLORS, POSTER_STYLES } from "./posterStyles";

const STEPS = ["open", "press", "scan"] as const;

const MASCOT_SVG = `
<svg class="mascot" viewBox="0 0 120 120" stroke-linecap="round" stroke-linejoin="round" fill="none">
  <path d="${MASCOT_PATHS.trail}" stroke="${POSTER_COLORS.primary}" stroke-width="3" stroke-dasharray="3 8"/>
  <g stroke="${MASCOT_COLORS.outline.light}" stroke-width="4">
    <path d="${MASCOT_PATHS.body}" fill="${MASCOT_COLORS.face}"/>
    <path d="${MASCOT_PATHS.cap}" fill="${MASCOT_COLORS.cap}"/>
  </g>
  <path d="${MASCOT_PATHS.mouth}" stroke="${MASCOT_COLORS.feature}" stroke-width="3.5"/>
  <path d="${MASCOT_PATHS.eyes}" fill="${MASCOT_COLORS.feature}"/>
  <path d="${MASCOT_PATHS.cheeks}" fill="${MASCOT_COLORS.cheek}"/>
</svg>`;

export interface Poster {
  academyName: string;
  /** The text of the QR code. */
  payload: string;
  issuedAt: string;
}

/** One A4 page. The code is a vector image, so it prints sharply whatever the phone's screen density. */
export async function createPosterPdf({
  academyName,
  payload,
  issuedAt,
}: Poster): Promise<PdfDocument> {
  const steps = STEPS.map(
    (step, index) => `<li><b>${index + 1}</b>${t(`entrance.poster.steps.${step}`)}</li>`,
  );
  const issueNote = t("entrance.issuedAt", { date: formatInstant(issuedAt, "fullDate") });
  const bodyHtml = `
  <header>${MASCOT_SVG}<h1>${t("entrance.poster.headline")}</h1><h2>${escapeHtml(academyName)}</h2></header>
  <div class="code">${await renderQrCode(payload, { type: "svg" })}</div>
  <ol>${steps.join("")}</ol>
  <footer>${t("entrance.poster.footer")}<small>${t("entrance.poster.brand")} · ${issueNote}</small></footer>`;
  const html = renderHtmlDocument({ styles: POSTER_STYLES, bodyHtml });
  return { html, fileName: t("entrance.poster.fileName", { academyName }) };
}
